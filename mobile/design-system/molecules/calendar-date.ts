/** Returns local noon of a YYYY-MM-DD date; local midnight does not exist on some DST days. */
export function parseCalendarDate(date: string): Date {
  return new Date(`${date}T12:00:00`);
}

/** Returns the local calendar date of `date` as YYYY-MM-DD. */
export function formatCalendarDate(date: Date): string {
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((part) => String(part).padStart(2, "0"))
    .join("-");
}

export function clampCalendarDate(date: string, min?: string, max?: string): string {
  if (min && date < min) return min;
  return max && date > max ? max : date;
}
