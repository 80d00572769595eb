import { readdirSync, readFileSync } from "node:fs";
import ts from "typescript";
import { expect, test } from "vitest";
import { DICTIONARIES } from "@/i18n/dictionaries";

const UI_DIRECTORIES = ["app", "components", "composition", "design-system", "screens"];
const TEXT_PROP = /(title|label|message|subline|description|detail|^hint|placeholder|error|unit)$/i;
const LETTER = /\p{L}/u;

function findLiteralTexts(source) {
  const texts = [];
  const visit = (node) => {
    const isText = ts.isJsxText(node) || (ts.isStringLiteralLike(node) && isRendered(node));
    if (isText && LETTER.test(node.text)) texts.push(node.text.trim());
    ts.forEachChild(node, visit);
  };
  visit(ts.createSourceFile("source.tsx", source, ts.ScriptTarget.Latest, true));
  return texts;
}

function isRendered({ parent }) {
  if (ts.isJsxAttribute(parent)) return TEXT_PROP.test(parent.name.getText());
  if (ts.isJsxExpression(parent) || ts.isConditionalExpression(parent)) return isRendered(parent);
  return ts.isJsxElement(parent) || ts.isJsxFragment(parent);
}

function flattenTexts(texts, prefix = "") {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

const getPlaceholders = (text) => new Set(text.match(/{{\w+/g));

test("the guard finds text in children and in text props", () => {
  const source = '<A icon="lock" title="One" aria-label={x ? "Two" : t("a.b")}>Three</A>';
  expect(findLiteralTexts(source)).toEqual(["One", "Two", "Three"]);
});

test.each(UI_DIRECTORIES)("%s/ renders no text from outside the dictionaries", (directory) => {
  const directoryUrl = new URL(`../../${directory}/`, import.meta.url);
  const violations = readdirSync(directoryUrl, { recursive: true })
    .filter((path) => path.endsWith(".tsx") && !path.includes("__tests__"))
    .flatMap((path) =>
      findLiteralTexts(readFileSync(new URL(path, directoryUrl), "utf8")).map(
        (text) => `${path}: ${text}`,
      ),
    );
  expect(violations).toEqual([]);
});

test("each Japanese text has the placeholders of its English text", () => {
  const englishTexts = new Map(flattenTexts(DICTIONARIES.en));
  for (const [key, text] of flattenTexts(DICTIONARIES.ja)) {
    expect(getPlaceholders(text), key).toEqual(getPlaceholders(englishTexts.get(key)));
  }
});
