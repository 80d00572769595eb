import { CHANNELS, type Channel } from "@sillwatch/contract";
import { isUrgent, type Notice, type QueuedNotice } from "../../domain/notifications/notice";
import { JOB_PRIORITIES, type JobSpec } from "./job-spec";

/** The graphile-worker task that delivers notices on each channel. */
export const NOTICE_TASKS: Record<Channel, string> = { push: "push-notices", mail: "mail-notices" };

/** The tasks that each send one mail. Only these wait for the SMTP server. */
export const MAIL_TASKS = { notice: "send-notice-mail", account: "send-account-mail" };

export type NoticeJobPayload = { notices: QueuedNotice[] };

/** One job a channel for all the notices, so the queue's cost is shared like the commit's. */
export function buildNoticeJobs(
  allNotices: Notice[],
  channels: readonly Channel[] = CHANNELS,
): JobSpec[] {
  return channels.flatMap((channel) => {
    const notices = allNotices.filter((notice) => notice.channels.includes(channel));
    if (notices.length === 0) return [];
    return {
      task: NOTICE_TASKS[channel],
      payload: { notices } satisfies NoticeJobPayload,
      priority: JOB_PRIORITIES[notices.some(({ event }) => isUrgent(event)) ? "urgent" : "routine"],
    };
  });
}
