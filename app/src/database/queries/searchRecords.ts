import type { IrrigationBody } from '@notebook/domain/records/irrigation';
import type { ProductLine } from '@notebook/domain/records/productLine';
import type { RecordBody } from '@notebook/domain/records/record';
import { groupBy } from '@notebook/domain/values/groupBy';
import { foldText } from '@notebook/domain/values/text';
import { and, eq, or, type SQL, sql } from 'drizzle-orm';

import { bodyField, type FieldOf, jsonField } from '../bodyField';
import { isAmong } from '../isAmong';
import { plots, records } from '../tables/rows';

export type StoredValue = { field: FieldOf<RecordBody>; value: string };

/** A folded word, and the codes that screens show by it, such as "pruning" for "poda". */
export type SearchWord = { text: string; values: StoredValue[] };

/** What people type into a record, and the amounts that its row shows. */
const searchedFields: FieldOf<RecordBody>[] = [
  'notes',
  'product',
  'productName',
  'tradeName',
  'pest',
  'organism',
  'basicSubstance',
  'variety',
  'otherTask',
  'description',
  'buyer',
  'supplier',
  'lot',
  'deliveryNote',
  'reportNumber',
  'stageCode',
  'stageLabel',
  'dose',
  'doseUnit',
  'kg',
  'm3',
  'hours',
  'headCount',
];

const searchedLineFields: (keyof ProductLine)[] = [
  'productName',
  'regNo',
  'substances',
  'pest',
  'doseValue',
  'doseUnit',
];

/** A condition: each word is in the record, or in another part of its job that is `among` those searched. */
export function hasEveryWord(
  farmId: string,
  words: SearchWord[],
  among: SQL | undefined,
): SQL | undefined {
  // The longest word rules out the most.
  const longestFirst = [...words].sort((one, other) => other.text.length - one.text.length);
  return and(
    ...longestFirst.map((word) => {
      const has = hasWord(farmId, word);
      return sql`iif(job_id IS NULL, ${has},
        job_id IN (SELECT job_id FROM records WHERE ${among} AND +job_id IS NOT NULL AND ${has}))`;
    }),
  );
}

function hasWord(farmId: string, { text, values }: SearchWord): SQL | undefined {
  const isIn = (...texts: SQL[]) =>
    sql`lower(printf(${'%s '.repeat(texts.length)}, ${sql.join(texts, sql`, `)})) GLOB ${patternOf(text)}`;
  const ofLine = (field: keyof ProductLine) => jsonField<ProductLine>(sql`line.value`, field);

  const isTyped = or(
    isIn(
      ...searchedFields.map((field) => bodyField(records, field)),
      jsonField<IrrigationBody['fertigation']>(bodyField(records, 'fertigation'), 'recipeName'),
    ),
    sql`(${eq(records.type, 'treatment')} AND EXISTS (
      SELECT 1 FROM json_each(${records.body}, '$.lines') AS line
      WHERE ${isIn(...searchedLineFields.map(ofLine))} OR EXISTS (
        SELECT 1 FROM json_each(${ofLine('otherTargets')}) AS target
        WHERE ${isIn(jsonField<ProductLine>(sql`target.value`, 'pest'))})))`,
  );

  return or(
    // The rough test spares parsing most bodies.
    and(sql`${records.body} LIKE ${roughPatternOf(text)}`, isTyped),
    ...[...groupBy(values, ({ field }) => field)].map(([field, named]) =>
      isAmong(
        field === 'type' ? records.type : bodyField(records, field),
        named.map(({ value }) => value),
      ),
    ),
    sql`${records.id} IN (
      SELECT row_id FROM plots
      CROSS JOIN citations ON citations.farm_id = plots.farm_id AND cited_id = plots.id
      WHERE ${eq(plots.farmId, farmId)} AND ${isIn(bodyField(plots, 'name'))})`,
  );
}

// SQLite's `lower` knows only ASCII, so a pattern lists each letter's accented forms in both cases.
const formsOfLetter = groupBy(
  Array.from({ length: 0x100 - 0xc0 }, (_, index) => String.fromCharCode(0xc0 + index)),
  foldText,
);

/** A number is stored as "1500.5", however it is shown. */
function asStored(word: string): string {
  return /^[1-9]\d{0,2}([.,]\d{3})+$/.test(word) ? word.replace(/[.,]/g, '') : word;
}

/** For LIKE, with any character in place of one that has several forms. */
function roughPatternOf(word: string): string {
  const isPlain = (letter: string) => /[a-z\d]/.test(letter) && !formsOfLetter.has(letter);
  return `%${[...asStored(word)].map((letter) => (isPlain(letter) ? letter : '_')).join('')}%`;
}

/** For GLOB. */
function patternOf(word: string): string {
  const letters = [...asStored(word)].map((letter) => {
    const forms = letter === ',' ? ['.'] : (formsOfLetter.get(letter) ?? []);
    return forms.length > 0 || '*?['.includes(letter) ? `[${letter}${forms.join('')}]` : letter;
  });
  return `*${letters.join('')}*`;
}
