// Subsets Material Design Icons to the names in icons.json and those given as arguments.
// Usage: npx tsx dev/assets/build-icon-font.ts [icon-name ...]
import { readFile, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import path from "node:path";
import subsetFont from "subset-font";

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, "../../mobile/assets/fonts");
const GLYPH_MAP_PATH = path.join(OUTPUT_DIRECTORY, "icons.json");

const require = createRequire(import.meta.url);
const stylesheet = await readFile(require.resolve("@mdi/font/css/materialdesignicons.css"), "utf8");
const fullFont = await readFile(require.resolve("@mdi/font/fonts/materialdesignicons-webfont.ttf"));

const currentNames = Object.keys(JSON.parse(await readFile(GLYPH_MAP_PATH, "utf8")));
const iconNames = [...currentNames, ...process.argv.slice(2)].sort();
const glyphMap = Object.fromEntries(iconNames.map((name) => [name, findCodePoint(name)]));
const glyphs = String.fromCodePoint(...Object.values(glyphMap));

await writeFile(
  path.join(OUTPUT_DIRECTORY, "icons.ttf"),
  await subsetFont(fullFont, glyphs, { targetFormat: "sfnt" }),
);
await writeFile(GLYPH_MAP_PATH, `${JSON.stringify(glyphMap, null, 2)}\n`);

function findCodePoint(iconName: string): number {
  const rule = new RegExp(String.raw`\.mdi-${iconName}::before \{\s+content: "\\(\w+)"`);
  const hexDigits = stylesheet.match(rule)?.[1];
  if (!hexDigits) throw new Error(`Icon name "${iconName}" is not in Material Design Icons`);
  return Number.parseInt(hexDigits, 16);
}
