import { areaOn } from '@notebook/domain/farms/plot';
import { perHectare } from '@notebook/domain/records/perHectare';
import type { ProductLine } from '@notebook/domain/records/productLine';
import type { Treatment } from '@notebook/domain/records/treatment';
import { spanishDate } from '@notebook/domain/values/day';
import { type Decimal, toDecimal } from '@notebook/domain/values/decimal';
import Big from 'big.js';

import { doseUnitText, safetyText } from '../../describe/limitWords';
import { describeAmount, joinParts } from '../../describe/recordWords';
import { describeDose } from '../../describe/treatmentWords';
import { describeSigner } from './advisors';
import { efficacyColumn, measureSigns, reasonColumn } from './controlColumns';
import { areaColumn, type Entry, type Layout } from './layouts';
import {
  exact,
  type ReportColumn,
  type ReportTable,
  rounded,
  spanish,
  tableOf,
} from './reportTable';
import { pestInSpanish } from './spanishNames';

const { t } = spanish;

export type LineEntry = Entry<Treatment> & { line: ProductLine };

export function lineEntriesOf(layout: Layout): LineEntry[] {
  return layout
    .entriesOf('treatment')
    .flatMap((entry) => entry.record.lines.map((line) => ({ ...entry, line })));
}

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
    areaColumn('Superficie tratada (ha)', 15),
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
    { ...reasonColumn, width: undefined },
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
      areaColumn('Superficie tratada (ha)', 15),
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
