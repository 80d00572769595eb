import type { Language } from "@sillwatch/contract";

/** The app's colours: red an alarm, amber a warning, sand watch-over, green armed. */
export type MailTone = "red" | "amber" | "sand" | "green" | "neutral";

/** Every field is plain text. */
export type MailContent = {
  language: Language;
  tone: MailTone;
  subject: string;
  /** A short line above the heading. */
  label: string;
  heading: string;
  body: string;
  code?: string;
  buttonLabel: string;
  link: string;
  footer: string;
};
