import { type } from 'arktype';

import { photoSubjectShape } from '../photos/photo';
import { type Day, dayShape } from '../values/day';
import { idShape } from '../values/id';
import type { Saved } from '../values/saved';
import { shortTextShape } from '../values/text';

/** The first seven are those that the law asks to keep with the notebook. */
export const paperKinds = [
  'invoice',
  'contract',
  'inspection',
  'container-receipt',
  'analysis',
  'advice',
  'sale',
  'card',
  'label',
  'other',
] as const;
export type PaperKind = (typeof paperKinds)[number];

const paperSubjectTables = ['purchases', 'people', 'machines', 'records', 'farms'] as const;

export const mostFilesPerPaper = 20;

/** Its pictures and PDFs are `photos` rows. */
export const paperShape = photoSubjectShape.merge({
  kind: type.enumerated(...paperKinds),
  date: dayShape,
  /** The last day of a card, a certificate or a contract. */
  validUntil: dayShape.or('null').default(null),
  title: shortTextShape,
  subject: { table: type.enumerated(...paperSubjectTables), id: idShape },
});
export type PaperBody = typeof paperShape.infer;
export type Paper = Saved<PaperBody>;
export type PaperSubject = PaperBody['subject'];

export function canLapse(kind: PaperKind): boolean {
  return ['card', 'inspection', 'contract', 'other'].includes(kind);
}

/** A purchase's or a record's paper follows its date. `dayOf` answers for a live one. */
export function dayOfPaper(
  { date, subject }: PaperBody,
  dayOf: (table: 'purchases' | 'records', id: string) => Day | undefined,
): Day {
  const { table, id } = subject;
  return ((table === 'purchases' || table === 'records') && dayOf(table, id)) || date;
}
