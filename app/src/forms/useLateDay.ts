import type { Day } from '@notebook/domain/values/day';
import { createContext, use, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

import { useToday } from '../services/useToday';

type LastEntry = StoreApi<{ day: Day; enteredOn: Day } | null>;

export function createLastEntry(): LastEntry {
  return createStore(() => null);
}

export const LastEntryContext = createContext<LastEntry | null>(null);

type LateDay = {
  /** The day of the last new entry, if that was made today for an earlier day. */
  lateDay: Day | null;
  /** For a new row's save. An edit says nothing of what will be entered next. */
  noteEntry(day: Day): void;
};

/** Someone who is catching up tends to have more to enter for the same day. */
export function useLateDay(): LateDay {
  const lastEntry = use(LastEntryContext);
  if (lastEntry === null) throw new Error('useLateDay needs a Session around it');
  const today = useToday();
  // As it was when the form opened, so that the form's own save does not redraw it.
  const [last] = useState(lastEntry.getState);

  return {
    lateDay: last?.enteredOn === today && last.day < today ? last.day : null,
    noteEntry: (day) => lastEntry.setState({ day, enteredOn: today }),
  };
}
