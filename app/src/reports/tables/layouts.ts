import { findCrop } from '@notebook/domain/crops/crops';
import type { FarmBody } from '@notebook/domain/farms/farm';
import { landOn, type Plot } from '@notebook/domain/farms/plot';
import { knownPartOf } from '@notebook/domain/farms/sigpac';
import { bySerial, type CampaignBook } from '@notebook/domain/notebook/campaignBook';
import { cropOfRecord, dayOfCrop, type NamedCrop } from '@notebook/domain/notebook/recordCycles';
import { coveredPartOf } from '@notebook/domain/notebook/partialBook';
import { plotPartsOf } from '@notebook/domain/notebook/plotParts';
import { inStretches } from '@notebook/domain/notebook/stretches';
import type { Fertiliser } from '@notebook/domain/records/fertiliser';
import type { Irrigation } from '@notebook/domain/records/irrigation';
import { isRange } from '@notebook/domain/records/rangeParts';
import type { FieldRecord, RecordOf, RecordType } from '@notebook/domain/records/record';
import { citedIdsOf } from '@notebook/domain/rows/citations';
import { spanishDate } from '@notebook/domain/values/day';
import type { Decimal } from '@notebook/domain/values/decimal';
import type { Bookkeeping } from '@notebook/domain/values/saved';

import { nameCropsOfRecord } from '../../describe/cropOfRecordWords';
import { dated, exact, type ReportColumn, spanish } from './reportTable';

/** A row of a table: a record on all its plots, or on one of them with that one's share. */
export type Entry<Cited extends FieldRecord = FieldRecord> = {
  record: Cited;
  plots: Plot[];
  shareOf(amount: Decimal): Decimal;
};

/** What differs between the printed notebook and the CSV, whose columns are otherwise the same. */
export type Layout = {
  book: CampaignBook;
  /** A range of days has an entry for each of its stretches. */
  entriesOf<Type extends RecordType>(...types: Type[]): Entry<RecordOf<Type>>[];
  /** What names the farm in each row. A printed page has it in its header. */
  holder: ReportColumn<unknown>[];
  citePlots(plots: Plot[]): string;
  /** The holder, the date, the plots and their crop. */
  place: ReportColumn<Entry>[];
  crew<Row>(
    idsOf: (row: Row) => { applicatorId: string | null; machineId: string | null },
  ): ReportColumn<Row>[];
};

/** By the order in which they were added, so that a new one changes no other's number. */
export function numbered<Row extends Bookkeeping>(rows: Row[]): (Row & { number: number })[] {
  return [...rows].sort(bySerial).map((row, index) => ({ ...row, number: index + 1 }));
}

/** Only those that the campaign's records cite, so that adding or deleting another changes no past notebook. */
export function crewOf({
  records,
  people,
  machines,
}: CampaignBook): Pick<CampaignBook, 'people' | 'machines'> {
  const cited = new Set(records.flatMap((body) => citedIdsOf({ table: 'records', body })));
  return {
    people: people.filter(({ id }) => cited.has(id)),
    machines: machines.filter(({ id }) => cited.has(id)),
  };
}

function byId<Row extends Bookkeeping>(rows: Row[]): Map<string | null, Row & { number: number }> {
  return new Map(numbered(rows).map((row) => [row.id, row]));
}

function stretchesIn<Type extends RecordType>(book: CampaignBook, types: Type[]): RecordOf<Type>[] {
  const records: FieldRecord[] = book.records;
  return inStretches(
    records.filter((record): record is RecordOf<Type> =>
      types.some((type) => type === record.type),
    ),
    book.plotsOf,
  );
}

function isCovered({ partial }: CampaignBook, { record, plots }: Entry): boolean {
  return !partial || plots.some((plot) => partial.covers(plot, record));
}

/** A page has a range's two days in one cell. */
export const daysColumn: ReportColumn<Entry> = {
  head: 'Fecha',
  width: 16,
  cell: ({ record }) =>
    isRange(record)
      ? `${spanishDate(record.date)} a ${spanishDate(record.endDate)}`
      : dated(record.date),
};

