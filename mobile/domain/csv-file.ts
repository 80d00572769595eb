const BYTE_ORDER_MARK = "\uFEFF";
const RESERVED_FILE_NAME_CHARACTERS = /[\s/\\:*?"<>|#%[\]{}^`.]+/g;

export type CsvFile = { name: string; content: string };

/** Restores the BOM, which decoding the response strips and Excel needs to detect UTF-8. */
export function createCsvFile(title: string, text: string): CsvFile {
  return {
    name: `${title.replace(RESERVED_FILE_NAME_CHARACTERS, "-")}.csv`,
    content: text.startsWith(BYTE_ORDER_MARK) ? text : BYTE_ORDER_MARK + text,
  };
}
