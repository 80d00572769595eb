import { expect, test } from "vitest";
import { filterOptions } from "@/design-system/molecules/filter-options";

const OPTIONS = [
  { label: "New York", subline: "America/New_York" },
  { label: "São Paulo" },
  { label: "Tokyo", keywords: "東京" },
];

test.each([
  ["ｎｅｗ　ＹＯＲＫ", "New York"],
  ["america/new_york", "New York"],
  [" sao ", "São Paulo"],
  ["東京", "Tokyo"],
])("the query %j finds only %s", (query, expectedLabel) => {
  expect(filterOptions(OPTIONS, query).map((option) => option.label)).toEqual([expectedLabel]);
});

test("a blank query keeps every option", () => {
  expect(filterOptions(OPTIONS, " ")).toEqual(OPTIONS);
});
