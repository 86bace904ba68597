/** Like `remembered`, for as long as the object lives: a database's queries, a list's index. */
export function preparedOnce<Source extends object, Prepared>(
  prepare: (source: Source) => Prepared,
): (source: Source) => Prepared {
  const bySource = new WeakMap<Source, Prepared>();

  return (source) => {
    const prepared = bySource.get(source) ?? prepare(source);
    bySource.set(source, prepared);
    return prepared;
  };
}
