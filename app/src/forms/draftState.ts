import { pick } from '@notebook/domain/values/pick';
import isEqual from 'fast-deep-equal';

import type { StoredDraft } from '../database/queries/drafts';

/** What a form shows of its row before the user changes anything. A new row has no revision. */
export type Base<Values> = { values: Values; revision: string | null };

export type DraftState<Values> = Pick<StoredDraft, 'baseValues' | 'baseRevision'> & {
  values: Values;
  /** "Merged" is restored over a row that has changed since. */
  origin: 'fresh' | 'restored' | 'merged';
};

/** The values that are not the user's work, or not much of it. */
export type SlightValues<Name extends string = string> = {
  /** Those that only say where the user is in the form. */
  position?: readonly Name[];
  /**
   * A new entry's date and plots. Its form starts afresh rather than take them from an old draft,
   * and a draft that holds nothing else lapses at the end of the day.
   */
  firstChoices?: readonly Name[];
};

export type LinkedValues<Name extends string> = {
  /** Sets that a merge takes as one value, since each gives the others their meaning: a dose and its unit. */
  together?: readonly (readonly Name[])[];
};

export function startDraft<Values extends object>(base: Base<Values>): DraftState<Values> {
  const { values, revision } = base;
  return { values, baseValues: values, baseRevision: revision, origin: 'fresh' };
}

/**
 * If the row has changed, only what the user changed is laid over it. Where both changed one value,
 * the draft stays an edit of the old revision, so that saving it cannot pass unnoticed.
 */
export function restoreDraft<Values extends object>(
  stored: Pick<StoredDraft, 'values' | 'baseValues' | 'baseRevision'>,
  now: Base<Values>,
  {
    position = [],
    together = [],
  }: SlightValues<keyof Values & string> & LinkedValues<keyof Values & string> = {},
): DraftState<Values> {
  const { baseValues, baseRevision } = stored;
  // Over the form's own values, since a newer app may have fields that the draft lacks.
  const whole = { values: { ...now.values, ...stored.values }, baseValues, baseRevision };
  if (now.revision === null || baseValues === null || baseRevision === null)
    return { ...whole, origin: 'restored' };

  const before = { ...now.values, ...baseValues };
  const typed = changesFrom(before, whole.values);
  const linked = together
    .filter((names) => names.some((name) => name in typed))
    .flatMap((names) => [...names]);
  const savedSince = changesFrom(before, now.values);
  // A plot's corrected area changes what the form shows of a record that is itself untouched.
  if (now.revision === baseRevision && Object.keys(savedSince).length === 0)
    return { ...whole, origin: 'restored' };

  // The step that the user was on may be of a product that the row no longer has.
  const values = {
    ...now.values,
    ...typed,
    ...pick(whole.values, linked),
    ...pick(now.values, position),
  };
  const clashes = Object.keys(changesFrom(now.values, values)).some((name) => name in savedSince);

  return { ...(clashes ? whole : startDraft(now)), values, origin: 'merged' };
}

/** How much would be lost with the draft. */
export function workIn(
  { values, baseValues }: Pick<StoredDraft, 'values' | 'baseValues'>,
  { position = [], firstChoices = [] }: SlightValues,
): 'none' | 'first-choices' | 'typed' {
  const changed = Object.keys(changesFrom(baseValues ?? {}, values)).filter(
    (name) => !position.includes(name),
  );
  if (changed.length === 0) return 'none';
  return changed.every((name) => firstChoices.includes(name)) ? 'first-choices' : 'typed';
}

function changesFrom(before: object, after: object): object {
  const former = new Map(Object.entries(before));
  return Object.fromEntries(
    Object.entries(after).filter(([name, value]) => !isEqual(value, former.get(name))),
  );
}
