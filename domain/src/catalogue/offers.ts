import { lineageOf } from '../crops/crops';
import type { Day } from '../values/day';
import { type AuthorisedUse, type Product, type Setting, settings } from './release';

/** What decides which uses are open to a plot, or to several plots of one crop treated together. */
export type Growing = { crop: string; setting: Setting | 'mixed'; organic: boolean };

/** The part of a use that says where it holds. */
export type Scope = Pick<AuthorisedUse, 'crop' | 'exceptCrops' | 'setting' | 'organic'>;

export type Availability = 'authorised' | 'withdrawn' | 'expired';

/** Why none of a product's uses is open to a plot. */
export type Absence = 'other-crop' | 'not-organic' | 'not-together' | `only-${Setting}`;

export function appliesTo(scope: Scope, growing: Growing): boolean {
  const suitsSetting = scope.setting === null || scope.setting === growing.setting;
  return suitsCrop(scope, growing) && suitsSetting && suitsFarming(scope, growing);
}

/** For the scopes of a product, none of which applies. */
export function absenceOf(scopes: Scope[], growing: Growing): Absence {
  const forCrop = scopes.filter((scope) => suitsCrop(scope, growing));
  if (forCrop.length === 0) return 'other-crop';

  const allowed = forCrop.filter((scope) => suitsFarming(scope, growing));
  if (allowed.length === 0) return 'not-organic';

  const only = settings.find((one) => allowed.every(({ setting }) => setting === one));
  return only ? `only-${only}` : 'not-together';
}

function suitsCrop(scope: Scope, { crop }: Growing): boolean {
  const lineage = lineageOf(crop);
  return lineage.includes(scope.crop) && !scope.exceptCrops.some((id) => lineage.includes(id));
}

function suitsFarming(scope: Scope, { organic }: Growing): boolean {
  return !organic || scope.organic === 'allowed';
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
