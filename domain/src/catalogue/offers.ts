import { lineageOf } from '../crops/crops';
import type { Day } from '../values/day';
import type { AuthorisedUse, Product, Setting } from './release';

/** What decides which uses are open to a plot, or to several plots of one crop treated together. */
export type Growing = { crop: string; setting: Setting | 'mixed'; organic: boolean };

/** The part of a use that says where it holds. */
export type Scope = Pick<AuthorisedUse, 'crop' | 'exceptCrops' | 'setting' | 'organic'>;

export type Availability = 'authorised' | 'withdrawn' | 'expired';

export function appliesTo(scope: Scope, growing: Growing): boolean {
  const lineage = lineageOf(growing.crop);
  const isExcepted = scope.exceptCrops.some((crop) => lineage.includes(crop));
  const suitsCrop = lineage.includes(scope.crop) && !isExcepted;
  const suitsSetting = scope.setting === null || scope.setting === growing.setting;
  const suitsFarming = !growing.organic || scope.organic === 'allowed';

  return suitsCrop && suitsSetting && suitsFarming;
}

/** A product can still be used on the day that it expires, but not on the day that it is withdrawn. */
export function availabilityOn(
  {
    status,
    expiry,
    withdrawnOn,
  }: Pick<Product, 'status' | 'expiry'> & { withdrawnOn?: Day | null },
  day: Day,
): Availability {
  if (status === 'withdrawn' && (withdrawnOn ?? day) <= day) return 'withdrawn';
  return expiry !== null && expiry < day ? 'expired' : 'authorised';
}
