import { areaOn } from '@notebook/domain/farms/plot';
import type { NonChemical } from '@notebook/domain/records/nonChemical';
import { perHectare } from '@notebook/domain/records/perHectare';
import type { ProductLine } from '@notebook/domain/records/productLine';
import { recordsOfType } from '@notebook/domain/records/record';
import type { StoreTreatment } from '@notebook/domain/records/storeTreatment';
import type { TreatedSeed } from '@notebook/domain/records/treatedSeed';
import type { Efficacy, Justification, Treatment } from '@notebook/domain/records/treatment';
import { spanishDate } from '@notebook/domain/values/day';
import { type Decimal, toDecimal } from '@notebook/domain/values/decimal';
import Big from 'big.js';

import { doseUnitText, safetyText } from '../../describe/limitWords';
import { describeAmount, joinParts } from '../../describe/recordWords';
import { describeDose } from '../../describe/treatmentWords';
import { describeSigner } from './advisors';
import { type Entry, type Layout, notesOf } from './layouts';
import {
  dated,
  exact,
  type ReportColumn,
  type ReportTable,
  rounded,
  spanish,
  tableOf,
} from './reportTable';
import { pestInSpanish } from './spanishNames';

const { t } = spanish;

/** Alone in a cell, a small l would pass for a one. */
const measureSigns = { l: 'L', kg: 'kg', units: t('catalogue.units') };

export type LineEntry = Entry<Treatment> & { line: ProductLine };

export function lineEntriesOf(layout: Layout): LineEntry[] {
  return layout
    .entriesOf('treatment')
    .flatMap((entry) => entry.record.lines.map((line) => ({ ...entry, line })));
}

type Controlled = { record: { justification: Justification | null } };

export const reasonColumn: ReportColumn<Controlled> = {
  head: 'Justificación de la actuación',
  width: 24,
  cell: ({ record }: Controlled): string | null =>
    record.justification && t(`terms.justifications.${record.justification}`),
};
const efficacyColumn: ReportColumn<{ record: { efficacy: Efficacy | null } }> = {
  head: 'Eficacia',
  width: 12,
  cell: ({ record }) => record.efficacy && t(`terms.efficacies.${record.efficacy}`),
};

export function describeWeather({ sky, windSpeed, temperatureC }: Treatment): string {
  return joinParts(
    sky ? t(`treatments.skies.${sky}`) : '',
    describeAmount(windSpeed, 'm/s', spanish),
    describeAmount(temperatureC, '°C', spanish),
  );
}

/** A total is cut short before it is shared, and not after, so that its parts add up to it. */
function toMillionths(total: Decimal): Decimal {
  return toDecimal(new Big(total).round(6));
}

export function treatmentTable(layout: Layout): ReportTable {
  const columns: ReportColumn<LineEntry>[] = [
    ...layout.place,
    { head: 'Hora', width: 9, cell: ({ record }) => record.startTime },
    { head: 'BBCH', width: 10, cell: ({ record }) => record.stageCode },
    {
      head: 'Superficie tratada (ha)',
      width: 15,
      cell: ({ record, shareOf }) => exact(shareOf(record.areaHa)),
    },
    { head: 'Problema fitosanitario', width: 26, cell: ({ line }) => pestInSpanish(line) },
    ...layout.crew<LineEntry>(({ record }) => record),
    { head: 'Nombre comercial', width: 24, cell: ({ line }) => line.productName },
    { head: 'Sustancia activa', width: 23, cell: ({ line }) => line.substances.join(' + ') },
    { head: 'Nº registro', width: 15, cell: ({ line }) => line.regNo },
    { head: 'Dosis', width: 10, cell: ({ line }) => exact(line.doseValue) },
    {
      head: 'Unidad de dosis',
      width: 12,
      cell: ({ line }) => doseUnitText(line.doseUnit, spanish),
    },
    {
      head: 'Cantidad por ha',
      width: 14,
      cell: ({ line, record }) => rounded(perHectare(line.totalProduct, record.areaHa)),
    },
    {
      head: 'Cantidad total',
      width: 14,
      cell: ({ line, shareOf }) => exact(shareOf(toMillionths(line.totalProduct))),
    },
    { head: 'Unidad', width: 11, cell: ({ line }) => measureSigns[line.totalMeasure] },
    efficacyColumn,
    {
      head: 'Caldo (l)',
      cell: ({ record, shareOf }) =>
        exact(record.tankVolumeL && shareOf(toMillionths(record.tankVolumeL))),
    },
    { head: 'Plazo de seguridad', cell: ({ line }) => safetyText(line.safetyDays, spanish) },
    { head: 'Justificación de la actuación', cell: reasonColumn.cell },
    { head: 'Asesor', cell: ({ record }) => describeSigner(layout.book.signerOf(record)) },
    { head: 'Tiempo', cell: ({ record }) => describeWeather(record) },
  ];
  return tableOf(
    '3.1 Registro de actuaciones fitosanitarias de la parcela',
    lineEntriesOf(layout),
    columns,
    remarksOn,
  );
}

