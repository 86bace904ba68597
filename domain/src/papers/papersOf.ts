import type { Farm } from '../farms/farm';
import type { Machine } from '../farms/machine';
import type { Person } from '../farms/person';
import type { Photo } from '../photos/photo';
import type { FieldRecord } from '../records/record';
import type { Purchase } from '../stock/purchase';
import type { Day } from '../values/day';
import { isWithin, type Period } from '../values/period';
import { type Paper, paperKinds } from './paper';

export type SubjectRow =
  | { table: 'purchases'; body: Purchase }
  | { table: 'people'; body: Person }
  | { table: 'machines'; body: Machine }
  | { table: 'records'; body: FieldRecord }
  | { table: 'farms'; body: Farm };

export type FiledPaper = Paper & {
  /** Null once that row is deleted. The paper outlives it. */
  attachedTo: SubjectRow | null;
  /** By `dayOfPaper`. */
  day: Day;
  /** Its pictures and PDFs, in order. */
  files: Photo[];
};

/** The papers that a campaign or any other period shows: by kind, and oldest first. */
export function papersOf(period: Period, papers: FiledPaper[]): FiledPaper[] {
  return papers
    .filter((paper) => isWithin(period, paper.day) || isInForce(paper, period))
    .sort(byKindAndDay);
}

export function byKindAndDay(one: FiledPaper, other: FiledPaper): number {
  return (
    paperKinds.indexOf(one.kind) - paperKinds.indexOf(other.kind) ||
    one.day.localeCompare(other.day)
  );
}

function isInForce({ kind, day, validUntil, attachedTo }: FiledPaper, period: Period): boolean {
  // A deleted person or machine did no work, so no other campaign needs their papers.
  if (attachedTo === null) return false;
  // As in the notebook check, a card has only a last day, whenever it was photographed.
  if (kind === 'card') return validUntil === null || period.start <= validUntil;
  return validUntil !== null && day <= period.end && period.start <= validUntil;
}
