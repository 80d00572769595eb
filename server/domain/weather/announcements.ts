import type { Language, WeatherWarning } from "@sillwatch/contract";
import { queueCommand } from "../home/commands";
import type { Decision } from "../home/decision";
import { isWarningActive, toWeatherWarning, type WarningRecord } from "./warning";

export type Announcement = { text: string; language: Language };
export type AnnouncementFormatter = (warning: WeatherWarning) => Announcement;

/** Queues one command, keyed by `seriesId`, for each pending series, and marks its records. */
export function queueAnnouncements(
  decision: Decision,
  warnings: WarningRecord[],
  formatAnnouncement: AnnouncementFormatter,
): void {
  const { home, gateway } = decision.state;
  if (!gateway || !home.voiceWarnings) return;

  for (const warning of warnings) {
    if (warning.announcement !== "pending" || !isWarningActive(warning, decision.now)) continue;

    const announcement = formatAnnouncement(toWeatherWarning(home, warning));
    queueCommand(
      decision,
      warning.seriesId,
      { cmd: "announce", ...announcement },
      warning.expiresAt,
    );
    for (const record of warnings.filter(({ seriesId }) => seriesId === warning.seriesId)) {
      record.announcement = "queued";
    }
  }
}

/**
 * Makes each unacknowledged announcement expire with its series, and removes it if that has ended.
 * A command keeps its id, so a gateway that has already spoken it does not speak it again.
 */
export function updateAnnouncements(
  { state: { gateway }, now }: Decision,
  warnings: WarningRecord[],
): void {
  if (!gateway?.commands.some(({ body }) => body.cmd === "announce")) return;

  gateway.commands = gateway.commands.flatMap((command) => {
    if (command.body.cmd !== "announce") return command;
    const series = warnings.filter(
      (warning) => warning.seriesId === command.key && isWarningActive(warning, now),
    );
    if (series.length === 0) return [];
    return { ...command, expiresAt: Math.max(...series.map(({ expiresAt }) => expiresAt)) };
  });
}
