/** The Latin letters that Unicode does not decompose into a base letter and a mark. */
const LETTER_FOLDS = new Map(
  Object.entries({ ß: "ss", æ: "ae", œ: "oe", ø: "o", ł: "l", đ: "d", ð: "d", þ: "th", ı: "i" }),
);

const ABBREVIATIONS = new Map(
  Object.entries({ saint: "st", sankt: "st", sainte: "ste", mount: "mt", fort: "ft" }),
);

/** Splits `text` into words that ignore case, accents, character width and punctuation. */
export function toSearchWords(text: string): string[] {
  const folded = text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}'‘’ʻ]/gu, "")
    .replace(/\P{ASCII}/gu, (letter) => LETTER_FOLDS.get(letter) ?? letter);
  return folded.match(/[\p{L}\p{N}]+/gu)?.map((word) => ABBREVIATIONS.get(word) ?? word) ?? [];
}

/** Also ignores spacing, so that "Nishi-Tokyo" equals "Nishitōkyō". */
export function toSearchKey(text: string): string {
  return toSearchWords(text).join("");
}