/** The record's own remarks go with its last product, and so are printed once. */
function remarksOn({ record, line }: LineEntry): string {
  const outside =
    line.origin.kind === 'outside'
      ? `${t('terms.outsideCatalogue')}: ${t(`terms.outsideReasons.${line.origin.reason}`)}`
      : '';
  const drained = record.drainedOn ? `Fecha de seca: ${spanishDate(record.drainedOn)}` : '';
  return line === record.lines.at(-1) ? joinParts(outside, drained, record.notes) : outside;
}

/** For a farm with no advisor, whose notebook has the reasons nowhere else. */
export function reasonTables(layout: Layout): ReportTable[] {
  const reasoned = lineEntriesOf(layout).filter(({ record }) => record.justification);
  const table = tableOf('3.1 Justificación de las actuaciones', reasoned, [
    ...layout.place,
    { head: 'Plaga', width: 40, cell: ({ line }) => pestInSpanish(line) },
    { head: 'Nombre comercial', width: 30, cell: ({ line }) => line.productName },
    reasonColumn,
  ]);
  return reasoned.length > 0 ? [table] : [];
}

export function advisedTable(layout: Layout): ReportTable {
  return tableOf(
    '3.1 bis Actuaciones objeto de asesoramiento: alternativas químicas',
    lineEntriesOf(layout),
    [
      ...layout.place,
      {
        head: 'Superficie cultivada (ha)',
        width: 15,
        cell: ({ plots, record }) => exact(areaOn(plots, record.date)),
      },
      {
        head: 'Superficie tratada (ha)',
        width: 15,
        cell: ({ record, shareOf }) => exact(shareOf(record.areaHa)),
      },
      { head: 'Plaga', width: 30, cell: ({ line }) => pestInSpanish(line) },
      reasonColumn,
      { head: 'Nombre comercial', width: 26, cell: ({ line }) => line.productName },
      { head: 'Nº registro', width: 15, cell: ({ line }) => line.regNo },
      { head: 'Dosis utilizada', width: 16, cell: ({ line }) => describeDose(line, spanish) },
      efficacyColumn,
      {
        head: 'Validación del asesor',
        width: 40,
        cell: ({ record }) => describeSigner(layout.book.signerOf(record)) || 'Sin firma',
      },
    ],
  );
}

/** In one cell, since the page has no room for a column each. */
function meansOf(record: NonChemical): string {
  const {
    organism = '',
    basicSubstance = '',
    tradeName = '',
    supplier = '',
    lot = '',
    mdfNumber = '',
  } = record;
  return joinParts(
    organism,
    basicSubstance,
    tradeName,
    supplier,
    lot && `lote ${lot}`,
    mdfNumber && `MDF ${mdfNumber}`,
  );
}

export function nonChemicalTable(layout: Layout): ReportTable {
  const columns: ReportColumn<Entry<NonChemical>>[] = [
    ...layout.place,
    {
      head: 'Superficie tratada (ha)',
      width: 15,
      cell: ({ record, shareOf }) => exact(shareOf(record.areaHa)),
    },
    { head: 'Plaga', width: 28, cell: ({ record }) => pestInSpanish(record) },
    reasonColumn,
    {
      head: 'Tipo de medida',
      width: 30,
      cell: ({ record }) => t(`occasional.measures.${record.measure}`),
    },
    { head: 'Medio empleado', width: 44, isRare: true, cell: ({ record }) => meansOf(record) },
    { head: 'Organismo', cell: ({ record }) => record.organism ?? '' },
    { head: 'Sustancia básica', cell: ({ record }) => record.basicSubstance ?? '' },
    { head: 'Nombre comercial', cell: ({ record }) => record.tradeName ?? '' },
    { head: 'Proveedor', cell: ({ record }) => record.supplier ?? '' },
    { head: 'Lote', cell: ({ record }) => record.lot ?? '' },
    { head: 'Nº MDF', cell: ({ record }) => record.mdfNumber ?? '' },
    {
      head: 'Intensidad',
      width: 15,
      cell: ({ record: { intensity, intensityUnit }, shareOf }) =>
        exact(intensity && intensityUnit === 'units' ? shareOf(intensity) : intensity),
    },
    {
      head: 'Unidad',
      width: 15,
      cell: ({ record }) => record.intensity && t(`recordFields.units.${record.intensityUnit}`),
    },
    ...layout.crew<Entry<NonChemical>>(({ record }) => record),
    efficacyColumn,
  ];
  return tableOf(
    '3.1 bis Alternativas no químicas',
    layout.entriesOf('non-chemical'),
    columns,
    notesOf,
  );
}

