import type { TreatedSeed } from '@notebook/domain/records/treatedSeed';
import Big from 'big.js';

import { efficacyColumn, measureSigns } from './controlColumns';
import { areaColumn, type Entry, type Layout, notesOf } from './layouts';
import {
  exact,
  type ReportColumn,
  type ReportTable,
  rounded,
  spanish,
  tableOf,
} from './reportTable';

const { t } = spanish;

export function treatedSeedTable(layout: Layout): ReportTable {
  const columns: ReportColumn<Entry<TreatedSeed>>[] = [
    ...layout.place,
    areaColumn('Superficie sembrada (ha)', 16),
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
