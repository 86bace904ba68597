import { type Browser, chromium } from 'playwright-core';
import which from 'which';

const commands = ['chromium', 'chromium-browser', 'google-chrome'];

export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? findOnPath(),
    args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
  });
}

function findOnPath(): string {
  const paths = commands.map((command) => which.sync(command, { nothrow: true }));
  const path = paths.find((found) => found !== null);
  if (path === undefined) {
    throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH to it or to Chrome.');
  }
  return path;
}
