export type CsvFile = {
  homeName: string;
  /** The ASCII part of the file name, such as `history-2026-03-02`. */
  label: string;
  content: string;
  /** The cursor of the next part, if rows remain. */
  nextCursor: string | null;
};

/** Keeps only letters and digits, so the name is safe in a header and on every file system. */
export function getContentDisposition({
  homeName,
  label,
}: Pick<CsvFile, "homeName" | "label">): string {
  const words = homeName.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? [];
  const fileName = `${["sillwatch", ...words, label].join("-")}.csv`;
  return `attachment; filename="sillwatch-${label}.csv"; filename*=UTF-8''${encodeURIComponent(fileName)}`;
}
