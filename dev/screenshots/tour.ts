import type { Driver } from '../browser/driver';
import type { Name } from '../browser/findOnTop';

export type TourDriver = Driver & { shot(name: string): Promise<void> };

/** What each file in `tours/` exports as `tour`. It starts signed out, with a new demo server. */
export type Tour = (app: TourDriver) => Promise<void>;

/** Opens a screen, photographs it, and goes back. */
export async function visit(app: TourDriver, control: Name, shotName: string): Promise<void> {
  await app.tap(control);
  await app.shot(shotName);
  await app.back();
}

/** Scrolls a text to the top, and photographs the screen. */
export async function shotFrom(app: TourDriver, text: Name, shotName: string): Promise<void> {
  await app.page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView());
  await app.shot(shotName);
}
