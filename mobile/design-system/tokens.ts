export type ThemeName = "light" | "dark";

export const TONES = ["green", "teal", "sand", "amber", "red", "quiet"] as const;
export type Tone = (typeof TONES)[number];

export type Palette = {
  page: string;
  card: string;
  tabBar: string;
  text: string;
  muted: string;
  /** Text and icons on a control whose background is `text`. */
  inverse: string;
  divider: string;
  /** The outline of an input, at 3:1 or more against the page and the card. */
  border: string;
  track: string;
  scrim: string;
  stripeBase: string;
  alarm: string;
  onAlarm: string;
  /** Backgrounds by tone. */
  fill: Record<Tone, string>;
  /** Borders, bars and coloured text by tone. */
  edge: Record<Tone, string>;
};

export const PALETTES: Record<ThemeName, Palette> = {
  light: {
    page: "#F3F2EE",
    card: "#FFFFFF",
    tabBar: "#E8E6E1",
    text: "#12161A",
    muted: "#525A62",
    inverse: "#FFFFFF",
    divider: "#12161A24",
    border: "#858B91",
    track: "#12161A1F",
    scrim: "#0B0D0F99",
    stripeBase: "#F8F7F4",
    alarm: "#B9241A",
    onAlarm: "#FFFFFF",
    fill: {
      green: "#A5E3C0",
      teal: "#A3DBE3",
      sand: "#E3D5B8",
      amber: "#F6CF94",
      red: "#F8E3E0",
      quiet: "#E9E8E3",
    },
    edge: {
      green: "#0E7343",
      teal: "#0B6572",
      sand: "#6B5A3C",
      amber: "#854A08",
      red: "#B9241A",
      quiet: "#525A62",
    },
  },
  dark: {
    page: "#101316",
    card: "#1B2024",
    tabBar: "#0B0D0F",
    text: "#FFFFFF",
    muted: "#A3ABB2",
    inverse: "#12161A",
    divider: "#FFFFFF29",
    border: "#676F77",
    track: "#FFFFFF33",
    scrim: "#000000B3",
    stripeBase: "#1B2024",
    alarm: "#C62A1F",
    onAlarm: "#FFFFFF",
    fill: {
      green: "#17683F",
      teal: "#14616C",
      sand: "#574B36",
      amber: "#74450E",
      red: "#33191A",
      quiet: "#282F35",
    },
    edge: {
      green: "#55E39A",
      teal: "#67DCEB",
      sand: "#CDB78C",
      amber: "#FFBE6B",
      red: "#FF8177",
      quiet: "#A3ABB2",
    },
  },
};

export const SPACING = {
  tight: 4,
  small: 8,
  gap: 10,
  row: 14,
  card: 16,
  gutter: 18,
  hero: 20,
} as const;

export const RADII = {
  hero: 28,
  card: 20,
  button: 20,
  row: 18,
  field: 15,
  tile: 12,
  pill: 999,
} as const;

export const SIZES = { target: 44, control: 56, row: 64, alarmButton: 80, column: 560 } as const;

export const TRANSITIONS = {
  fill: { transitionProperty: "transform", transitionDuration: "500ms" },
  thumb: { transitionProperty: "transform", transitionDuration: "300ms" },
} as const;

export const OPACITIES = { pressed: 0.65, disabled: 0.45 } as const;