export function treatedSeedTable(layout: Layout): ReportTable {
  const columns: ReportColumn<Entry<TreatedSeed>>[] = [
    ...layout.place,
    {
      head: 'Superficie sembrada (ha)',
      width: 16,
      cell: ({ record, shareOf }) => exact(shareOf(record.areaHa)),
    },
    {
      head: 'Cantidad de semilla (kg)',
      width: 16,
      cell: ({ record, shareOf }) => exact(shareOf(record.seedKg)),
    },
    { head: 'Nombre comercial', width: 26, cell: ({ record }) => record.productName },
    { head: 'Materia activa', width: 24, cell: ({ record }) => record.substance },
    { head: 'Nº registro', width: 15, cell: ({ record }) => record.regNo },
    { head: 'Lote', width: 15, cell: ({ record }) => record.lot },
    {
      head: 'Origen',
      width: 28,
      cell: ({ record }) => t(`occasional.treatmentPlaces.${record.treatedAt}`),
    },
    {
      head: 'Cantidad de producto',
      width: 15,
      cell: ({ record, shareOf }) => exact(record.totalProduct && shareOf(record.totalProduct)),
    },
    {
      head: 'Unidad',
      width: 11,
      cell: ({ record }) => record.totalProduct && measureSigns[record.totalMeasure],
    },
    {
      head: 'Cantidad por t de semilla',
      width: 15,
      cell: ({ record: { totalProduct, seedKg } }) =>
        rounded(totalProduct && new Big(totalProduct).times(1000).div(seedKg)),
    },
    efficacyColumn,
  ];
  return tableOf(
    '3.2 Registro de uso de semilla tratada',
    layout.entriesOf('treated-seed'),
    columns,
    notesOf,
  );
}

const storeHeads = {
  produce: ['3.3 Registro de tratamientos postcosecha', 'Producto vegetal tratado'],
  store: [
    '3.4 Registro de tratamientos de los locales de almacenamiento',
    'Local tratado (tipo y dirección)',
  ],
  vehicle: [
    '3.5 Registro de tratamientos de los medios de transporte',
    'Vehículo tratado (tipo, modelo y matrícula)',
  ],
  all: [
    'Tratamientos postcosecha, de locales y de vehículos',
    'Producto, local o vehículo tratado',
  ],
} as const;

export function storeTable(layout: Layout, target: keyof typeof storeHeads = 'all'): ReportTable {
  const [title, subject] = storeHeads[target];
  const records = recordsOfType(layout.book.records, 'store-treatment').filter(
    (record) => target === 'all' || record.target === target,
  );

  const columns: ReportColumn<StoreTreatment>[] = [
    ...layout.holder,
    { head: 'Fecha', width: 14, cell: ({ date }) => dated(date) },
    { head: subject, width: 45, cell: ({ description }) => description },
    {
      head: 'Nº del local en el REA',
      width: target === 'store' ? 15 : undefined,
      cell: (record) => (record.target === 'store' ? String(record.targetCode ?? '') : ''),
    },
    { head: 'Problemática fitosanitaria', width: 32, cell: pestInSpanish },
    { ...reasonColumn, cell: (record) => reasonColumn.cell({ record }) },
    {
      head: 'Cantidad o volumen tratado',
      width: 18,
      cell: ({ amountTreated }) => exact(amountTreated),
    },
    {
      head: 'Unidad tratada',
      width: 11,
      cell: (record) => t(`occasional.targetUnits.${record.target}`),
    },
    { head: 'Nombre comercial', width: 30, cell: ({ productName }) => productName },
    { head: 'Nº registro', width: 15, cell: ({ regNo }) => regNo },
    { head: 'Cantidad utilizada', width: 14, cell: ({ totalProduct }) => exact(totalProduct) },
    { head: 'Unidad', width: 11, cell: ({ totalMeasure }) => measureSigns[totalMeasure] },
    {
      head: 'Cantidad por unidad tratada',
      width: 16,
      cell: ({ totalProduct, amountTreated }) => rounded(new Big(totalProduct).div(amountTreated)),
    },
    ...layout.crew<StoreTreatment>((record) => record),
    { head: 'Eficacia', width: 12, cell: (record) => efficacyColumn.cell({ record }) },
  ];
  return tableOf(title, records, columns, ({ notes }) => notes);
}
