import { type } from 'arktype';

import { photoSubjectShape } from '../photos/photo';
import { dayShape } from '../values/day';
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
  'other',
] as const;
export type PaperKind = (typeof paperKinds)[number];

export const paperSubjectTables = ['purchases', 'people', 'machines', 'records', 'farms'] as const;

export const paperShape = photoSubjectShape.merge({
  kind: type.enumerated(...paperKinds),
  date: dayShape,
  title: shortTextShape,
  subject: { table: type.enumerated(...paperSubjectTables), id: idShape },
});
export type PaperBody = typeof paperShape.infer;
export type Paper = Saved<PaperBody>;
export type PaperSubject = PaperBody['subject'];
