import { yearsBetweenInspections } from '../farms/machine';
import { addYears, type Day, latestDay } from '../values/day';
import type { PaperBody, PaperKind } from './paper';
import type { SubjectRow } from './papersOf';

type Proposal = Pick<PaperBody, 'kind' | 'date' | 'validUntil'>;

/** What a paper most likely is, by what it is attached to. */
export function proposePaper(subject: SubjectRow | null, today: Day): Proposal {
  switch (subject?.table) {
    case 'purchases':
      return { kind: 'invoice', date: subject.body.date, validUntil: null };
    case 'people': {
      const expiries = subject.body.cards.map(({ expiry }) => expiry);
      return { kind: 'card', date: today, validUntil: latestDay(expiries) };
    }
    case 'machines': {
      const date = latestDay(subject.body.inspections) ?? today;
      return { kind: 'inspection', date, validUntil: usualLastDay('inspection', date) };
    }
    case 'records': {
      const { type, date } = subject.body;
      return { kind: type === 'analysis' ? 'analysis' : 'label', date, validUntil: null };
    }
    default:
      return { kind: 'other', date: today, validUntil: null };
  }
}

/** Only an inspection's follows from its date. */
export function usualLastDay(kind: PaperKind | null, date: Day): Day | null {
  return kind === 'inspection' ? addYears(date, yearsBetweenInspections) : null;
}
