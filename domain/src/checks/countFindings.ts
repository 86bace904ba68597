import { jobKeyOf } from '../records/job';
import type { FieldRecord } from '../records/record';
import { type Finding, keyOfGap } from './findings';

export type FindingCounts = { breachCount: number; gapCount: number };

/** Gives the same key to the treatments of a pass, since what they lack is filled in on one form. */
export function formKeysOf(records: FieldRecord[]): (rowId: string) => string {
  const treatments = records.filter(({ type }) => type === 'treatment');
  const keys = new Map(treatments.map((treatment) => [treatment.id, jobKeyOf(treatment)]));
  return (rowId) => keys.get(rowId) ?? rowId;
}

/** A detail that a pass lacks counts once. A breach is of one crop's label, and counts for each. */
export function countFindings(findings: Finding[], records: FieldRecord[]): FindingCounts {
  const formKeyOf = formKeysOf(records);
  const gaps = findings.filter((found) => found.kind === 'gap');
  const details = gaps.map((gap) => keyOfGap({ ...gap, rowId: formKeyOf(gap.rowId) }));
  return { breachCount: findings.length - gaps.length, gapCount: new Set(details).size };
}
