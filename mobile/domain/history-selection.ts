import type { LocalDate } from "@sillwatch/contract";
import { addDays } from "@/domain/calendar";
import type { HistoryFilter } from "@/domain/history";

export const DATE_PRESETS = ["today", "yesterday", "week", "month"] as const;

export type DateRange = Pick<HistoryFilter, "from" | "to">;
export type DateSelection = (typeof DATE_PRESETS)[number] | DateRange;

/** The filters as the user chose them. A preset follows the home's current day. */
export type HistorySelection = Omit<HistoryFilter, keyof DateRange> & { dates?: DateSelection };

export function toDateRange(dates: DateSelection | undefined, today: LocalDate): DateRange {
  switch (dates) {
    case "today":
      return { from: today };
    case "yesterday":
      return { from: addDays(today, -1), to: addDays(today, -1) };
    case "week":
      return { from: addDays(today, -6) };
    case "month":
      return { from: addDays(today, -29) };
    default:
      return dates ?? {};
  }
}
