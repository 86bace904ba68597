import type { Growing } from '../catalogue/offers';
import type { Setting } from '../catalogue/release';
import type { Cover, Planting } from './plot';

/** In law a greenhouse is closed and can be walked into, so nets and low covers are open air. */
export function settingOf(cover: Cover): Setting {
  return cover === 'greenhouse' ? 'greenhouse' : 'open-air';
}

/** For plantings of one crop: a use applies to the result only if it applies to each of them. */
export function growingOf(plantings: Planting[]): Growing {
  const [first] = plantings;
  if (first === undefined) throw new Error('growingOf needs at least one planting');

  const setting = settingOf(first.cover);
  const isShared = plantings.every((planting) => settingOf(planting.cover) === setting);
  return {
    crop: first.crop,
    setting: isShared ? setting : 'mixed',
    organic: plantings.some((planting) => planting.organic),
  };
}
