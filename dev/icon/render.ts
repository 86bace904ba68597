import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { launchChromium } from '../browser/chromium';
import { root } from '../root';

/** `share` is how much of the picture's side the drawing takes. */
type Picture = { name: string; side: number; share: number; ink: string; ground?: string };

const green = '#1B5E20';
const offWhite = '#FAF7F0';

const pictures: Picture[] = [
  { name: 'icon', side: 1024, share: 0.7, ink: offWhite, ground: green },
  // Android may crop these two to a circle of 61 % and 67 % of the side.
  { name: 'adaptive-icon', side: 1024, share: 0.48, ink: offWhite },
  { name: 'splash', side: 1024, share: 0.56, ink: offWhite },
  { name: 'notification-icon', side: 96, share: 0.92, ink: 'white' },
];

const drawing = readFileSync(join(__dirname, 'notebook.svg'), 'utf8');

function pageOf({ share, ink, ground = 'transparent' }: Picture): string {
  return `<!doctype html>
    <style>
      body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${ground} }
      svg { width: ${share * 100}vw; color: ${ink} }
    </style>
    ${drawing}`;
}

async function render(): Promise<void> {
  const browser = await launchChromium();
  for (const picture of pictures) {
    const page = await browser.newPage({ viewport: { width: picture.side, height: picture.side } });
    await page.setContent(pageOf(picture));
    await page.screenshot({
      path: join(root, 'app/assets', `${picture.name}.png`),
      omitBackground: picture.ground === undefined,
    });
  }
  await browser.close();
}

void render();
