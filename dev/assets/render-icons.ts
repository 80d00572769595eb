// Renders the app's icons from mobile/assets/source/mark.svg.
// Usage: npx tsx dev/assets/render-icons.ts
import { readFile } from "node:fs/promises";
import path from "node:path";
import { chromium } from "@playwright/test";
import { PALETTES } from "../../mobile/design-system/tokens";
import { getLaunchOptions } from "../../test/harness/browser/chromium";

type IconSpec = {
  sizePx: number;
  /** The mark's width as a percentage of the image's. */
  markPercent: number;
  color: string;
  background?: string;
  cornerPercent?: number;
};

const ASSETS_DIRECTORY = path.join(import.meta.dirname, "../../mobile/assets");
const { light, dark } = PALETTES;
const BRAND_COLORS = { color: light.text, background: light.fill.green };

// Android masks adaptive and splash icons to a central circle of about 61% of the image.
const ICON_SPECS: Record<string, IconSpec> = {
  icon: { sizePx: 1024, markPercent: 62, ...BRAND_COLORS },
  "adaptive-icon-foreground": { sizePx: 1024, markPercent: 42, color: light.text },
  "adaptive-icon-monochrome": { sizePx: 1024, markPercent: 42, color: dark.text },
  "notification-icon": { sizePx: 96, markPercent: 88, color: dark.text },
  "splash-icon": { sizePx: 1024, markPercent: 56, color: light.text },
  "splash-icon-dark": { sizePx: 1024, markPercent: 56, color: light.fill.green },
  favicon: { sizePx: 96, markPercent: 74, cornerPercent: 22, ...BRAND_COLORS },
  logo: { sizePx: 288, markPercent: 62, cornerPercent: 30, ...BRAND_COLORS },
};

const markSvg = await readFile(path.join(ASSETS_DIRECTORY, "source/mark.svg"), "utf8");
const browser = await chromium.launch(getLaunchOptions());
try {
  const page = await browser.newPage();
  for (const [name, spec] of Object.entries(ICON_SPECS)) {
    await page.setViewportSize({ width: spec.sizePx, height: spec.sizePx });
    await page.setContent(buildIconPage(spec));
    await page.screenshot({
      path: path.join(ASSETS_DIRECTORY, `images/${name}.png`),
      omitBackground: true,
    });
  }
} finally {
  await browser.close();
}

function buildIconPage({
  markPercent,
  color,
  background = "none",
  cornerPercent = 0,
}: IconSpec): string {
  return `<style>
    div { position: fixed; inset: 0; display: grid; place-items: center; color: ${color};
      background: ${background}; border-radius: ${cornerPercent}%; }
    svg { width: ${markPercent}%; }
  </style><div>${markSvg}</div>`;
}
