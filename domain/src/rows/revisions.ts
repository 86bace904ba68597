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
