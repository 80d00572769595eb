import { DAY_MS, type LocalDate, type LocalMonth } from "@sillwatch/contract";

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function addMonths(month: LocalMonth, monthCount: number): LocalMonth {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return toLocalMonth(firstDay.toISOString());
}

export function toLocalMonth(date: LocalDate): LocalMonth {
  return date.slice(0, 7);
}
