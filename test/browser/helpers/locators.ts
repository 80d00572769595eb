import type { Locator, Page } from "@playwright/test";

export function getButton(parent: Page | Locator, name: string | RegExp): Locator {
  return parent.getByRole("button", { name, exact: true });
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole("textbox", { name, exact: true });
}

export function getSwitch(page: Page, name: string): Locator {
  return page.getByRole("switch", { name, exact: true });
}

export function getArmToggle(page: Page): Locator {
  return getSwitch(page, "Arm");
}

export function getScreenTitle(page: Page, name: string): Locator {
  return page.getByRole("heading", { name, exact: true, level: 1 });
}

/** Ignores the screens that stay mounted beneath the focused one. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}
