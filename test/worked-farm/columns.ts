/** A table's rows turned on their side: each head with its cells, as the README lists them. */
export function columnsOf(rows) {
  const heads = new Set(rows.flatMap(Object.keys));
  return Object.fromEntries([...heads].map((head) => [head, rows.map((row) => row[head] ?? '')]));
}
