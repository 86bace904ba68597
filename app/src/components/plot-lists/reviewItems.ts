import type { ListReading, Question, SheetReading } from '@notebook/domain/plot-lists/listReading';
import type { PlannedRow } from '@notebook/domain/plot-lists/planImport';
import { groupBy } from '@notebook/domain/values/groupBy';

/** One line of a list's review. `key` is unique among them. */
export type ReviewItem = { key: string } & (
  | { kind: 'sheet'; index: number; sheet: SheetReading }
  | { kind: 'columns'; sheet: SheetReading; isNamed: boolean; isOpen: boolean }
  | { kind: 'column'; sheet: number; column: SheetReading['columns'][number] }
  | { kind: 'crops'; questions: Question[]; isOpen: boolean }
  | { kind: 'question'; question: Question; count: number }
  | { kind: 'organic'; count: number }
  | { kind: 'questionsHeading' }
  | { kind: 'plotsHeading' }
  | { kind: 'plot'; planned: PlannedRow }
);

/** `unfolded` says, by key, whether a fold is open. */
export function reviewItemsOf(
  reading: ListReading,
  plan: PlannedRow[],
  unfolded: Record<string, boolean>,
): ReviewItem[] {
  const ticked = plan.filter((planned) => planned.ticked);
  const waiting = groupBy(
    ticked.flatMap(({ row }) => row.questionIds),
    (id) => id,
  );
  const itemOf = (question: Question): ReviewItem => ({
    kind: 'question',
    key: question.id,
    question,
    count: waiting.get(question.id)?.length ?? 0,
  });

  const crops = reading.questions.filter(({ isUnderstood }) => isUnderstood);
  const asked = reading.questions.filter(
    ({ id, isUnderstood, answer }) => !isUnderstood && (answer !== null || waiting.has(id)),
  );
  const unsaid = ticked.filter(
    ({ kind, row }) => kind !== 'matched' && row.organic === null,
  ).length;
  const showsCrops = unfolded.crops ?? false;

  const items = sheetItemsOf(reading.sheets, unfolded);
  if (asked.length > 0)
    items.push({ kind: 'questionsHeading', key: 'questions' }, ...asked.map(itemOf));
  if (crops.length > 0)
    items.push({ kind: 'crops', key: 'crops', questions: crops, isOpen: showsCrops });
  if (showsCrops) items.push(...crops.map(itemOf));
  if (unsaid > 0) items.push({ kind: 'organic', key: 'organic', count: unsaid });
  if (plan.length > 0) items.push({ kind: 'plotsHeading', key: 'plots' });
  return [
    ...items,
    ...plan.map((planned): ReviewItem => ({ kind: 'plot', key: planned.row.id, planned })),
  ];
}

export function columnsKeyOf(sheet: number): string {
  return `columns ${sheet}`;
}

function sheetItemsOf(sheets: SheetReading[], unfolded: Record<string, boolean>): ReviewItem[] {
  const filled = [...sheets.entries()].filter(([, { columns }]) => columns.length > 0);
  const isNamed = filled.length > 1;

  return filled.flatMap(([index, sheet]) => {
    const key = columnsKeyOf(index);
    const isOpen = unfolded[key] ?? !sheet.listsPlots;
    const items: ReviewItem[] = [];
    if (isNamed || !sheet.isRead)
      items.push({ kind: 'sheet', key: `sheet ${index}`, index, sheet });
    if (sheet.isRead) items.push({ kind: 'columns', key, sheet, isNamed, isOpen });
    if (sheet.isRead && isOpen)
      for (const column of sheet.columns)
        items.push({ kind: 'column', key: `${key} ${column.index}`, sheet: index, column });
    return items;
  });
}
