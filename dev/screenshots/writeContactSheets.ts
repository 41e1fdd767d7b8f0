import escapeHtml from 'escape-html';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Browser } from 'playwright-core';

const COLUMN_COUNT = 5;
const IMAGES_PER_SHEET = 10;

const STYLE = `
  body { margin: 0; width: max-content; padding: 12px; background: #59616e; color: white;
    display: grid; grid-template-columns: repeat(${COLUMN_COUNT}, auto); gap: 12px; }
  figure { margin: 0; width: min-content; font: 600 16px/28px sans-serif; }
  img { display: block; border-radius: 12px; }`;

async function toFigure(imagePath: string, width: number): Promise<string> {
  const source = `data:image/png;base64,${await readFile(imagePath, 'base64')}`;
  const caption = escapeHtml(path.basename(imagePath, '.png'));
  return `<figure>${caption}<img width="${width}" src="${source}"></figure>`;
}

/** Writes `<pathPrefix>-1.png`, `-2.png` and so on, each with up to ten labelled screens. */
export async function writeContactSheets(
  browser: Browser,
  imagePaths: string[],
  imageWidth: number,
  pathPrefix: string,
): Promise<void> {
  const page = await browser.newPage();
  for (let start = 0; start < imagePaths.length; start += IMAGES_PER_SHEET) {
    const sheetImages = imagePaths.slice(start, start + IMAGES_PER_SHEET);
    const figures = await Promise.all(sheetImages.map((image) => toFigure(image, imageWidth)));
    await page.setContent(`<!doctype html><style>${STYLE}</style>${figures.join('')}`);
    const sheetPath = `${pathPrefix}-${start / IMAGES_PER_SHEET + 1}.png`;
    await page.locator('body').screenshot({ path: sheetPath });
    console.log(sheetPath);
  }
  await page.close();
}
