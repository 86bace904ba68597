import escapeHtml from 'escape-html';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Browser } from 'playwright-core';

import type { Still } from './film';

const size = { width: 360, height: 720 };
/** The caption is at the top, where a player's controls do not cover it. */
const captionHeight = 80;

/** H.264 in the form that every phone plays, able to start before it has all arrived. */
const encoding =
  '-vf fps=5,format=yuv420p -c:v libx264 -preset slow -tune stillimage -crf 33 -g 1000 -sc_threshold 0 -movflags +faststart';

export async function encodeVideo(browser: Browser, stills: Still[], path: string): Promise<void> {
  const folder = mkdtempSync(join(tmpdir(), 'tutorial-'));
  const page = await browser.newPage({ viewport: size, deviceScaleFactor: 1.5 });
  const playlist = [];

  // ffmpeg gives the last picture no time, so it is listed twice.
  for (const [index, still] of [...stills, ...stills.slice(-1)].entries()) {
    await page.setContent(captionedPage(still));
    await page.screenshot({ path: join(folder, `${index}.png`) });
    playlist.push(`file ${index}.png\nduration ${still.seconds}`);
  }

  writeFileSync(join(folder, 'playlist.txt'), playlist.join('\n'));
  execFileSync('ffmpeg', [
    '-y',
    '-loglevel',
    'error',
    '-f',
    'concat',
    '-i',
    join(folder, 'playlist.txt'),
    ...encoding.split(' '),
    path,
  ]);
  await page.close();
  rmSync(folder, { recursive: true });
}

function captionedPage({ picture, caption, finger }: Still): string {
  return `<!doctype html>
    <style>
      body { margin: 0; overflow: hidden; background: #1d1c17 }
      img { display: block; width: ${size.width}px }
      p { display: grid; place-items: center; height: ${captionHeight}px; margin: 0 12px; color: white; font: 500 19px/23px Roboto, sans-serif; text-align: center }
      i { position: absolute; width: 56px; height: 56px; margin: -32px; border: 4px solid #f57c00; border-radius: 50%; background: #ffb74d44 }
    </style>
    <p>${escapeHtml(caption)}</p>
    <img src="data:image/jpeg;base64,${picture.toString('base64')}">
    ${finger ? `<i style="left:${finger.x}px;top:${captionHeight + finger.y}px"></i>` : ''}`;
}
