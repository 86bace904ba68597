import { join, relative } from 'node:path';
import type { Browser } from 'playwright-core';

import { root } from '../root';
import { createBrowserPhone, type PhoneOptions } from './browserPhone';
import { createDriver, type Driver } from './driver';

type WalkOptions = PhoneOptions & { name: string };

/**
 * Opens the app on a new phone and server, and walks through it. Answers whether the walk reached
 * its end with no error in the page, and prints what went wrong if it did not.
 */
export async function withApp(
  browser: Browser,
  options: WalkOptions,
  walk: (app: Driver) => Promise<void>,
): Promise<boolean> {
  const title = `${options.name}-${options.language}`;
  const phone = await createBrowserPhone(browser, options);
  const app = createDriver(phone, options.language);

  try {
    await app.reload();
    await walk(app);
    return app.errors.length === 0;
  } catch (error) {
    const picture = join(root, 'screenshots/stuck', `${title}.png`);
    console.error(`${title} got stuck. See ${relative('.', picture)}\n`, error);
    await app.page.screenshot({ path: picture, scale: 'css' });
    return false;
  } finally {
    for (const error of new Set(app.errors)) console.error(`${title}, in the page: ${error}`);
    await phone.close();
  }
}
