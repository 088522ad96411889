import type { Page } from 'playwright-core';

/**
 * Doubles the size of all text but icons. react-native-web ignores the system's text size, so this
 * approximates it: `maxFontSizeMultiplier` has no effect.
 */
export async function doubleTextSize(page: Page): Promise<void> {
  await page.evaluate(() => {
    const elements = document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span, input');
    // All sizes are read before any is written, because nested text inherits its size.
    const sizes = [...elements].map((element) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontFamily, fontSize, lineHeight };
    });
    for (const { element, fontFamily, fontSize, lineHeight } of sizes) {
      if (/ionicons/i.test(fontFamily)) continue;
      element.style.fontSize = `calc(${fontSize} * 2)`;
      if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * 2)`;
    }
  });
}
