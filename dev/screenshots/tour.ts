import type { Driver } from '../browser/driver';

export type TourDriver = Driver & { shot(name: string): Promise<void> };

/** What each file in `tours/` exports as `tour`. It starts signed out, with a new demo server. */
export type Tour = (app: TourDriver) => Promise<void>;
