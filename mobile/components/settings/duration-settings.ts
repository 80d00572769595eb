/** The home's settings in seconds, in display order, with the step of each one's slider. */
export const DURATION_SETTINGS = [
  { name: "sirenSeconds", step: 10 },
  { name: "exitDelaySeconds", step: 10 },
  { name: "entryDelaySeconds", step: 5 },
] as const;

export type DurationSetting = (typeof DURATION_SETTINGS)[number];
