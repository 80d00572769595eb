import { RANGES } from "@sillwatch/contract";

/** The home's settings that are measured in seconds, in display order. */
export const DURATION_SETTINGS = [
  { name: "sirenSeconds", icon: "volume-high" },
  { name: "exitDelaySeconds", icon: "exit-run" },
  { name: "entryDelaySeconds", icon: "door-open" },
] as const;

export type DurationSetting = (typeof DURATION_SETTINGS)[number];

const PRESET_SECONDS = [0, 15, 30, 45, 60, 90, 120, 180, 240, 300];

/** Includes `currentSeconds`, because the API accepts any integer in the range. */
export function listDurationOptions(
  name: DurationSetting["name"],
  currentSeconds: number,
): number[] {
  const { min, max } = RANGES[name];
  return [...new Set([...PRESET_SECONDS, currentSeconds])]
    .filter((seconds) => seconds >= min && seconds <= max)
    .sort((first, second) => first - second);
}
