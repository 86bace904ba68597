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

import { exact, type RegisterColumn } from './reportTable';

/** A row of a register: a record on all its plots, or on one of them with that one's share. */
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
  place: RegisterColumn<Entry>[];
  crew<Row>(
    idsOf: (row: Row) => { applicatorId: string | null; machineId: string | null },
  ): RegisterColumn<Row>[];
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

const dateColumn: RegisterColumn<Entry> = ['Fecha', 16, ({ record }) => spanishDate(record.date)];
const cropColumns: RegisterColumn<Entry>[] = [
  ['Especie', 18, ofPlantings((planting) => plantingName(planting, 'es'))],
  ['Código EPPO', null, ofPlantings(({ crop }) => findCrop(crop)?.eppoCode)],
  ['Variedad', 17, ofPlantings(({ variety }) => variety)],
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
    place: [['Id. parcelas', 14, citePlots], ...cropColumns, dateColumn],
    crew: (idsOf) => [
      ['Aplicador', 14, (row) => exact(people.get(idsOf(row).applicatorId)?.number)],
      ['Equipo', 11, (row) => exact(machines.get(idsOf(row).machineId)?.number)],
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
      ['Explotación', null, () => book.farm.name],
      ['NIF del titular', null, () => book.farm.holderTaxId],
      dateColumn,
      ['Parcela', null, ({ plots }) => plots[0]?.name ?? ''],
      ['Referencia SIGPAC', null, ({ plots }) => plots[0]?.sigpacRef ?? ''],
      ...cropColumns,
    ],
    crew: (idsOf) => [
      ['Aplicador', null, (row) => people.get(idsOf(row).applicatorId)?.name ?? ''],
      [
        'Nº ROPO del aplicador',
        null,
        (row) => people.get(idsOf(row).applicatorId)?.ropoNumber ?? '',
      ],
      ['Equipo', null, (row) => machines.get(idsOf(row).machineId)?.name ?? ''],
      [
        'Nº ROMA o REGANIP',
        null,
        (row) => machines.get(idsOf(row).machineId)?.registerNumber ?? '',
      ],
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
