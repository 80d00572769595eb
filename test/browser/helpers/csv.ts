import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { getButton } from "./locators";

export const BYTE_ORDER_MARK = "\uFEFF";

export async function downloadCsv(page: Page, buttonName: string) {
  const pendingDownload = page.waitForEvent("download");
  await getButton(page, buttonName).click();
  const download = await pendingDownload;
  const text = await readFile(await download.path(), "utf8");
  return { fileName: download.suggestedFilename(), text, rows: text.split("\r\n").slice(1, -1) };
}
