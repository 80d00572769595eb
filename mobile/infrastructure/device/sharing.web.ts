import { MINUTE_MS } from "@sillwatch/contract";
import { createCsvFile } from "@/domain/csv-file";
import type { Sharing } from "@/domain/ports/Sharing";

export const sharing: Sharing = {
  async copyText(text): Promise<void> {
    await navigator.clipboard.writeText(text);
  },

  shareText: "share" in navigator ? shareText : null,

  async shareCsv(title, text): Promise<void> {
    const { name, content } = createCsvFile(title, text);
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([content], { type: "text/csv;charset=utf-8" }));
    link.download = name;
    link.click();
    // Safari reads the blob only after the user confirms the download.
    setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
  },
};

async function shareText(text: string): Promise<void> {
  try {
    await navigator.share({ text });
  } catch (error) {
    const isCancelled = error instanceof DOMException && error.name === "AbortError";
    if (!isCancelled) throw error;
  }
}
