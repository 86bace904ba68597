import type { ListChoices } from '../plot-lists/listReading';
import type { Sheet } from '../plot-lists/sheet';
import type { ClientTable } from './clientTables';
import { type ListedClient, plotRowsOf } from './splitClients';

export function countPlotRows({ blocks }: ListedClient): number {
  return blocks.flatMap(plotRowsOf).length;
}

/** The list with nothing but one client's plots, for one farm's import. Rows keep their numbers. */
export function listOfClient(
  tables: ClientTable[],
  client: ListedClient,
): { sheets: Sheet[]; columns: ListChoices['columns'] } {
  const sheets = tables.map((table): Sheet => {
    const { name, rows, outlines } = table.sheet;
    const blocks = client.blocks.filter((block) => block.table === table);
    const own = new Map(blocks.flatMap(plotRowsOf).map(({ index, cells }) => [index, cells]));
    if (own.size === 0) return { name, rows: [] };

    return {
      name,
      rows: rows.map((cells, index) => (index < table.start ? cells : (own.get(index) ?? []))),
      outlines: outlines?.map((outline, index) => (own.has(index) ? outline : null)),
    };
  });

  const columns = tables.map(({ places, details }) =>
    Object.fromEntries([
      ...[...details.values()].map((place) => [place, null]),
      ...[...places].map(([meaning, place]) => [place, meaning]),
    ]),
  );
  return { sheets, columns: { ...columns } };
}
