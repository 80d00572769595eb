import type { EventDetails, PushPayload } from "@sillwatch/contract";

export type NoticeValues = EventDetails & {
  sensorName: string;
  /** Null when no user caused the event. */
  userName: string | null;
  /** The event's own time in the home's zone, with its date unless that is today. */
  time: string;
  /** watchOverPaused: the last paused day in the home's zone. */
  lastPausedDate: string;
};

export type NoticeText = { heading: string; body: string };

export type NoticeTexts = {
  events: Record<PushPayload["type"], (values: NoticeValues) => NoticeText>;
  markDelayed(text: NoticeText): NoticeText;
  formatTitle(heading: string, homeName: string): string;
  formatDate(month: number, day: number): string;
  formatDateTime(date: string, time: string): string;
  openAlert: string;
  openHome: string;
  formatMailFooter(homeName: string, timezone: string): string;
};
