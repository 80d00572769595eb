import { CHANNELS, type Channel } from "@sillwatch/contract";
import { Counter, Gauge, Histogram } from "prom-client";
import { readOldestJobAgeSeconds } from "../../infrastructure/jobs/job-queue";
import { MAIL_TASKS, NOTICE_TASKS } from "../../infrastructure/jobs/notice-jobs";
import type { BaseContext } from "../context";

export type DeliveryMetrics = {
  alarmToPushSeconds: Histogram;
  sendCount: Counter<"channel" | "outcome">;
};

const TASKS_BY_CHANNEL: Record<Channel, string[]> = {
  push: [NOTICE_TASKS.push],
  mail: [NOTICE_TASKS.mail, ...Object.values(MAIL_TASKS)],
};

export function registerDeliveryMetrics({ metrics, database }: BaseContext): DeliveryMetrics {
  const registers = [metrics];
  new Gauge({
    name: "sillwatch_oldest_unsent_notice_seconds",
    help: "Age of the oldest queued notice, retries included. NaN while the database is unavailable.",
    labelNames: ["channel"],
    registers,
    async collect() {
      await Promise.all(
        CHANNELS.map(async (channel) => {
          const ageSeconds = readOldestJobAgeSeconds(database, TASKS_BY_CHANNEL[channel]);
          this.set({ channel }, await ageSeconds.catch(() => Number.NaN));
        }),
      );
    },
  });
  return {
    alarmToPushSeconds: new Histogram({
      name: "sillwatch_alarm_to_push_seconds",
      help: "Time from the start of an alarm's transaction until the push sender accepted its push.",
      buckets: [0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 5, 10, 60, 600],
      registers,
    }),
    sendCount: new Counter({
      name: "sillwatch_sends_total",
      help: "Send attempts by outcome: sent, failed, timeout (push) or rejected (mail).",
      labelNames: ["channel", "outcome"],
      registers,
    }),
  };
}