export const rangeRemark = 'Las cantidades de un intervalo de fechas son las de todos sus días.';

/** A spreadsheet has the second in a column of its own. */
export const lastDayColumn: ReportColumn<Entry<Irrigation | Fertiliser>> = {
  head: 'Fecha de fin',
  cell: ({ record }) => dated(record.endDate),
};

export function areaColumn(
  head: string,
  width: number,
): ReportColumn<Entry<FieldRecord & { areaHa: Decimal }>> {
  return { head, width, cell: ({ record, shareOf }) => exact(shareOf(record.areaHa)) };
}

const dateColumn: ReportColumn<Entry> = {
  head: 'Fecha',
  width: 16,
  cell: ({ record }) => dated(record.date),
};

function cropColumns({ campaign }: CampaignBook): ReportColumn<Entry>[] {
  function ofPlantings(read: (planting: NamedCrop) => string | null | undefined) {
    return ({ plots, record }: Entry) => {
      const plantings = plots.map((plot) => cropOfRecord(plot, record, campaign));
      return [...new Set(plantings.map(read))].filter(Boolean).join(', ');
    };
  }

  return [
    {
      head: 'Especie',
      width: 18,
      cell: ({ plots, record }) => nameCropsOfRecord(plots, record, campaign, spanish),
    },
    { head: 'Código EPPO', cell: ofPlantings(({ crop }) => findCrop(crop)?.eppoCode) },
    { head: 'Variedad', width: 17, cell: ofPlantings(({ variety }) => variety) },
  ];
}

/** A row a record. Plots, people and machines are cited by their order numbers. */
export function printedLayout(book: CampaignBook): Layout {
  const crew = crewOf(book);
  const [plots, people, machines] = [byId(book.plots), byId(crew.people), byId(crew.machines)];

  function citePlots(cited: Plot[]): string {
    if (!book.partial && cited.length > 1 && cited.length === plots.size) return 'TODAS';
    return cited
      .map(({ id }) => plots.get(id)?.number ?? 0)
      .sort((one, other) => one - other)
      .join(', ');
  }

  return {
    book,
    entriesOf: (...types) =>
      stretchesIn(book, types)
        .map((record) => ({ record, ...coveredPartOf(book, record) }))
        .filter((entry) => isCovered(book, entry)),
    holder: [],
    citePlots,
    place: [
      { head: 'Id. parcelas', width: 14, cell: (entry) => citePlots(entry.plots) },
      ...cropColumns(book),
      daysColumn,
    ],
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

export type Holder = Pick<FarmBody, 'name' | 'holderTaxId'>;

export function holderColumns(farm: Holder): ReportColumn<unknown>[] {
  return [
    { head: 'Explotación', cell: () => farm.name },
    { head: 'NIF del titular', cell: () => farm.holderTaxId },
  ];
}

/** A row a plot, each complete in itself, so that a spreadsheet can filter and add them. */
export function spreadsheetLayout(book: CampaignBook): Layout {
  const [people, machines] = [byId(book.people), byId(book.machines)];
  const holder = holderColumns(book.farm);

  return {
    book,
    entriesOf: (...types) =>
      stretchesIn(book, types)
        .flatMap((record) => onEachPlot(record, book.plotsOf(record)))
        .filter((entry) => isCovered(book, entry)),
    holder,
    citePlots: (plots) => plots.map(({ name }) => name).join(', '),
    place: [
      ...holder,
      dateColumn,
      { head: 'Parcela', cell: ({ plots }) => plots[0]?.name ?? '' },
      {
        head: 'Referencia SIGPAC',
        cell: ({ plots: [plot], record }) =>
          plot ? knownPartOf(landOn(plot, dayOfCrop(plot, record, book.campaign)).sigpacRef) : '',
      },
      ...cropColumns(book),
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
  if (plots.length === 0) return [{ record, plots, shareOf: (amount) => amount }];
  return plotPartsOf(record, plots).map(({ plot, shareOf }) => ({
    record,
    plots: [plot],
    shareOf,
  }));
}

export function notesOf({ record }: Entry): string {
  return record.notes;
}
