import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Browser } from 'playwright-core';

const IMAGES_PER_SHEET = 8;
const SHEET_WIDTH_PX = 1660;

export interface Screenshot {
  file: string;
  width: number;
}

interface SheetOptions {
  filePrefix: string;
  hasCaptions: boolean;
}

function formatFigure({ file, width }: Screenshot): string {
  const source = `data:image/png;base64,${readFileSync(file, 'base64')}`;
  return `<figure><figcaption>${path.parse(file).name}</figcaption><img width="${width}" src="${source}"></figure>`;
}

/** Writes `<filePrefix>-1.png` and so on, and returns their paths. */
export async function writeContactSheets(
  browser: Browser,
  screenshots: Screenshot[],
  { filePrefix, hasCaptions }: SheetOptions,
): Promise<string[]> {
  const page = await browser.newPage({
    viewport: { width: SHEET_WIDTH_PX, height: 100 },
    deviceScaleFactor: hasCaptions ? 1 : 2,
  });
  const files: string[] = [];
  for (let index = 0; index < screenshots.length; index += IMAGES_PER_SHEET) {
    await page.setContent(`<style>
      body { display: inline-flex; flex-wrap: wrap; gap: 16px; margin: 0; padding: 16px;
        font: bold 14px/24px sans-serif }
      figure { margin: 0 }
      img { display: block; border-radius: 24px; outline: 1px solid #888 }
      ${hasCaptions ? 'body { background: #888 }' : 'figcaption { display: none }'}
    </style>${screenshots
      .slice(index, index + IMAGES_PER_SHEET)
      .map(formatFigure)
      .join('')}`);
    const file = `${filePrefix}-${files.length + 1}.png`;
    await page.locator('body').screenshot({ path: file, omitBackground: true });
    files.push(file);
  }
  await page.close();
  return files;
}
