import type { IsoDateTime, Sensor } from "@sillwatch/contract";
import type { ContentColor, IconName } from "@/design-system";
import { getOpeningKind } from "@/domain/sensors";
import type { TextRef } from "@/i18n/keys";
import type { TimeFormat } from "@/i18n/TimeFormat";

export type SensorRowView = {
  icon: IconName;
  subline: (TextRef | string)[];
  sublineColor: ContentColor;
};

export type SensorRowContext = {
  timeFormat: TimeFormat;
  /** The last contact with an offline gateway. The readings may have changed since. */
  offlineSince?: IsoDateTime | null;
  isWatchOverPaused?: boolean;
};

const OPENING_ICONS = {
  door: { open: "door-open", closed: "door" },
  window: { open: "window-open-variant", closed: "window-closed-variant" },
  unknown: { open: "access-point", closed: "access-point" },
} as const;

export function getSensorRowView(
  sensor: Sensor,
  context: SensorRowContext,
  nowMs: number,
): SensorRowView {
  const icon = getSensorIcon(sensor);
  const status: TextRef = { key: `devices.sensor.states.${sensor.status}` };
  if (sensor.status === "pairing") {
    const subline: TextRef[] = [status, { key: "devices.sensor.notGuarding" }];
    return { icon, subline, sublineColor: "amber" };
  }
  if (sensor.status === "lost") {
    const reportAgeMs = nowMs - Date.parse(sensor.lastReportAt ?? sensor.createdAt);
    const values = { duration: context.timeFormat.formatDuration(reportAgeMs) };
    const subline: TextRef[] = [status, { key: "devices.sensor.noReport", values }];
    return { icon, subline, sublineColor: "red" };
  }

  const subline: (TextRef | string | null)[] = [
    sensor.watchOver ? { key: "devices.watchOver.title" } : getOpenStateText(sensor),
    sensor.status === "lowBattery" ? status : null,
    getTimeText(sensor, context, nowMs),
    getSyncText(sensor),
  ];
  return { icon, subline: subline.filter((part) => part !== null), sublineColor: "text" };
}

export function getSensorIcon(sensor: Sensor): IconName {
  if (sensor.status === "pairing") return "link-variant";
  if (sensor.status === "lost") return "access-point-off";
  if (sensor.watchOver) return "human-cane";
  return OPENING_ICONS[getOpeningKind(sensor)][sensor.isOpen ? "open" : "closed"];
}

export function getOpenStateText({ isOpen }: Sensor): TextRef {
  if (isOpen === null) return { key: "devices.sensor.states.ok" };
  return { key: isOpen ? "devices.sensor.states.open" : "devices.sensor.states.closed" };
}

/** Returns null once the gateway has acknowledged the sensor's settings. */
export function getSyncText({ pending, commandError }: Sensor): TextRef | null {
  if (commandError) return { key: "devices.sensitivity.failed" };
  return pending ? { key: "devices.sensitivity.pending" } : null;
}

function getTimeText(
  { status, watchOver, lastActivityAt }: Sensor,
  { timeFormat, offlineSince, isWatchOverPaused }: SensorRowContext,
  nowMs: number,
): TextRef | string | null {
  if (offlineSince) {
    const time = timeFormat.formatDateTime(offlineSince, nowMs);
    return { key: "devices.sensor.asOf", values: { time } };
  }
  if (watchOver && isWatchOverPaused) return { key: "devices.watchOver.paused" };
  if (lastActivityAt === null || status === "lowBattery") return null;
  return watchOver
    ? timeFormat.formatAgeInMinutes(lastActivityAt, nowMs)
    : timeFormat.formatDateTime(lastActivityAt, nowMs);
}
