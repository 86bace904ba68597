import type { PestCode } from '@notebook/domain/catalogue/release';
import { formKeysOf } from '@notebook/domain/checks/countFindings';
import type { Gap } from '@notebook/domain/checks/findings';
import { targetsOf, withTargetCodes } from '@notebook/domain/records/lineTargets';
import { lacksPapers, type ProductLine, withPapers } from '@notebook/domain/records/productLine';
import type { FieldRecord } from '@notebook/domain/records/record';
import { isPestCode, type PestPlace } from '@notebook/domain/siex/pestControl';
import { groupBy } from '@notebook/domain/values/groupBy';

import type { LocalData } from '../../database/localData';
import { readRow } from '../../database/readRows';
import { updateRow } from '../../database/saveRow';
import { inTransaction } from '../../database/transaction';
import type { Database } from '../../services/databases';
import type { Section } from './sections';

/** The details that are often the same for many records. */
const sharedDetails = [
  'efficacy',
  'justification',
  'applicatorId',
  'operatorId',
  'machineId',
  'kind',
  'system',
  'materialClass',
  'papers',
  'pestCode',
] as const satisfies Gap['detail'][];

/** One thing that "Fill in all at once" asks. `about` is the product or pest that its answer is true of. */
export type Question = {
  key: string;
  detail: (typeof sharedDetails)[number];
  about: string;
  /** Where a pest was treated, which decides the codes that SIEX takes for it. */
  place: PestPlace;
  recordIds: string[];
};

export type Answer = string | number | true | PestCode;

/** By the key of their question. */
export type Answers = Partial<Record<string, Answer | null>>;

/** None, unless one answer would do for several of the section's forms. A pass has one. */
export function questionsOf({ entries }: Section): Question[] {
  const byRecord = entries.flatMap(({ records, findings }) =>
    records.map((record) => ({
      record,
      findings: findings.filter(({ rowId }) => rowId === record.id),
    })),
  );
  const questions = sharedDetails.flatMap((detail) => {
    const lacking = byRecord.flatMap(({ record, findings }) => {
      const gap = findings.find(
        (found): found is Gap => found.kind === 'gap' && found.detail === detail,
      );
      if (gap === undefined) return [];
      const place = detail === 'pestCode' ? placeOf(record) : 'field';
      return topicsOf(record, gap).map((about) => ({ about, place, id: gap.rowId }));
    });
    return [...groupBy(lacking, ({ place }) => place)].flatMap(([place, inPlace]) =>
      [...groupBy(inPlace, ({ about }) => about)].map(([about, records]) => ({
        key: `${place === 'field' ? '' : place} ${detail} ${about}`.trim(),
        detail,
        about,
        place,
        recordIds: [...new Set(records.map(({ id }) => id))],
      })),
    );
  });
  const formKeyOf = formKeysOf(byRecord.map(({ record }) => record));
  const isShared = ({ recordIds }: Question) => new Set(recordIds.map(formKeyOf)).size > 1;
  return questions.some(isShared) ? questions : [];
}

/** The records that the answers given so far would change. */
export function answeredIds(questions: Question[], answers: Answers): string[] {
  return [...new Set(given(questions, answers).flatMap(({ recordIds }) => recordIds))];
}

/** Saves each record once, with every answer that it lacked. */
export function saveAnswers(local: LocalData, questions: Question[], answers: Answers): void {
  const asked = given(questions, answers).flatMap((one) =>
    one.recordIds.map((id) => ({ id, one })),
  );

  inTransaction(local.db, () => {
    for (const [id, own] of groupBy(asked, ({ id }) => id)) {
      const record = readRow(local.db, 'records', id);
      if (record === null) continue;
      const filled = own.reduce((held, { one }) => withAnswer(local.db, held, one), record);
      updateRow(local, 'records', record, filled);
    }
  });
}

type Answered = Question & { answer: Answer };

function given(questions: Question[], answers: Answers): Answered[] {
  return questions.flatMap((question) => {
    const answer = answers[question.key] ?? null;
    return answer === null ? [] : { ...question, answer };
  });
}

function topicsOf(record: FieldRecord, { detail, lines }: Gap): string[] {
  if (record.type === 'treatment' && lines)
    return record.lines
      .filter((_, place) => lines.includes(place))
      .flatMap((line) => (detail === 'pestCode' ? uncodedPestsOf(line) : line.productName));
  if (detail === 'pestCode' && 'pest' in record) return [record.pest];
  return [detail === 'materialClass' && 'product' in record ? record.product : ''];
}

function uncodedPestsOf(line: ProductLine): string[] {
  return targetsOf(line).flatMap(({ pest, pestCode }) => (isPestCode(pestCode) ? [] : pest));
}

function placeOf(record: FieldRecord): PestPlace {
  if (record.type !== 'store-treatment') return 'field';
  return record.target === 'produce' ? 'produce' : 'store';
}

function withAnswer(db: Database, record: FieldRecord, answered: Answered): FieldRecord {
  const { detail, answer } = answered;
  if (record.type !== 'treatment') return { ...record, [detail]: answer };

  if (detail === 'papers' || detail === 'pestCode')
    return { ...record, lines: record.lines.map((line) => lineWithAnswer(line, answered)) };
  // As in the assistant, a treatment notes the tank of the machine that is chosen for it.
  const machine = detail === 'machineId' ? readRow(db, 'machines', String(answer)) : null;
  return { ...record, [detail]: answer, ...(machine && { tankCapacityL: machine.tankCapacityL }) };
}

function lineWithAnswer(line: ProductLine, { about, answer }: Answered): ProductLine {
  if (typeof answer === 'object') return withTargetCodes(line, new Map([[about, answer]]));
  return line.productName === about && lacksPapers(line) ? withPapers(line, true) : line;
}
