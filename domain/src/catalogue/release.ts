import { type } from 'arktype';

import { dayShape } from '../values/day';
import { doseUnits, measures } from './doseUnit';
import { basicSubstanceShape, fertiliserBrandShape, municipalityShape } from './fegaLists';

export const settings = ['open-air', 'greenhouse'] as const;
export type Setting = (typeof settings)[number];

/** Days, "not applicable", or null for unknown. Unknown is never zero. */
export const safetyDaysShape = type("(0 <= number.integer <= 1000) | 'not-applicable' | null");
export type SafetyDays = typeof safetyDaysShape.infer;

/** SIEX has four pest lists whose codes overlap, so a code means nothing without its list. */
export const pestCodeShape = type({
  list: "'pests' | 'diseases' | 'weeds' | 'regulators'",
  code: 'number.integer',
});
export type PestCode = typeof pestCodeShape.infer;

/** The register's own words, which the assistant shows beside what was read from them. */
const labelShape = type({
  crop: "string = ''",
  dose: "string = ''",
  safetyInterval: "string = ''",
  applications: "string = ''",
  interval: "string = ''",
  sprayVolume: "string = ''",
  stage: "string = ''",
  method: "string = ''",
  conditions: "string = ''",
});
export type Label = typeof labelShape.infer;

/** What a limit is counted in. Null where the label says "campaña", or nothing. */
const seasonShape = type("'cycle' | 'year' | null");
export type Season = typeof seasonShape.infer;

/** Applications of every product that holds one of these substances count together. */
const sharedCountShape = type({
  /** Spelt as in the product's `substances`. */
  substances: 'string[]',
  maxApps: 'number.integer > 0',
  per: seasonShape,
});
export type SharedCount = typeof sharedCountShape.infer;

/**
 * The sentence that states each limit. A stage or a volume has none where it was read from its own
 * column, which `label` holds.
 */
const quotesShape = type({
  'stage?': 'string',
  'volume?': 'string',
  'everyYears?': 'string',
  'maxPerSeasonHa?': 'string',
  'maxCopperPerYear?': 'string',
  'sharedCount?': 'string',
  'notInFlower?': 'string',
  'sulphurOilGapDays?': 'string',
  'beforeCrop?': 'string',
  'lowestDose?': 'string',
});
export type Quotes = typeof quotesShape.infer;

export const authorisedUseShape = type({
  /** A crop or group of the crop table, or the register's name for what no plot has, such as seed. */
  crop: 'string > 0',
  exceptCrops: 'string[] = []',
  pest: 'string',
  pestCode: pestCodeShape.or('null').default(null),
  /** Null for both. */
  setting: type.enumerated(...settings, null).default(null),
  doseMin: 'number > 0 | null = null',
  doseMax: 'number > 0 | null = null',
  unit: type.enumerated(...doseUnits, null).default(null),
  /** Litres or kilos of product in one application, where a concentration has such a cap. */
  maxPerHa: 'number > 0 | null = null',
  safetyDays: safetyDaysShape.default(null),
  grazingDays: 'number.integer >= 0 | null = null',
  maxApps: 'number.integer > 0 | null = null',
  minIntervalDays: 'number.integer >= 0 | null = null',
  /** One full dose or several smaller ones, so the top dose and the top count don't go together. */
  splitDose: 'boolean = false',
  /** Of a split dose: the label leaves no doubt that the top dose cannot be given twice. */
  fullDoseOnce: 'boolean = false',
  /** The label's own dose below `doseMin`, in `unit`: for a split, a later pass or a mix. */
  lowestDose: 'number > 0 | null = null',
  /** BBCH codes, both allowed. A window over winter has `stageMin` above `stageMax`. */
  stageMin: '(0 <= number.integer <= 99) | null = null',
  stageMax: '(0 <= number.integer <= 99) | null = null',
  volumeMinLHa: 'number > 0 | null = null',
  volumeMaxLHa: 'number > 0 | null = null',
  /** Only where the label says "ciclo" or "año" of its count. "Campaña" is neither. */
  maxAppsPerCycle: 'number.integer > 0 | null = null',
  maxAppsPerYear: 'number.integer > 0 | null = null',
  /** The product may be used in only one of this many years. */
  everyYears: 'number.integer > 1 | null = null',
  /** Litres or kilos of product, over all the applications of a `seasonOfCap`. */
  maxPerSeasonHa: 'number > 0 | null = null',
  seasonOfCap: seasonShape.default(null),
  /** Kilos of the metal on a hectare, from all products. */
  maxCopperPerYear: 'number > 0 | null = null',
  sharedCount: sharedCountShape.or('null').default(null),
  notInFlower: 'boolean = false',
  /** The least days between a sulphur and an oil, in either order. */
  sulphurOilGapDays: 'number.integer > 0 | null = null',
  /** Only before sowing or emergence, or after harvest. */
  beforeCrop: 'boolean = false',
  quotes: quotesShape.default(() => ({})),
  organic: "'allowed' | 'not-allowed' | 'unknown' = 'unknown'",
  label: labelShape.default(() => ({})),
});
export type AuthorisedUse = typeof authorisedUseShape.infer;

export const productKinds = ['herbicide', 'fungicide', 'insecticide', 'other'] as const;
export type ProductKind = (typeof productKinds)[number];

export const productShape = type({
  regNo: 'string > 0',
  name: 'string > 0',
  holder: "string = ''",
  status: "'authorised' | 'withdrawn'",
  expiry: dayShape.or('null').default(null),
  withdrawnOn: dayShape.or('null').default(null),
  /** A withdrawn product's last day of sale. */
  saleUntil: dayShape.or('null').default(null),
  /** Gone from the register, and kept from an earlier release so that it shows as withdrawn. */
  'vanished?': 'boolean',
  otherNames: 'string[] = []',
  substances: 'string[] = []',
  /** Empty where the release does not say. */
  kinds: type
    .enumerated(...productKinds)
    .array()
    .default(() => []),
  formulation: "string = ''",
  /** What a dose in % comes out in. Null where the formulation does not say. */
  measure: type.enumerated(...measures, null).default(null),
  /** The ministry's PDF, the only place with re-entry times and buffer strips. */
  sheetUrl: 'string | null = null',
  /** The register's words for every use. A treatment copies its use, so they are kept out of it. */
  conditions: "string = ''",
  uses: authorisedUseShape.array(),
  /** Which version of our reader drew the limits from the words. Two may read the same words apart. */
  readerVersion: 'number.integer = 1',
});
export type Product = typeof productShape.infer;

/** `place` is its number in the ministry's tree of pests, where `6.1.3` is within the group `6.1`. */
const placedPestShape = type({
  pest: 'string',
  pestCode: pestCodeShape.or('null'),
  place: 'string',
});
export type PlacedPest = typeof placedPestShape.infer;

export const releaseShape = type({
  /** The release's date. */
  version: dayShape,
  source: "string = ''",
  /** Invented products, which the app marks as such. */
  sample: 'boolean = false',
  pestTree: placedPestShape.array().default(() => []),
  fertiliserBrands: fertiliserBrandShape.array().default(() => []),
  basicSubstances: basicSubstanceShape.array().default(() => []),
  municipalities: municipalityShape.array().default(() => []),
  products: productShape.array(),
});
export type Release = typeof releaseShape.infer;
