import type { ListFile } from '@notebook/domain/api/plotLists';
import type { ListChoices, ListReading } from '@notebook/domain/plot-lists/listReading';
import type { RowDecision } from '@notebook/domain/plot-lists/planImport';
import type { Meaning } from '@notebook/domain/plot-lists/plotColumns';
import { readSheets } from '@notebook/domain/plot-lists/readSheets';
import { useMemo, useState } from 'react';

import { type ListChooser, useListChoices } from './useListChoices';

/** `columns` are those that are already known to mean something else than their headings. */
export type ReviewedList = ListFile & Pick<ListChoices, 'columns'>;

export type ListReview = ListChooser<Meaning> & {
  reading: ListReading;
  notices: string[];
  decisions: Record<string, RowDecision>;
  /** Null until the user says. */
  organic: boolean | null;
  decide(decisions: [rowId: string, RowDecision][]): void;
  setOrganic(organic: boolean): void;
};

/** All that the user says about a list, and the list read with it. */
export function useListReview(list: ReviewedList): ListReview {
  const chooser = useListChoices<Meaning>({ answers: list.answers, columns: list.columns });
  const { choices } = chooser;
  const [decisions, setDecisions] = useState<ListReview['decisions']>({});
  const [organic, setOrganic] = useState<boolean | null>(null);
  const reading = useMemo(() => readSheets(list.sheets, choices), [list.sheets, choices]);

  return {
    ...chooser,
    reading,
    notices: list.notices,
    decisions,
    organic,
    setOrganic,
    decide: (made) =>
      setDecisions((old) => ({
        ...old,
        ...Object.fromEntries(made.map(([id, decision]) => [id, { ...old[id], ...decision }])),
      })),
  };
}
