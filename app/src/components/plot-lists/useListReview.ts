import type { ListFile } from '@notebook/domain/api/plotLists';
import type { ListChoices, ListReading } from '@notebook/domain/plot-lists/listReading';
import type { RowDecision } from '@notebook/domain/plot-lists/planImport';
import type { Meaning } from '@notebook/domain/plot-lists/plotColumns';
import { chooseColumn, readSheets } from '@notebook/domain/plot-lists/readSheets';
import { useMemo, useState } from 'react';

export type ListReview = {
  reading: ListReading;
  notices: string[];
  answers: Record<string, string>;
  decisions: Record<string, RowDecision>;
  /** Null until the user says. */
  organic: boolean | null;
  chooseSheet(sheet: number, isRead: boolean): void;
  chooseColumn(choice: { sheet: number; column: number; meaning: Meaning | null }): void;
  answer(questionId: string, answer: string): void;
  decide(decisions: [rowId: string, RowDecision][]): void;
  setOrganic(organic: boolean): void;
};

/** All that the user says about a list, and the list read with it. */
export function useListReview(list: ListFile): ListReview {
  const [choices, setChoices] = useState<ListChoices>({ answers: list.answers });
  const [decisions, setDecisions] = useState<ListReview['decisions']>({});
  const [organic, setOrganic] = useState<boolean | null>(null);
  const reading = useMemo(() => readSheets(list.sheets, choices), [list.sheets, choices]);

  return {
    reading,
    notices: list.notices,
    answers: choices.answers ?? {},
    decisions,
    organic,
    setOrganic,
    chooseSheet: (sheet, isRead) =>
      setChoices((old) => ({ ...old, sheets: { ...old.sheets, [sheet]: isRead } })),
    chooseColumn: (choice) => setChoices((old) => chooseColumn(old, choice)),
    answer: (id, answer) =>
      setChoices((old) => ({ ...old, answers: { ...old.answers, [id]: answer } })),
    decide: (made) =>
      setDecisions((old) => ({
        ...old,
        ...Object.fromEntries(made.map(([id, decision]) => [id, { ...old[id], ...decision }])),
      })),
  };
}
