import {
  canLapse,
  type PaperBody,
  type PaperKind,
  type PaperSubject,
} from '@notebook/domain/papers/paper';
import type { SubjectRow } from '@notebook/domain/papers/papersOf';
import { proposePaper, usualLastDay } from '@notebook/domain/papers/proposePaper';
import type { Day } from '@notebook/domain/values/day';

import { noPhotoEdits, type PhotoEdits } from '../../database/queries/photos';
import type { Routes } from '../../routes';

export type PaperValues = Omit<PaperBody, 'kind'> & { kind: PaperKind | null; photos: PhotoEdits };

/** What the folder offers to attach each kind to. */
export const subjectTablesByKind: Partial<
  Record<PaperKind, Exclude<PaperSubject['table'], 'farms'>>
> = {
  invoice: 'purchases',
  card: 'people',
  inspection: 'machines',
  analysis: 'records',
};

/** From the folder, it is the farm's until the user says what it is. */
export function startPaper(
  { farmId, date, labelOf = '' }: Routes['PaperForm'],
  subject: SubjectRow | null,
  today: Day,
): PaperValues {
  return {
    ...proposePaper(subject, date ?? today),
    ...(subject === null && { kind: null }),
    title: labelOf,
    subject: subject
      ? { table: subject.table, id: subject.body.id }
      : { table: 'farms', id: farmId },
    photos: noPhotoEdits,
  };
}

/** A kind that belongs to other rows than its subject takes it back to the farm. */
export function withKind(
  values: PaperValues,
  kind: PaperKind,
  farmId: string,
): Partial<PaperValues> {
  if (kind === values.kind) return {};
  const table = subjectTablesByKind[kind] ?? values.subject.table;
  const keptUntil = canLapse(kind) && values.kind !== 'inspection' ? values.validUntil : null;
  return {
    kind,
    subject: table === values.subject.table ? values.subject : { table: 'farms', id: farmId },
    validUntil: usualLastDay(kind, values.date) ?? keptUntil,
  };
}

/** A last day that the user chose stays. */
export function withDate(values: PaperValues, date: Day): Partial<PaperValues> {
  const isUsual = values.validUntil === usualLastDay(values.kind, values.date);
  return { date, validUntil: isUsual ? usualLastDay(values.kind, date) : values.validUntil };
}

export function withSubject(values: PaperValues, subject: SubjectRow): Partial<PaperValues> {
  const { date, validUntil } = proposePaper(subject, values.date);
  return {
    subject: { table: subject.table, id: subject.body.id },
    date,
    validUntil: validUntil ?? values.validUntil,
  };
}
