import { lineageOf } from '../crops/crops';
import type { Cover, Planting } from '../farms/plot';
import type { Day } from '../values/day';
import type { AuthorisedUse, Product, Setting } from './release';

/** What decides which uses are open to a plot, or to several plots of one crop treated together. */
export type Growing = { crop: string; setting: Setting | 'mixed'; organic: boolean };

/** The part of a use that says where it holds. */
export type Scope = Pick<AuthorisedUse, 'crop' | 'exceptCrops' | 'setting' | 'organic'>;

export type Availability = 'authorised' | 'withdrawn' | 'expired';

/** In law a greenhouse is closed and can be walked into, so nets and low covers are open air. */
function settingOf(cover: Cover): Setting {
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

export function appliesTo(scope: Scope, growing: Growing): boolean {
  const lineage = lineageOf(growing.crop);
  const isExcepted = scope.exceptCrops.some((crop) => lineage.includes(crop));
  const suitsCrop = lineage.includes(scope.crop) && !isExcepted;
  const suitsSetting = scope.setting === null || scope.setting === growing.setting;
  const suitsFarming = !growing.organic || scope.organic === 'allowed';

  return suitsCrop && suitsSetting && suitsFarming;
}

/** A product can still be used on the day that it expires. */
export function availabilityOn(
  product: Pick<Product, 'status' | 'expiry'>,
  day: Day,
): Availability {
  if (product.status === 'withdrawn') return 'withdrawn';
  return product.expiry !== null && product.expiry < day ? 'expired' : 'authorised';
}
