import { groupBy } from '../values/groupBy';

// The changes of one save share the start of their revisions, and are applied all or none.

export const saveSeparator = '--';

export function revisionIn(saveId: string, ownId: string | number): string {
  return `${saveId}${saveSeparator}${ownId}`;
}

/** A save of one row is known by its whole revision. */
export function saveIdOf(revision: string): string {
  return revision.split(saveSeparator)[0] ?? revision;
}

/** In the order of each save's first change. */
export function groupBySave<Change extends { revision: string }>(changes: Change[]): Change[][] {
  return [...groupBy(changes, ({ revision }) => saveIdOf(revision)).values()];
}

// The plots of one edit are applied one by one, so that a conflict over one does not hold up the rest.

const stepSeparator = '-step-';

export function revisionOfStep(editId: string, ownId: string): string {
  return `${editId}${stepSeparator}${ownId}`;
}

/** Any other change is an edit by itself. */
export function editIdOf(revision: string): string {
  return revision.split(stepSeparator)[0] ?? revision;
}
