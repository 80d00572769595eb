import type { Channel } from "@sillwatch/contract";
import type { Notice } from "../../domain/home/decision";

/** The graphile-worker task that delivers notices on each channel. */
export const NOTICE_TASKS: Record<Channel, string> = { push: "push-notices", mail: "mail-notices" };

export type NoticeJobPayload = { notices: Notice[] };
