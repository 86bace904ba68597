import { areaOn, plantingOn, type Plot } from '@notebook/domain/farms/plot';
import type { CampaignBook } from '@notebook/domain/notebook/campaignBook';
import { cyclesIn } from '@notebook/domain/notebook/cycles';
import { runningTotals } from '@notebook/domain/notebook/totals';
import { plotIdsIn } from '@notebook/domain/records/envelope';
import { regaCodeOf } from '@notebook/domain/records/grazing';
import { type Harvest, qualityFigures } from '@notebook/domain/records/harvest';
import type { Irrigation } from '@notebook/domain/records/irrigation';
import { perHectare } from '@notebook/domain/records/perHectare';
import { nameStage } from '@notebook/domain/records/phenology';
import { type RecordOf, recordsOfType, type RecordType } from '@notebook/domain/records/record';
import { seedKgOf, type Work } from '@notebook/domain/records/work';
import type { Decimal } from '@notebook/domain/values/decimal';
import { groupBy } from '@notebook/domain/values/groupBy';

import { describeTask, joinParts, yesOrNo } from '../../describe/recordWords';
import { type Entry, type Layout, notesOf } from './layouts';
import {
  type Cell,
  dated,
  exact,
  type ReportColumn,
  type ReportTable,
  rounded,
  spanish,
  tableOf,
  textOf,
  withRemark,
} from './reportTable';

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

/** By irrigation, the water that the plot's crop cycle had been given by the end of it. */
function waterSoFar({ ledger, campaign }: CampaignBook, plot: Plot): Map<string, Decimal> {
  const totals = cyclesIn(plot, campaign).flatMap((cycle) => {
    const irrigations = recordsOfType(ledger.recordsOfCycle(plot, cycle), 'irrigation');
    return [...runningTotals(ledger, irrigations, 'water')];
  });
  return new Map(totals);
}

/** The plots' figure where they agree, and otherwise each figure with its plots, as text. */
function oneOrEach(plots: Plot[], figureOf: (plot: Plot) => Cell, { citePlots }: Layout): Cell {
  const alike = [...groupBy(plots, (plot) => textOf(figureOf(plot)))];
  if (alike.length > 1)
    return alike.map(([figure, same]) => `${figure} (parc.\u00a0${citePlots(same)})`).join(' / ');
  return plots[0] ? figureOf(plots[0]) : '';
}

export function irrigationTable(layout: Layout): ReportTable {
  const { book } = layout;
  const watered = book.plotsOf({ plotIds: plotIdsIn(recordsOfType(book.records, 'irrigation')) });
  const soFar = new Map(watered.map((plot) => [plot.id, waterSoFar(book, plot)]));
  const entries = layout.entriesOf('irrigation').map((entry) => {
    const { record, plots } = entry;
    const total = oneOrEach(plots, (plot) => rounded(soFar.get(plot.id)?.get(record.id)), layout);
    return { ...entry, rate: perHectare(record.m3, record.areaHa), total };
  });

  function systemOf({ record, plots }: Entry<Irrigation>): string {
    const systems = plots.flatMap(
      (plot) => record.system ?? plantingOn(plot, record.date).irrigationSystem ?? [],
    );
    return [...new Set(systems)].map((system) => t(`terms.irrigationSystems.${system}`)).join(', ');
  }

  const columns: ReportColumn<(typeof entries)[number]>[] = [
    ...layout.place,
    {
      head: 'Superficie regada (ha)',
      width: 15,
      cell: ({ record, shareOf }) => exact(shareOf(record.areaHa)),
    },
    { head: 'Sistema de riego', width: 24, cell: systemOf },
    {
      head: 'Origen del agua',
      width: 18,
      cell: ({ record }) => t(`recordFields.sources.${record.source}`),
    },
    { head: 'Volumen (m³)', width: 15, cell: ({ record, shareOf }) => exact(shareOf(record.m3)) },
    { head: 'Volumen (m³/ha)', width: 15, cell: ({ rate }) => rounded(rate) },
    { head: 'Acumulado (m³/ha)', width: 30, cell: ({ total }) => total },
    { head: 'N nítrico (mg/l)', width: 13, cell: ({ record }) => exact(record.nitricNitrogen) },
    {
      head: 'P₂O₅ soluble (mg/l)',
      width: 13,
      cell: ({ record }) => exact(record.solublePhosphorus),
    },
    { head: 'Duración (min)', cell: ({ record }) => exact(record.durationMin) },
  ];
  return withRemark(
    tableOf('8 Riego', entries, columns, notesOf),
    'El acumulado es el del ciclo del cultivo, sobre toda la parcela. No incluye el agua de fertirrigación, que está en el apartado 6 bis.',
  );
}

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
