import type { NonChemical } from '@notebook/domain/records/nonChemical';

import { joinParts } from '../../describe/recordWords';
import { efficacyColumn, reasonColumn } from './controlColumns';
import { areaColumn, type Entry, type Layout, notesOf } from './layouts';
import { exact, type ReportColumn, type ReportTable, spanish, tableOf } from './reportTable';
import { pestInSpanish } from './spanishNames';

const { t } = spanish;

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
    areaColumn('Superficie tratada (ha)', 15),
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
