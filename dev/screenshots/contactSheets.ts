import escapeHtml from 'escape-html';
import type { Browser } from 'playwright-core';

export type Shot = { name: string; png: Buffer };

const shotsPerSheet = 5;

/** Lays the shots side by side, a few to a picture. */
export async function drawContactSheets(
  browser: Browser,
  shots: Shot[],
  shotWidth: number,
): Promise<Shot[]> {
  const page = await browser.newPage();
  const sheets: Shot[] = [];

  for (let first = 0; first < shots.length; first += shotsPerSheet) {
    await page.setContent(sheetPage(shots.slice(first, first + shotsPerSheet), shotWidth));
    sheets.push({ name: String(sheets.length + 1), png: await page.locator('main').screenshot() });
  }
  await page.close();
  return sheets;
}

function sheetPage(shots: Shot[], shotWidth: number): string {
  const figures = shots.map(
    ({ name, png }) => `<figure>
      <figcaption>${escapeHtml(name)}</figcaption>
      <img width="${shotWidth}" src="data:image/png;base64,${png.toString('base64')}">
    </figure>`,
  );

  return `<!doctype html>
    <style>
      main { display: flex; gap: 8px; width: max-content; padding: 0 8px 4px; background: #555 }
      figure { margin: 0; color: white; font: 16px/28px Roboto, sans-serif }
    </style>
    <main>${figures.join('')}</main>`;
}
