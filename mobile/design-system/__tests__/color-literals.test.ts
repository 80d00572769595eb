import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { expect, test } from "vitest";

const MOBILE_DIRECTORY = path.join(import.meta.dirname, "../..");
const EXCLUDED_NAME = /^(\..*|node_modules|dist|android|ios|__tests__|app\.config\.ts)$/;
const COLOR_PATTERNS = [
  /["'`\s]#([\da-f]{3,4}|[\da-f]{6}|[\da-f]{8})["'`]/i,
  /\b(rgba?|hsla?|hwb|oklch)\(/,
  /["'`](white|black|gr[ae]y|blue|yellow|orange|purple|pink)["'`]/,
  // Tone names are also CSS colours, so they count only as the value of a style property.
  /\b(background|border\w*|outline|shadow|tint)Color\s*[:=]\s*["'`](?!transparent)[a-z]+["'`]/,
];

test("only the tokens hold colour literals", () => {
  const filesWithColors = listSourceFiles(MOBILE_DIRECTORY)
    .filter((filePath) => hasColorLiteral(readFileSync(filePath, "utf8")))
    .map((filePath) => path.relative(MOBILE_DIRECTORY, filePath));

  expect(filesWithColors).toEqual([path.join("design-system", "tokens.ts")]);
});

test.each([
  'color: "#fff"',
  'fill="#12161A80"',
  'border: "1px solid #000"',
  "`rgba(0, 0, 0, 0.5)`",
  'color: "white"',
  'backgroundColor: "red"',
])("the guard detects %s", (source) => {
  expect(hasColorLiteral(source)).toBe(true);
});

test.each(['<Text color="red" />', 'backgroundColor: "transparent"', "this.#add(item)"])(
  "the guard allows %s",
  (source) => {
    expect(hasColorLiteral(source)).toBe(false);
  },
);

function hasColorLiteral(source) {
  return COLOR_PATTERNS.some((pattern) => pattern.test(source));
}

function listSourceFiles(directory) {
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => !EXCLUDED_NAME.test(entry.name))
    .flatMap((entry) => {
      const entryPath = path.join(directory, entry.name);
      if (entry.isDirectory()) return listSourceFiles(entryPath);
      return /\.tsx?$/.test(entry.name) ? [entryPath] : [];
    });
}
