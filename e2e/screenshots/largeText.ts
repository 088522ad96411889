import type { Page } from 'playwright-core';

interface Fiber {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/**
 * Scales text as a phone does, which react-native-web does not. The DOM has no trace of
 * `allowFontScaling` or `maxFontSizeMultiplier`, so they are read from each element's React fiber.
 */
export async function scaleText(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((requestedScale) => {
    const elements = document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span, input');
    // All sizes are read before any is written, because nested text inherits its size.
    const sizes = [...elements].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    });
    for (const { element, fontSize, lineHeight } of sizes) {
      let fiber: Fiber | null = Object.entries(element).find(([key]) =>
        key.startsWith('__reactFiber'),
      )?.[1];
      let maxScale: number | undefined;
      for (; fiber && maxScale === undefined; fiber = fiber.return) {
        const props = fiber.memoizedProps;
        maxScale = props?.allowFontScaling === false ? 1 : props?.maxFontSizeMultiplier;
      }
      const scale = Math.min(requestedScale, maxScale || Infinity);
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  }, fontScale);
}
