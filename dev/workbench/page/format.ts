import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@sillwatch/contract";

export function formatTime(timeMs: number): string {
  return new Date(timeMs).toLocaleTimeString("en-GB");
}

export function formatDate(timeMs: number): string {
  return new Date(timeMs).toLocaleDateString("en-GB", { dateStyle: "full" });
}

/** Returns `m:ss`. */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.ceil(remainingMs / SECOND_MS);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

export function formatDuration(durationMs: number): string {
  return `${Math.floor(durationMs / HOUR_MS)} h ${Math.floor((durationMs % HOUR_MS) / MINUTE_MS)} min`;
}

/** Separates `code` into groups of `groupLength` characters, as a printed label does. */
export function formatCode(code: string, groupLength: number): string {
  return code.match(new RegExp(`.{1,${groupLength}}`, "g"))?.join(" ") ?? code;
}
