const tables = ['campaigns', 'records', 'incidents', 'recommendations', 'traps', 'trap_counts'];

/** A phone's live rows by table, and its withdrawn recommendations, read with none of the app's queries. */
export function rowsOn({ db }) {
  const read = (table, deleted) =>
    db.$client
      .prepare(
        `SELECT id, farm_id AS farmId, revision, coalesce(serial, 1e9 + rowid) AS place, body
        FROM ${table} WHERE deleted = ? ORDER BY id`,
      )
      .all(deleted)
      .map(({ body, ...row }) => ({ ...row, ...JSON.parse(body) }));

  const live = Object.fromEntries(tables.map((table) => [table, read(table, 0)]));
  // A trap that one phone counted while the other deleted it is only taken down.
  const stillCounted = read('traps', 1)
    .filter(({ id }) => live.trap_counts.some(({ trapId }) => trapId === id))
    .map((trap) => ({ ...trap, archived: true }));

  return {
    ...live,
    traps: [...live.traps, ...stillCounted],
    withdrawn: read('recommendations', 1),
  };
}

export const recordsOf = (type, { records }) => records.filter((record) => record.type === type);

export const keyedBy = (rows, valueOf) =>
  Object.fromEntries(rows.map((row) => [row.id, valueOf(row)]));

export const idsOf = (rows) => rows.map(({ id }) => id).sort();
