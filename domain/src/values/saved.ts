export type SyncState = 'local' | 'synced' | 'conflict';

/** What every synced row has beside its body, so that sync is written once for all tables. */
export type Bookkeeping = {
  id: string;
  farmId: string;
  /** The id of the change that gave the row this body. */
  revision: string;
  /** A small number that the server gives once and never changes. Null until the row is synced. */
  serial: number | null;
  /** Who created the row. Who edited it is in the log. */
  authorId: string;
  updatedAt: string;
  syncState: SyncState;
};

export type Saved<Body> = Body & Bookkeeping;

type BodyOfRow<Row> = Row extends unknown ? Omit<Row, keyof Bookkeeping> : never;

export function bodyOf<Row extends Bookkeeping>(row: Row): BodyOfRow<Row> {
  const { id, farmId, revision, serial, authorId, updatedAt, syncState, ...body } = row;
  return body as BodyOfRow<Row>;
}

/** Several rows are as far as the one that is furthest behind. */
export function syncStateOfAll(rows: Pick<Bookkeeping, 'syncState'>[]): SyncState {
  const states = rows.map(({ syncState }) => syncState);
  if (states.includes('conflict')) return 'conflict';
  return states.includes('local') ? 'local' : 'synced';
}
