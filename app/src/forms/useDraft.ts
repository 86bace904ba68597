import { useRoute } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useDraftStore } from './useDraftStore';

export type DraftOptions<Values> = {
  /** Names the draft where it is offered back. */
  title: string;
  farmId: string | null;
  /** The row being edited, if there is one. */
  editing?: { revision: string } | null;
  initial: Values;
};

export type Draft<Values> = {
  title: string;
  values: Values;
  /** The revision that the form was opened on, whatever a pull has brought since. */
  baseRevision: string | null;
  /** The values were left by an earlier visit. */
  isRestored: boolean;
  update(changes: Partial<Values>): void;
  startAgain(): void;
  /** Saves and drops the draft in one transaction, so that a kill cannot leave both or neither. */
  finish(save: () => void): void;
  isFinished(): boolean;
};

/** A form's values, written to the database as they change, under the route that shows them. */
export function useDraft<Values extends object>(options: DraftOptions<Values>): Draft<Values> {
  const { title, farmId, editing, initial } = options;
  const store = useDraftStore();
  const { name, params } = useRoute();
  const key = JSON.stringify([name, params]);
  const fresh = { values: initial, baseRevision: editing?.revision ?? null, isRestored: false };

  const [state, setState] = useState(() => {
    const stored = store.read(key);
    if (stored === null) return fresh;
    // Over the initial values, since a newer app may have fields that the draft lacks.
    return {
      values: { ...initial, ...stored.values },
      baseRevision: stored.baseRevision,
      isRestored: true,
    };
  });
  // One tap may update twice before the next render.
  const latest = useRef(state);
  const isFinished = useRef(false);

  function show(next: typeof state): void {
    latest.current = next;
    setState(next);
  }

  return {
    ...state,
    title,
    isFinished: () => isFinished.current,
    update(changes) {
      // A photo may finish compressing after Save, and must not bring the draft back.
      if (isFinished.current) return;

      const { baseRevision } = latest.current;
      const values = { ...latest.current.values, ...changes };
      show({ ...latest.current, values });
      store.keep(key, { key, route: { name, params }, farmId, title, values, baseRevision });
    },
    startAgain() {
      store.keep(key, null);
      show(fresh);
    },
    finish(save) {
      store.finish(key, save);
      isFinished.current = true;
    },
  };
}
