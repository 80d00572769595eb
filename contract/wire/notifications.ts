import type { EventType } from "./events";

export const CHANNELS = ["push", "mail"] as const;
export type Channel = (typeof CHANNELS)[number];

/** One user's switches for one home, with the defaults filled in. */
export type Preferences = Record<Channel, Record<EventType, boolean>>;

export type DeliveryStatus =
  /** Queued, with no attempt finished yet. */
  | "pending"
  /** Accepted by the push sender or the SMTP server. */
  | "sent"
  /** The latest attempt failed. */
  | "failed"
  /** The user switched this channel off for the event type. */
  | "disabled"
  /** The user has no push token, or no confirmed address. */
  | "unregistered"
  /** The server was started without a push sender. */
  | "unavailable";

export type DeliveryReport = Record<Channel, DeliveryStatus>;

export type TestAlert = DeliveryReport & { id: string };

export type PushPayload = {
  /** For the type `test`, the id of the test alert; there is no event to open. */
  eventId: string;
  homeId: string;
  type: EventType | "test";
  title: string;
  body: string;
  urgent: boolean;
  collapseKey: string;
};
