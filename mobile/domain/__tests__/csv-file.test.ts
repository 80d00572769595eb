import { expect, test } from "vitest";
import { createCsvFile } from "@/domain/csv-file";

test.each(["a,b", "\uFEFFa,b"])("the file of %j starts with exactly one BOM", (text) => {
  expect(createCsvFile("history", text).content).toBe("\uFEFFa,b");
});

test("a home's name cannot add a path to the file name", () => {
  expect(createCsvFile("実家 ../1F: history", "").name).toBe("実家-1F-history.csv");
});
