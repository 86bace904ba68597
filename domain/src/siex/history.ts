import type { SentRow } from '../rows/tables';

/** The tables that decide which ids a file holds. */
export const historyTables = [
  'farms',
  'campaigns',
  'plots',
  'people',
  'machines',
  'records',
] as const;
export type HistoryTable = (typeof historyTables)[number];

/** A farm's history is every one of these, oldest first. */
export type SentVersion = SentRow<HistoryTable>;
type VersionOf<Table extends HistoryTable> = SentVersion & { table: Table };

/** A corrected licence or register number shows in a closed campaign too. */
const correctedAfterClosing: HistoryTable[] = ['farms', 'people', 'machines'];

/** What a campaign that was closed by that revision knows. While the closing is unsent, that is all. */
export function untilClosing(history: SentVersion[], revision: string): SentVersion[] {
  const closing = history.findIndex(({ row }) => row.revision === revision);
  return history.filter(
    ({ table }, index) =>
      closing === -1 || index <= closing || correctedAfterClosing.includes(table),
  );
}

/** By the row's id. */
export function lastVersionsOf<Table extends HistoryTable>(
  table: Table,
  history: SentVersion[],
): Map<string, VersionOf<Table>> {
  const versions = history.filter(
    (version): version is VersionOf<Table> => version.table === table,
  );
  return new Map(versions.map((version) => [version.row.id, version]));
}
