const WHITESPACE_AND_FORMAT_CHARACTERS = /[\s\p{Cf}]/gu;

/** Japanese keyboards produce U+30FC or U+2212 for the dash key. */
const DASHES = /[\p{Pd}\u30FC\u2212]/gu;

/** Converts a typed serial or code to upper-case ASCII without spaces or dashes. */
export function normalizeCode(text: string): string {
  return text
    .normalize("NFKC")
    .replace(WHITESPACE_AND_FORMAT_CHARACTERS, "")
    .replace(DASHES, "")
    .toUpperCase();
}

/** Converts a typed e-mail address to lower-case ASCII without spaces. */
export function normalizeEmail(text: string): string {
  return text
    .normalize("NFKC")
    .replace(WHITESPACE_AND_FORMAT_CHARACTERS, "")
    .replace(DASHES, "-")
    .replaceAll("。", ".")
    .toLowerCase();
}

/** Trims `text` and joins its lines. The script and character width are preserved. */
export function normalizeText(text: string): string {
  return text.replace(/[\t\r\n\u2028\u2029]+/g, " ").trim();
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
