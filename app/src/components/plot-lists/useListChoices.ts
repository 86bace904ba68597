import type { ListChoices } from '@notebook/domain/plot-lists/listReading';
import { chooseColumn } from '@notebook/domain/plot-lists/readSheets';
import { useState } from 'react';

export type ListChooser<Meant> = {
  choices: ListChoices<Meant>;
  answers: Record<string, string>;
  chooseSheet(sheet: number, isRead: boolean): void;
  chooseColumn(choice: { sheet: number; column: number; meaning: Meant | null }): void;
  answer(questionId: string, answer: string): void;
};

const noAnswers = {};

/** What the user says about how to read a list. */
export function useListChoices<Meant>(initial: ListChoices<Meant>): ListChooser<Meant> {
  const [choices, setChoices] = useState(initial);

  return {
    choices,
    answers: choices.answers ?? noAnswers,
    chooseSheet: (sheet, isRead) =>
      setChoices((old) => ({ ...old, sheets: { ...old.sheets, [sheet]: isRead } })),
    chooseColumn: (choice) => setChoices((old) => chooseColumn(old, choice)),
    answer: (id, answer) =>
      setChoices((old) => ({ ...old, answers: { ...old.answers, [id]: answer } })),
  };
}
