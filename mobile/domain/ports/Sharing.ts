export interface Sharing {
  copyText(text: string): Promise<void>;
  /** Null in a browser that has no share sheet. */
  shareText: ((text: string) => Promise<void>) | null;
  /** Opens the share sheet on a phone, and downloads in a browser. `title` names the file. */
  shareCsv(title: string, text: string): Promise<void>;
}
