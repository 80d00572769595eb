type SearchableOption = { label: string; subline?: string; keywords?: string };

/** Keeps the options that contain every word of `query`, ignoring case, width and accents. */
export function filterOptions<Option extends SearchableOption>(
  options: readonly Option[],
  query: string,
): readonly Option[] {
  if (query === "") return options;
  const words = foldText(query).split(/[\s_/]+/);
  return options.filter(({ label, subline = "", keywords = "" }) => {
    const searchText = foldText(`${label} ${subline} ${keywords}`);
    return words.every((word) => searchText.includes(word));
  });
}

function foldText(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}
