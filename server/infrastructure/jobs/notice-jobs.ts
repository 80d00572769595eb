import type { Channel } from "@sillwatch/contract";
import type { QueuedNotice } from "../../domain/notifications/notice";

/** The graphile-worker task that delivers notices on each channel. */
export const NOTICE_TASKS: Record<Channel, string> = { push: "push-notices", mail: "mail-notices" };

/** The tasks that each send one mail. Only these wait for the SMTP server. */
export const MAIL_TASKS = { notice: "send-notice-mail", account: "send-account-mail" };

export type NoticeJobPayload = { notices: QueuedNotice[] };
