import { areaOn } from '@notebook/domain/farms/plot';
import { regaCodeOf } from '@notebook/domain/records/grazing';
import { type Harvest, qualityFigures } from '@notebook/domain/records/harvest';
import { nameStage } from '@notebook/domain/records/phenology';
import type { RecordOf, RecordType } from '@notebook/domain/records/record';
import { seedKgOf, type Work } from '@notebook/domain/records/work';

import { describeTask, joinParts, yesOrNo } from '../../describe/recordWords';
import { type Entry, type Layout, notesOf } from './layouts';
import { dated, exact, type ReportColumn, type ReportTable, spanish, tableOf } from './reportTable';

const { t } = spanish;

export function recordTable<Type extends RecordType>(
  type: Type,
  title: string,
  columns: ReportColumn<Entry<RecordOf<Type>>>[],
): (layout: Layout) => ReportTable {
  return (layout) => tableOf(title, layout.entriesOf(type), [...layout.place, ...columns], notesOf);
}

export const analysisTable = recordTable('analysis', '4 Registro de análisis', [
  {
    head: 'Material analizado',
    width: 16,
    cell: ({ record }) => t(`occasional.materials.${record.material}`),
  },
  {
    head: 'Tipo de análisis',
    width: 20,
    cell: ({ record }) => t(`occasional.analysisKinds.${record.kind}`),
  },
  { head: 'Nº boletín', width: 16, cell: ({ record }) => record.reportNumber },
  {
    head: 'Laboratorio (nombre y dirección)',
    width: 45,
    cell: ({ record }) => joinParts(record.laboratory, record.laboratoryAddress),
  },
  {
    head: 'Sustancias activas detectadas o resultados',
    width: 60,
    cell: ({ record }) => record.results,
  },
]);

export const harvestTable = recordTable('harvest', '5 Registro de cosecha', [
  { head: 'Cosecha o siega', width: 13, cell: ({ record }) => (record.mown ? 'Siega' : 'Cosecha') },
  { head: 'Cantidad (kg)', width: 15, cell: ({ record, shareOf }) => exact(shareOf(record.kg)) },
  { head: 'Nº de albarán o factura', width: 20, cell: ({ record }) => record.deliveryNote },
  { head: 'Nº de lote', width: 20, cell: ({ record }) => record.lot },
  ...qualityFigures.map((figure): ReportColumn<Entry<Harvest>> => ({
    head: `${t(`tickets.figures.${figure}`)} (${t(`tickets.units.${figure}`)})`,
    width: 13,
    isRare: true,
    cell: ({ record }) => exact(record[figure]),
  })),
  { head: 'Categoría', width: 15, isRare: true, cell: ({ record }) => record.grade ?? '' },
  { head: 'Cliente', width: 34, cell: ({ record }) => record.buyer },
  { head: 'NIF del cliente', width: 17, cell: ({ record }) => record.buyerTaxId },
  { head: 'Dirección', width: 34, cell: ({ record }) => record.buyerAddress },
  { head: 'Nº de RGSEAA', width: 19, cell: ({ record }) => record.buyerRegisterNumber },
]);

export function grazingTable(layout: Layout): ReportTable {
  return recordTable('grazing', '9.1 Pastoreo', [
    {
      head: 'Fecha de fin',
      width: 16,
      cell: ({ record }) => (record.endDate ? dated(record.endDate) : 'En curso'),
    },
    {
      head: 'Especie animal',
      width: 18,
      cell: ({ record }) => t(`recordFields.speciesNames.${record.species}`),
    },
    { head: 'REGA', width: 22, cell: ({ record }) => regaCodeOf(record, layout.book.farm) },
    { head: 'Nº de animales', width: 14, cell: ({ record }) => exact(record.headCount) },
    {
      head: 'Animales propios',
      width: 14,
      cell: ({ record }) => yesOrNo(record.ownAnimals, spanish),
    },
  ])(layout);
}

const seedColumns: ReportColumn<Entry<Work>>[] = [
  { head: 'Variedad sembrada', width: 18, cell: ({ record }) => record.variety ?? '' },
  { head: 'Dosis de siembra', width: 13, cell: ({ record }) => exact(record.seedRate) },
  {
    head: 'Unidad',
    width: 15,
    cell: ({ record: { seedRate, seedRateUnit } }) =>
      seedRate && seedRateUnit ? t(`sowing.units.${seedRateUnit}`) : '',
  },
  {
    head: 'Semilla (kg)',
    width: 13,
    cell: ({ record, plots, shareOf }) =>
      exact(record.seedKg ? shareOf(record.seedKg) : seedKgOf(record, areaOn(plots, record.date))),
  },
  { head: 'Lote', width: 16, cell: ({ record }) => record.lot ?? '' },
  {
    head: 'Procedencia',
    cell: ({ record: { seedOrigin } }) => (seedOrigin ? t(`sowing.origins.${seedOrigin}`) : ''),
  },
  { head: 'Fecha de compra', cell: ({ record }) => dated(record.boughtOn) },
  {
    head: 'Tratamiento de la semilla',
    cell: ({ record: { seedState } }) => (seedState ? t(`sowing.states.${seedState}`) : ''),
  },
];

export const workTable = recordTable('work', 'Labores culturales', [
  { head: 'Labor', width: 40, cell: ({ record }) => describeTask(record, spanish) },
  ...seedColumns.map((column) => ({ ...column, isRare: true })),
  {
    head: 'Horas',
    width: 12,
    cell: ({ record, shareOf }) => exact(record.hours && shareOf(record.hours)),
  },
  { head: 'Trabajadores', width: 14, cell: ({ record }) => exact(record.workers) },
]);

export const phenologyTable = recordTable('phenology', 'Fenología', [
  { head: 'BBCH', width: 10, cell: ({ record }) => record.stageCode },
  { head: 'Estado', width: 56, cell: ({ record, plots }) => nameStage(record, plots, 'es') },
]);
