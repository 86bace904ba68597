import type { ClientQuestion } from '@notebook/domain/client-lists/readClient';
import type { ListReading, SheetReading } from '@notebook/domain/plot-lists/listReading';
import type { PlannedRow } from '@notebook/domain/plot-lists/planImport';
import type { Meaning } from '@notebook/domain/plot-lists/plotColumns';
import { groupBy } from '@notebook/domain/values/groupBy';

/** One line about how a list was read. `key` is unique among them. */
export type ReadingItem<Meant> = { key: string } & (
  | { kind: 'sheet'; index: number; sheet: SheetReading<Meant> }
  | { kind: 'columns'; sheet: SheetReading<Meant>; isNamed: boolean; isOpen: boolean }
  | { kind: 'column'; sheet: number; column: SheetReading<Meant>['columns'][number] }
  | { kind: 'crops' | 'municipalities'; questions: ClientQuestion[]; isOpen: boolean }
  | { kind: 'question'; question: ClientQuestion; count: number }
  | { kind: 'questionsHeading' }
);

/** One line of the review of a farm's list. */
export type ReviewItem =
  | ReadingItem<Meaning>
  | { key: string; kind: 'organic'; count: number }
  | { key: string; kind: 'plotsHeading' }
  | { key: string; kind: 'plot'; planned: PlannedRow };

/** `unfolded` says, by key, whether a fold is open. */
export function reviewItemsOf(
  reading: ListReading,
  plan: PlannedRow[],
  unfolded: Record<string, boolean>,
): ReviewItem[] {
  const ticked = plan.filter((planned) => planned.ticked);
  const ofPlots = ticked.flatMap(({ row }) => row.questionIds);
  const unsaid = ticked.filter(
    ({ kind, row }) => kind !== 'matched' && row.organic === null,
  ).length;

  const items: ReviewItem[] = [
    ...sheetItemsOf(reading.sheets, unfolded, ({ listsPlots }) => listsPlots),
    ...questionItemsOf(reading.questions, { ofPlots, others: [] }, unfolded),
  ];
  if (unsaid > 0) items.push({ kind: 'organic', key: 'organic', count: unsaid });
  if (plan.length > 0) items.push({ kind: 'plotsHeading', key: 'plots' });
  return [
    ...items,
    ...plan.map((planned): ReviewItem => ({ kind: 'plot', key: planned.row.id, planned })),
  ];
}

/** `openIds` are the questions that matter, with one of `ofPlots` for each plot that waits. */
export function questionItemsOf(
  questions: ClientQuestion[],
  openIds: { ofPlots: string[]; others: string[] },
  unfolded: Record<string, boolean>,
): ReadingItem<never>[] {
  const waiting = groupBy(openIds.ofPlots, (id) => id);
  const open = new Set([...waiting.keys(), ...openIds.others]);
  const itemOf = (question: ClientQuestion): ReadingItem<never> => ({
    kind: 'question',
    key: question.id,
    question,
    count: waiting.get(question.id)?.length ?? 0,
  });

  function foldOf(kind: 'crops' | 'municipalities', held: ClientQuestion[]): ReadingItem<never>[] {
    if (held.length === 0) return [];
    const isOpen = unfolded[kind] ?? false;
    return [{ kind, key: kind, questions: held, isOpen }, ...(isOpen ? held.map(itemOf) : [])];
  }

  const isCrop = ({ isUnderstood }: ClientQuestion) => isUnderstood;
  const isPlace = ({ meaning, answer }: ClientQuestion) => meaning === 'municipality' && !!answer;
  const asked = questions
    .filter((question) => !isCrop(question) && !isPlace(question))
    .filter(({ id, answer }) => answer !== null || open.has(id));

  const items: ReadingItem<never>[] = [];
  if (asked.length > 0)
    items.push({ kind: 'questionsHeading', key: 'questions' }, ...asked.map(itemOf));
  return [
    ...items,
    ...foldOf('municipalities', questions.filter(isPlace)),
    ...foldOf('crops', questions.filter(isCrop)),
  ];
}

export function columnsKeyOf(sheet: number): string {
  return `columns ${sheet}`;
}

/** The columns of a sheet that is not `isClear` start unfolded. */
export function sheetItemsOf<Meant>(
  sheets: SheetReading<Meant>[],
  unfolded: Record<string, boolean>,
  isClear: (sheet: SheetReading<Meant>, index: number) => boolean,
): ReadingItem<Meant>[] {
  const filled = [...sheets.entries()].filter(([, { columns }]) => columns.length > 0);
  const isNamed = filled.length > 1;

  return filled.flatMap(([index, sheet]) => {
    const key = columnsKeyOf(index);
    const isOpen = unfolded[key] ?? !isClear(sheet, index);
    const items: ReadingItem<Meant>[] = [];
    if (isNamed || !sheet.isRead)
      items.push({ kind: 'sheet', key: `sheet ${index}`, index, sheet });
    if (sheet.isRead) items.push({ kind: 'columns', key, sheet, isNamed, isOpen });
    if (sheet.isRead && isOpen)
      for (const column of sheet.columns)
        items.push({ kind: 'column', key: `${key} ${column.index}`, sheet: index, column });
    return items;
  });
}
