import type { NitrogenFinding } from '../plans/checkNitrogen';
import type { IntervalFinding } from '../records/checkIntervals';
import type { ProductLine } from '../records/productLine';
import type { TreatmentFinding } from '../treatments/findings';
import type { Day } from '../values/day';
import type { Decimal } from '../values/decimal';
import { groupBy } from '../values/groupBy';
import type { Period } from '../values/period';

export type LimitBreach =
  | {
      code:
        | 'applied-outside-label'
        | 'card-not-valid'
        | 'inspection-overdue'
        | 'no-yearly-check'
        | 'mineral-nitrogen';
    }
  | { code: 'substance-not-organic'; substances: string[] }
  | { code: 'too-much-copper' | 'too-much-manure' | 'too-much-organic-manure'; kgPerHa: Decimal };

/** A rule that was broken, and the row that it is reported on. */
export type Breach = { table: 'records' | 'plots' | 'farms'; rowId: string } & (
  | { kind: 'label'; finding: TreatmentFinding }
  | { kind: 'interval'; finding: IntervalFinding }
  | { kind: 'nitrogen'; finding: NitrogenFinding }
  | { kind: 'limit'; finding: LimitBreach }
);

type DetailsBySubject = {
  farm: 'holderName' | 'taxId' | 'address' | 'town' | 'province' | 'technician' | 'organicPlot';
  plot:
    | 'sigpacRef'
    | 'enclosure'
    | 'landUse'
    | 'variety'
    | 'irrigationSystem'
    | 'fertiliserPlan'
    | 'irrigation'
    | 'soilAnalysis'
    | 'residueAnalysis';
  person: 'taxId' | 'ropoNumber' | 'card';
  machine: 'registerNumber' | 'inspection';
  treatment:
    | 'applicatorId'
    | 'machineId'
    | 'efficacy'
    | 'justification'
    | 'regNo'
    | 'papers'
    | 'substance'
    | 'copperContent'
    | 'weather'
    | 'signature';
  fertiliser: 'kind' | 'materialClass' | 'nutrientForms' | 'supplier' | 'operatorId';
  harvest: 'buyer' | 'lot';
};

/** No inspector asks for these, but the SIEX file leaves out a record that lacks one. */
type SiexDetail =
  | 'reaCode'
  | 'regaCode'
  | 'irrigated'
  | 'listedCrop'
  | 'shortRegNo'
  | 'pestCode'
  | 'authorisationCode'
  | 'countedUnit'
  | 'drainedOn'
  | 'seedLot'
  | 'seedAmount'
  | 'seedSource'
  | 'targetCode'
  | 'density'
  | 'fertigation'
  | 'system'
  | 'endDate'
  | 'previousCrop'
  | 'fewerCrops'
  | 'amount'
  | 'smallerAmount';

/** A `record` is one of any type that is no subject of its own. */
export type GapSubject = keyof DetailsBySubject | 'record';

/** Where in its row a detail is missing. */
type GapPlace = {
  /** Of a plot: the days whose facts lack it, or on which a new record would fill it. */
  days?: Period;
  /** Of a plot: when the crop that lacks it is sown, where that is after those days. */
  sownOn?: Day;
  /** Of a mix: the places of the products that lack it. */
  lines?: number[];
};

export type Missing = boolean | GapPlace;

/** Something that an inspector, an auditor or SIEX would ask for, and that a row lacks. */
export type Gap = GapPlace & {
  kind: 'gap';
  subject: GapSubject;
  detail: DetailsBySubject[keyof DetailsBySubject] | SiexDetail;
  rowId: string;
};

export type Finding = Breach | Gap;

/** A gap for each row and each test that says its detail is missing. */
export function findGaps<Subject extends keyof DetailsBySubject, Row extends { id: string }>(
  subject: Subject,
  rows: Row[],
  tests: { [Detail in DetailsBySubject[Subject] | SiexDetail]?: (row: Row) => Missing },
): Gap[] {
  const details = Object.keys(tests) as DetailsBySubject[Subject][];
  return details.flatMap((detail) =>
    rows.flatMap((row): Gap[] => {
      const missing = tests[detail]?.(row);
      if (!missing) return [];
      return [{ kind: 'gap', subject, detail, rowId: row.id, ...(missing !== true && missing) }];
    }),
  );
}

/** A test of a mix, which answers with the products that lack the detail. */
export function onLines(
  lacks: (line: ProductLine) => boolean,
): (mix: { lines: ProductLine[] }) => false | GapPlace {
  return (mix) => {
    const lines = mix.lines.flatMap((line, place) => (lacks(line) ? place : []));
    return lines.length > 0 && { lines };
  };
}

export function keyOfGap({ rowId, detail }: Gap): string {
  return `${rowId} ${detail}`;
}

/** A detail that is asked of one row for several reasons is listed once, as it was first found. */
export function distinctGaps(gaps: Gap[]): Gap[] {
  return [...groupBy(gaps, keyOfGap).values()].flatMap((same) => same.slice(0, 1));
}

export function limitBreach(
  table: Breach['table'],
  row: { id: string },
  finding: LimitBreach,
): Breach {
  return { kind: 'limit', table, rowId: row.id, finding };
}
