import type { Position } from '@notebook/domain/outlines/geometry';
import type { Language } from '@notebook/domain/values/language';
import { join } from 'node:path';
import type { FileChooser, Page } from 'playwright-core';

import { type Words, wordsIn } from '../../app/src/i18n/useWords';
import type { DevServer } from '../server/startDevServer';
import type { BrowserPhone } from './browserPhone';
import { findControl, findField, findText, type Name } from './findOnTop';
import { pixelOnMap } from './pixelOnMap';
import { type PageWatch, watchPage } from './watchPage';

/** Paths, or `{ name, mimeType, buffer }`. */
type Files = Parameters<FileChooser['setFiles']>[0];

/** Each waits for its target, scrolls to it, acts, and waits for the screen to rest. */
type Gestures = {
  /** By a control's label or text. */
  tap(name: Name): Promise<void>;
  fill(label: Name, text: string): Promise<void>;
  see(text: Name): Promise<void>;
  /** At a longitude and latitude that is in sight. */
  tapMap(position: Position): Promise<void>;
  /** Down, or up when negative. */
  scroll(pixels: number): Promise<void>;
  /** The arrow in the header. */
  back(): Promise<void>;
  /** Opens a date or time field, and picks such as `2027-06-01` or `08:30`. */
  pickDate(label: Name, value: string): Promise<void>;
  /** Taps a control that opens the camera, the gallery or the file picker, and hands files in. */
  pickFiles(name: Name, files: Files): Promise<void>;
};

type PhoneControls = {
  setOffline(isOffline: boolean): Promise<void>;
  /** Where the phone says that it is from now on. */
  standAt(position: Position, accuracyM?: number): Promise<void>;
  /** Kills the app and opens it again. */
  reload(): Promise<void>;
  /** Opens the app with nothing stored, as on another person's phone. The server stays. */
  reinstall(): Promise<void>;
};

export type Driver = Words &
  PageWatch &
  Gestures &
  PhoneControls & { page: Page; server: DevServer };

/** A picture to hand to `pickFiles`. */
export const leafPicture = join(__dirname, 'leaf.svg');

export function createDriver(phone: BrowserPhone, language: Language): Driver {
  const { page, server } = phone;
  const watch = watchPage(page);

  return {
    page,
    server,
    ...wordsIn[language],
    ...watch,
    ...createGestures(page, watch),
    ...createPhoneControls(phone, watch),
  };
}

function createGestures(page: Page, { settle }: PageWatch): Gestures {
  async function tap(name: Name): Promise<void> {
    const control = await findControl(page, name);
    await control.click();
    await settle();
  }

  return {
    tap,
    async fill(label, text) {
      const field = await findField(page, label);
      await field.fill(text);
      await settle();
    },
    async see(text) {
      await findText(page, text);
      await settle();
    },
    async tapMap(position) {
      const { x, y } = await pixelOnMap(page, position);
      await page.mouse.click(x, y);
      await settle();
    },
    async scroll(pixels) {
      await page.locator('#root').hover();
      await page.mouse.wheel(0, pixels);
      await settle();
    },
    // React Navigation names its arrow in English, whatever the app's language.
    back: () => tap(/^Go back$|, back$/),
    async pickDate(label, value) {
      await tap(label);
      await page.locator('dialog input').fill(value);
      await page.locator('dialog [type=submit]').click();
      await settle();
    },
    async pickFiles(name, files) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(name)]);
      await chooser.setFiles(files);
      await settle();
    },
  };
}

function createPhoneControls(phone: BrowserPhone, { settle }: PageWatch): PhoneControls {
  async function reload(): Promise<void> {
    await phone.openApp();
    await settle();
  }

  return {
    reload,
    async setOffline(isOffline) {
      await phone.page.context().setOffline(isOffline);
      await settle();
    },
    async standAt([longitude, latitude], accuracy = 5) {
      await phone.page.context().grantPermissions(['geolocation']);
      await phone.page.context().setGeolocation({ longitude, latitude, accuracy });
    },
    async reinstall() {
      await phone.eraseApp();
      await reload();
    },
  };
}
