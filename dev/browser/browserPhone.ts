import type { Language } from '@notebook/domain/values/language';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Browser, Page, Route } from 'playwright-core';

import { type DevServer, startDevServer } from '../server/startDevServer';

/** The insets are what the status bar and the home bar cover. */
export const screens = {
  usual: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 16 } },
};

export type PhoneOptions = {
  /** The folder that `buildPreview` gave. */
  preview: string;
  language: Language;
  screen: typeof screens.usual;
  dark?: boolean;
  largeText?: boolean;
};

export type BrowserPhone = {
  page: Page;
  server: DevServer;
  openApp(): Promise<void>;
  eraseApp(): Promise<void>;
  close(): Promise<void>;
};

const locales = { es: 'es-ES', en: 'en-GB' };
const largeFontScale = 1.75;
const origin = 'http://preview.localhost';

/** A page of a phone's size, with nothing stored, and a new dev server of its own. */
export async function createBrowserPhone(
  browser: Browser,
  options: PhoneOptions,
): Promise<BrowserPhone> {
  const dataDir = mkdtempSync(join(tmpdir(), 'notebook-preview-'));
  const server = await startDevServer({ port: 0, host: '127.0.0.1', dataDir, printsCodes: false });

  const page = await openPage(browser, options);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: options.screen.insets });

  return {
    page,
    server,
    async openApp() {
      const textSize = options.largeText ? `&fontScale=${largeFontScale}` : '';
      await page.goto(`${origin}/?server=${server.url}${textSize}`);
      await page.locator('#root > *').first().waitFor();
    },
    async eraseApp() {
      await page.goto('about:blank');
      await devTools.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
    },
    async close() {
      await page.close();
      await server.close();
      rmSync(dataDir, { recursive: true });
    },
  };
}

async function openPage(browser: Browser, options: PhoneOptions): Promise<Page> {
  const page = await browser.newPage({
    viewport: options.screen.viewport,
    deviceScaleFactor: 2,
    locale: locales[options.language],
    colorScheme: options.dark ? 'dark' : 'light',
    permissions: ['local-network-access'],
  });
  // Like an installed app, the preview comes from disk, and so opens with no network.
  await page.route(`${origin}/**`, (route) => answerFromFolder(route, options.preview));
  return page;
}

function answerFromFolder(route: Route, folder: string): Promise<void> {
  const { pathname } = new URL(route.request().url());
  const path = join(folder, pathname === '/' ? 'index.html' : decodeURIComponent(pathname));
  return route.fulfill(existsSync(path) ? { path } : { status: 404 });
}
