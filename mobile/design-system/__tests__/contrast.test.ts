import { describe, expect, test } from "vitest";
import { getBackground, resolveContentColor } from "@/design-system/theme/content-color";
import { PALETTES, TONES } from "@/design-system/tokens";

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

test("the contrast formula gives WCAG's 4.54 for #767676 on white", () => {
  expect(computeContrast("#767676", "#FFFFFF")).toBeCloseTo(4.54, 2);
});

describe.each(Object.entries(PALETTES))("the %s palette", (_name, palette) => {
  function findLowContrastColors(backgroundColor, background) {
    return ["text", "muted", ...TONES].filter(
      (color) =>
        computeContrast(resolveContentColor(palette, color, background), backgroundColor) <
        MIN_TEXT_CONTRAST,
    );
  }

  test.each(["page", "card", "tabBar", "stripeBase"])(
    "every text colour is readable on %s",
    (role) => {
      expect(findLowContrastColors(palette[role], "page")).toEqual([]);
    },
  );

  test.each(TONES)("every text colour is readable on the %s fill", (tone) => {
    expect(findLowContrastColors(palette.fill[tone], getBackground(tone))).toEqual([]);
  });

  test.each([
    ["inverse", "text"],
    ["onAlarm", "alarm"],
  ])("%s is readable on a button filled with %s", (foreground, background) => {
    expect(computeContrast(palette[foreground], palette[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test.each(["page", "card"])("an input's border is visible on %s", (role) => {
    expect(computeContrast(palette.border, palette[role])).toBeGreaterThanOrEqual(
      MIN_CONTROL_CONTRAST,
    );
  });
});

function computeContrast(foreground, background) {
  const luminances = [foreground, background].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function computeLuminance(hexColor) {
  const [red, green, blue] = Array.from(Buffer.from(hexColor.slice(1), "hex"), (byte) => {
    const channel = byte / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}
