import type { IntervalFinding } from '../records/checkIntervals';
import type { TreatmentFinding } from '../treatments/findings';
import type { Decimal } from '../values/decimal';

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
  | { kind: 'limit'; finding: LimitBreach }
);

type DetailsBySubject = {
  farm: 'holderName' | 'taxId' | 'address' | 'technician' | 'organicPlot';
  plot:
    | 'sigpacRef'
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
    | 'safetyInterval'
    | 'catalogueUse'
    | 'substance'
    | 'copperContent'
    | 'weather'
    | 'signature';
  fertiliser: 'kind' | 'materialClass' | 'nutrientForms' | 'supplier' | 'operatorId';
  harvest: 'buyer' | 'lot';
};

export type GapSubject = keyof DetailsBySubject;

/** Something that an inspector or auditor would ask for, and that a row lacks. */
export type Gap = {
  kind: 'gap';
  subject: GapSubject;
  detail: DetailsBySubject[GapSubject];
  rowId: string;
};

export type Finding = Breach | Gap;

/** A gap for each row and each test that says its detail is missing. */
export function findGaps<Subject extends GapSubject, Row extends { id: string }>(
  subject: Subject,
  rows: Row[],
  tests: { [Detail in DetailsBySubject[Subject]]?: (row: Row) => boolean },
): Gap[] {
  const details = Object.keys(tests) as DetailsBySubject[Subject][];
  return details.flatMap((detail) =>
    rows
      .filter((row) => tests[detail]?.(row))
      .map(({ id }): Gap => ({ kind: 'gap', subject, detail, rowId: id })),
  );
}

export function limitBreach(
  table: Breach['table'],
  row: { id: string },
  finding: LimitBreach,
): Breach {
  return { kind: 'limit', table, rowId: row.id, finding };
}
