import { type } from 'arktype';

import { dayShape } from '../values/day';
import { doseUnits, measures } from './doseUnit';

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
  organic: "'allowed' | 'not-allowed' | 'unknown' = 'unknown'",
  label: labelShape.default(() => ({})),
});
export type AuthorisedUse = typeof authorisedUseShape.infer;

export const productShape = type({
  regNo: 'string > 0',
  name: 'string > 0',
  holder: "string = ''",
  status: "'authorised' | 'withdrawn'",
  expiry: dayShape.or('null').default(null),
  withdrawnOn: dayShape.or('null').default(null),
  /** Gone from the register, and kept from an earlier release so that it shows as withdrawn. */
  'vanished?': 'boolean',
  otherNames: 'string[] = []',
  substances: 'string[] = []',
  formulation: "string = ''",
  /** What a dose in % comes out in. Null where the formulation does not say. */
  measure: type.enumerated(...measures, null).default(null),
  /** The ministry's PDF, the only place with re-entry times and buffer strips. */
  sheetUrl: 'string | null = null',
  /** The register's words for every use. A treatment copies its use, so they are kept out of it. */
  conditions: "string = ''",
  uses: authorisedUseShape.array(),
});
export type Product = typeof productShape.infer;

export const releaseShape = type({
  /** The release's date. */
  version: dayShape,
  source: "string = ''",
  /** Invented products, which the app marks as such. */
  sample: 'boolean = false',
  products: productShape.array(),
});
export type Release = typeof releaseShape.infer;
