import type { Page } from "@playwright/test";

const DEFAULT_FONT_SIZE = 16;

/** Changes the browser's font size setting, which the app reads when it loads. */
export async function setFontScale(page: Page, fontScale: number): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send("Page.setFontSizes", {
    fontSizes: { standard: DEFAULT_FONT_SIZE * fontScale },
  });
}

/** Lists the clipped, overlapping or split text and the small targets of the top screen or sheet. */
export function findLayoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(inspectLayout);
}

/** Runs in the page, so it cannot refer to anything outside itself. */
function inspectLayout(): string[] {
  const MIN_TARGET_SIZE = 44;
  const TOLERANCE = 1.5;
  const MAX_UNBROKEN_WORD_LENGTH = 14;

  const root = [...document.querySelectorAll("[role=dialog]")].at(-1) ?? document.body;
  const elements = [...root.querySelectorAll<HTMLElement>("*")].filter(
    (element) =>
      element.checkVisibility({ visibilityProperty: true }) &&
      !element.closest("[role=main]")?.closest("[aria-hidden=true]"),
  );
  const texts = elements
    .flatMap((element) => [...element.childNodes])
    .filter((node): node is Text => node instanceof Text && node.data.trim() !== "");
  const words = texts.flatMap((text) =>
    [...text.data.matchAll(/\S+/g)].map(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const element = text.parentElement as HTMLElement;
      const rects = [...range.getClientRects()].map((rect) => trimLeading(rect, element));
      return { word, element, rects, scroller: findScroller(element) };
    }),
  );

  /** A line box is taller than its glyphs, and those of adjacent lines may overlap. */
  function trimLeading(rect: DOMRect, element: HTMLElement): DOMRect {
    const height = 0.7 * Number.parseFloat(getComputedStyle(element).fontSize);
    return new DOMRect(rect.x, rect.y + (rect.height - height) / 2, rect.width, height);
  }

  function findScroller(element: HTMLElement): HTMLElement {
    const isScroller = /auto|scroll/.test(getComputedStyle(element).overflow);
    return isScroller || !element.parentElement ? element : findScroller(element.parentElement);
  }

  function isClipped(rect: DOMRect, element: HTMLElement | null): boolean {
    if (!element) return false;
    const { overflowX, overflowY, display } = getComputedStyle(element);
    if (display === "inline" || display === "contents")
      return isClipped(rect, element.parentElement);
    if (overflowX === "auto") return false;
    const box = element.getBoundingClientRect();
    if (rect.left < box.left - TOLERANCE || rect.right > box.right + TOLERANCE) return true;
    if (overflowY === "auto" || element === root) return false;
    if (rect.top < box.top - TOLERANCE || rect.bottom > box.bottom + TOLERANCE) return true;
    return isClipped(rect, element.parentElement);
  }

  function isOverlapping(first: DOMRect, second: DOMRect): boolean {
    const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
    const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
    return width > TOLERANCE && height > TOLERANCE;
  }

  const faults: string[] = [];
  words.forEach(({ word, element, rects, scroller }, index) => {
    if (getComputedStyle(element).textOverflow === "ellipsis") return;
    if (
      /^[A-Za-z\d:.,]+$/.test(word) &&
      word.length <= MAX_UNBROKEN_WORD_LENGTH &&
      rects.length > 1
    ) {
      faults.push(`split word: ${word}`);
    }
    if (rects.some((rect) => isClipped(rect, element))) faults.push(`clipped: ${word}`);
    for (const other of words.slice(index + 1)) {
      if (other.scroller !== scroller || other.element === element) continue;
      if (rects.some((rect) => other.rects.some((otherRect) => isOverlapping(rect, otherRect)))) {
        faults.push(`overlap: ${word} and ${other.word}`);
      }
    }
  });
  for (const element of elements) {
    if (
      !element.matches(
        "input, textarea, [role=button], [role=switch], [role=radio], [role=checkbox], [role=tab], [role=slider]",
      )
    )
      continue;
    const { width, height } = element.getBoundingClientRect();
    if (Math.round(Math.min(width, height)) < MIN_TARGET_SIZE) {
      faults.push(`small target: ${element.ariaLabel ?? element.textContent}`);
    }
  }
  return faults;
}
