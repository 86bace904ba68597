import { recordsOfType } from '@notebook/domain/records/record';
import type { StoreTreatment } from '@notebook/domain/records/storeTreatment';
import Big from 'big.js';

import { efficacyColumn, measureSigns, reasonColumn } from './controlColumns';
import type { Layout } from './layouts';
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

export function storeTreatmentTable(
  layout: Layout,
  target: keyof typeof storeHeads = 'all',
): ReportTable {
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
    { ...efficacyColumn, cell: (record) => efficacyColumn.cell({ record }) },
  ];
  return tableOf(title, records, columns, ({ notes }) => notes);
}
