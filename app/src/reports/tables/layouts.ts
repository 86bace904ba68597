import { findCrop, plantingName } from '@notebook/domain/crops/crops';
import { type Planting, plantingOn, type Plot } from '@notebook/domain/farms/plot';
import { bySerial, type CampaignBook } from '@notebook/domain/notebook/campaignBook';
import { splitByArea } from '@notebook/domain/records/perHectare';
import {
  type FieldRecord,
  type RecordOf,
  recordsOfType,
  type RecordType,
} from '@notebook/domain/records/record';
import { spanishDate } from '@notebook/domain/values/day';
import type { Decimal } from '@notebook/domain/values/decimal';
import type { Bookkeeping } from '@notebook/domain/values/saved';

import { exact, type ReportColumn } from './reportTable';

/** A row of a table: a record on all its plots, or on one of them with that one's share. */
export type Entry<Cited extends FieldRecord = FieldRecord> = {
  record: Cited;
  plots: Plot[];
  shareOf(amount: Decimal): Decimal;
};

/** What differs between the printed notebook and the CSV, whose columns are otherwise the same. */
export type Layout = {
  book: CampaignBook;
  entriesOf<Type extends RecordType>(type: Type): Entry<RecordOf<Type>>[];
  /** The date, the plots and their crop. */
  place: ReportColumn<Entry>[];
  crew<Row>(
    idsOf: (row: Row) => { applicatorId: string | null; machineId: string | null },
  ): ReportColumn<Row>[];
};

/** By the order in which they were added, so that a new one changes no other's number. */
export function numbered<Row extends Bookkeeping>(rows: Row[]): (Row & { number: number })[] {
  return [...rows].sort(bySerial).map((row, index) => ({ ...row, number: index + 1 }));
}

function byId<Row extends Bookkeeping>(rows: Row[]): Map<string | null, Row & { number: number }> {
  return new Map(numbered(rows).map((row) => [row.id, row]));
}

function ofPlantings(
  read: (planting: Planting) => string | null | undefined,
): (entry: Entry) => string {
  return ({ plots, record }) =>
    [...new Set(plots.map((plot) => read(plantingOn(plot, record.date))))]
      .filter(Boolean)
      .join(', ');
}

const dateColumn: ReportColumn<Entry> = {
  head: 'Fecha',
  width: 16,
  cell: ({ record }) => spanishDate(record.date),
};
const cropColumns: ReportColumn<Entry>[] = [
  { head: 'Especie', width: 18, cell: ofPlantings((planting) => plantingName(planting, 'es')) },
  { head: 'Código EPPO', cell: ofPlantings(({ crop }) => findCrop(crop)?.eppoCode) },
  { head: 'Variedad', width: 17, cell: ofPlantings(({ variety }) => variety) },
];

/** A row a record. Plots, people and machines are cited by their order numbers. */
export function printedLayout(book: CampaignBook): Layout {
  const [plots, people, machines] = [byId(book.plots), byId(book.people), byId(book.machines)];

  function citePlots(entry: Entry): string {
    if (entry.plots.length > 1 && entry.plots.length === plots.size) return 'TODAS';
    return entry.plots
      .map(({ id }) => plots.get(id)?.number ?? 0)
      .sort((one, other) => one - other)
      .join(', ');
  }

  return {
    book,
    entriesOf: (type) =>
      recordsOfType(book.records, type).map((record) => ({
        record,
        plots: book.plotsOf(record),
        shareOf: (amount) => amount,
      })),
    place: [{ head: 'Id. parcelas', width: 14, cell: citePlots }, ...cropColumns, dateColumn],
    crew: (idsOf) => [
      {
        head: 'Aplicador',
        width: 14,
        cell: (row) => exact(people.get(idsOf(row).applicatorId)?.number),
      },
      {
        head: 'Equipo',
        width: 11,
        cell: (row) => exact(machines.get(idsOf(row).machineId)?.number),
      },
    ],
  };
}

/** A row a plot, each complete in itself, so that a spreadsheet can filter and add them. */
export function spreadsheetLayout(book: CampaignBook): Layout {
  const [people, machines] = [byId(book.people), byId(book.machines)];

  return {
    book,
    entriesOf: (type) =>
      recordsOfType(book.records, type).flatMap((record) =>
        onEachPlot(record, book.plotsOf(record)),
      ),
    place: [
      { head: 'Explotación', cell: () => book.farm.name },
      { head: 'NIF del titular', cell: () => book.farm.holderTaxId },
      dateColumn,
      { head: 'Parcela', cell: ({ plots }) => plots[0]?.name ?? '' },
      { head: 'Referencia SIGPAC', cell: ({ plots }) => plots[0]?.sigpacRef ?? '' },
      ...cropColumns,
    ],
    crew: (idsOf) => [
      { head: 'Aplicador', cell: (row) => people.get(idsOf(row).applicatorId)?.name ?? '' },
      {
        head: 'Nº ROPO del aplicador',
        cell: (row) => people.get(idsOf(row).applicatorId)?.ropoNumber ?? '',
      },
      { head: 'Equipo', cell: (row) => machines.get(idsOf(row).machineId)?.name ?? '' },
      {
        head: 'Nº ROMA o REGANIP',
        cell: (row) => machines.get(idsOf(row).machineId)?.registerNumber ?? '',
      },
    ],
  };
}

function onEachPlot<Cited extends FieldRecord>(record: Cited, plots: Plot[]): Entry<Cited>[] {
  if (plots.length <= 1) return [{ record, plots, shareOf: (amount) => amount }];

  const splits = new Map<Decimal, Decimal[]>();
  return plots.map((plot, index) => ({
    record,
    plots: [plot],
    shareOf(amount) {
      if (!splits.has(amount)) splits.set(amount, splitByArea(amount, plots, record.date));
      return splits.get(amount)?.[index] ?? '0';
    },
  }));
}

export function notesOf({ record }: Entry): string {
  return record.notes;
}
