import type { Page } from "@playwright/test";

const STRIP_STYLES = `
  body { margin: 0; }
  main { display: flex; gap: 20px; width: max-content; }
  figure { margin: 0; overflow: hidden; border: 8px solid #282f35; border-radius: 44px; }
  img { display: block; width: 390px; }`;

/** Writes `screenshots` side by side, each in a phone's frame, on a transparent background. */
export async function savePhoneStrip(
  page: Page,
  screenshots: Buffer[],
  path: string,
): Promise<void> {
  const figures = screenshots.map(
    (png) => `<figure><img src="data:image/png;base64,${png.toString("base64")}"></figure>`,
  );
  await page.goto("about:blank");
  await page.setContent(`<style>${STRIP_STYLES}</style><main>${figures.join("")}</main>`);
  await page.getByRole("main").screenshot({ path, omitBackground: true });
}
