import type { AuthorisedUse } from '../catalogue/release';
import type { NamedProduct } from '../records/sameProduct';
import type { Day } from '../values/day';
import type { Decimal } from '../values/decimal';
import type { CountedPer } from './applications';
import type { KnownStage } from './knownStage';

export type DoseRange = Pick<AuthorisedUse, 'doseMin' | 'doseMax' | 'unit'>;
export type StageWindow = Pick<AuthorisedUse, 'stageMin' | 'stageMax'>;
export type VolumeRange = Pick<AuthorisedUse, 'volumeMinLHa' | 'volumeMaxLHa'>;
export type NamedPlot = { id: string; name: string };

/** Stops a treatment from being saved. */
export type Block =
  | { code: 'campaign-closed'; year: number }
  | { code: 'different-crops'; crops: string[] }
  | { code: 'area-too-large'; areaHa: Decimal; plotsHa: Decimal }
  | { code: 'product-withdrawn'; product: NamedProduct }
  | { code: 'use-withdrawn'; product: NamedProduct }
  | { code: 'product-expired'; product: NamedProduct; expiry: Day }
  | {
      code: 'dose-out-of-range';
      product: NamedProduct;
      doseValue: Decimal;
      range: DoseRange;
      isTooHigh: boolean;
    }
  | { code: 'product-repeated'; product: NamedProduct }
  | { code: 'doses-add-up'; product: NamedProduct; doseValue: Decimal; range: DoseRange }
  | { code: 'full-dose-repeated'; product: NamedProduct; day: Day }
  | { code: 'not-for-this-crop'; product: NamedProduct; plots: NamedPlot[] }
  | { code: 'not-for-organic'; product: NamedProduct; plots: NamedPlot[] }
  | {
      code: 'too-many-applications';
      product: NamedProduct;
      plots: NamedPlot[];
      maxApps: number;
      per: CountedPer;
    };

/** Must be confirmed before a treatment is saved. */
export type Warning =
  | { code: 'makes-harvest-early'; product: NamedProduct; day: Day; safeFrom: Day }
  | { code: 'makes-grazing-early'; product: NamedProduct; day: Day; safeFrom: Day }
  | { code: 'animals-on-plot'; plots: NamedPlot[] }
  | { code: 'applications-too-close'; product: NamedProduct; day: Day; minIntervalDays: number }
  | {
      code: 'over-cap-per-hectare';
      product: NamedProduct;
      cap: Decimal;
      perHa: Decimal;
      unit: string;
    }
  | { code: 'too-many-in-campaign'; product: NamedProduct; plots: NamedPlot[]; maxApps: number }
  | { code: 'split-dose-repeated'; product: NamedProduct }
  | { code: 'strong-wind'; windSpeed: Decimal }
  | { code: 'same-treatment' }
  | (Quoted & LabelWarning);

/** The label's own words, which may be none. */
type Quoted = { product: NamedProduct; quote: string };

/** Limits that are read from free text, and so never block. */
type LabelWarning =
  | { code: 'harvest-after-unknown-interval'; day: Day }
  | { code: 'outside-stage-window'; stage: KnownStage; window: StageWindow }
  | { code: 'in-flower'; stage: KnownStage }
  | { code: 'crop-standing'; plots: NamedPlot[] }
  | { code: 'spray-volume'; litresPerHa: Decimal; range: VolumeRange }
  | { code: 'too-soon-again'; day: Day; everyYears: number }
  | { code: 'over-season-total'; cap: Decimal; perHa: Decimal; unit: string; per: CountedPer }
  | { code: 'over-yearly-copper'; cap: Decimal; perHa: Decimal; unit: string }
  | { code: 'too-many-with-substance'; substances: string[]; maxApps: number; per: CountedPer }
  | { code: 'sulphur-near-oil'; other: NamedProduct; day: Day; gapDays: number };

export type TreatmentFinding = Block | Warning;

// A finding holds no more than it reports, so that two can be compared.

export function namedProduct({ regNo, productName }: NamedProduct): NamedProduct {
  return { regNo, productName };
}

export function quoting(product: NamedProduct, quote = ''): Quoted {
  return { product: namedProduct(product), quote };
}

export function namedPlots(plots: NamedPlot[]): NamedPlot[] {
  return plots.map(({ id, name }) => ({ id, name }));
}
