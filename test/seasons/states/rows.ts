const tables = ['campaigns', 'records', 'incidents', 'recommendations', 'traps', 'trap_counts'];

/** A phone's live rows by table, and its withdrawn recommendations, read with none of the app's queries. */
export function rowsOn({ db }) {
  const read = (table, deleted) =>
    db.$client
      .prepare(
        `SELECT id, farm_id AS farmId, revision, updated_at AS updatedAt, body
        FROM ${table} WHERE deleted = ? ORDER BY id`,
      )
      .all(deleted)
      .map(({ body, ...row }) => ({ ...row, ...JSON.parse(body) }));

  return {
    ...Object.fromEntries(tables.map((table) => [table, read(table, 0)])),
    withdrawn: read('recommendations', 1),
  };
}

export const recordsOf = (type, { records }) => records.filter((record) => record.type === type);

export const keyedBy = (rows, valueOf) =>
  Object.fromEntries(rows.map((row) => [row.id, valueOf(row)]));

export const idsOf = (rows) => rows.map(({ id }) => id).sort();
