import type { Language } from "@sillwatch/contract";

export type DeviceLocale = { language: Language; timezone: string };

export interface System {
  appVersion: string;
  getLocale(): DeviceLocale;
  /** Returns the prefixes of the URLs that open this app: its scheme, and that of mailed links. */
  getLinkPrefixes(): string[];
  onForegroundChange(listener: (isForeground: boolean) => void): () => void;
  /** Null in a browser, which does not let a page open its settings. */
  openSettings: (() => Promise<void>) | null;
  openUrl(url: string): Promise<void>;
  hideSplashScreen(): void;
}
