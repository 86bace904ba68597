import type { PaperBody } from '@notebook/domain/papers/paper';
import type { FiledPaper, SubjectRow } from '@notebook/domain/papers/papersOf';

import type { Words } from '../i18n/useWords';
import type { Fact } from '../ui/Facts';
import { fact, joinParts } from './recordWords';
import { summaryOfRecord } from './summaryOfRecord';

/** Its own title, or else the name of what it is attached to, of its PDF, or of its kind. */
export function namePaper({ title, kind, attachedTo, files }: FiledPaper, words: Words): string {
  const subject = attachedTo && attachedTo.table !== 'farms' && nameSubject(attachedTo, words);
  const pdfName = files.find((file) => file.pdfName !== undefined)?.pdfName;
  return title || subject || pdfName || words.t(`papers.kinds.${kind}`);
}

export function nameSubject(subject: SubjectRow, words: Words): string {
  if (subject.table === 'records') {
    const { body } = subject;
    return joinParts(
      summaryOfRecord(body, words),
      body.type === 'analysis' ? body.reportNumber : '',
    );
  }
  if (subject.table !== 'purchases') return subject.body.name;

  const { supplier, invoice, lines } = subject.body;
  return joinParts(supplier || lines.map(({ item }) => item.name).join(', '), invoice);
}

/** "12 mar 2027 · 2 fotos · 1 PDF" */
export function describePaper({ day, validUntil, files }: FiledPaper, words: Words): string {
  const { t, format } = words;
  const pdfs = files.filter(({ pdfName }) => pdfName !== undefined).length;
  const pictures = files.length - pdfs;
  return joinParts(
    validUntil ? t('papers.until', { day: format.day(validUntil) }) : format.day(day),
    pictures > 0 ? t('papers.pictureCount', { count: pictures }) : '',
    pdfs > 0 ? t('papers.pdfCount', { count: pdfs }) : '',
  );
}

export function paperFacts(
  { kind, title, date, validUntil, subject }: PaperBody,
  words: Words,
  subjects: SubjectRow[],
): Fact[] {
  const { t, format } = words;
  const row = subjects.find(({ body }) => body.id === subject.id);
  const day = row && 'date' in row.body ? format.day(row.body.date) : '';
  return [
    fact(t('papers.kind'), t(`papers.kinds.${kind}`)),
    fact(t('papers.attachedTo'), row ? joinParts(nameSubject(row, words), day) : ''),
    fact(t('papers.name'), title),
    fact(t('common.date'), format.day(date)),
    fact(t('papers.validUntil'), validUntil && format.day(validUntil)),
  ];
}
