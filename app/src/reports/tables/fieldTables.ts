import { findFertiliserMaterial } from '@notebook/domain/codes/fertiliserMaterials';
import { cropName } from '@notebook/domain/crops/crops';
import { plantingOn, type Plot } from '@notebook/domain/farms/plot';
import type { CampaignBook } from '@notebook/domain/notebook/campaignBook';
import { cycleOfRecord, cyclesIn, dayOfCrop } from '@notebook/domain/notebook/cycles';
import { meanPerHectare, runningTotals, totalPerHectare } from '@notebook/domain/notebook/totals';
import { plotIdsIn } from '@notebook/domain/records/envelope';
import { type Fertiliser, nutrientForms } from '@notebook/domain/records/fertiliser';
import type { FertiliserPlan } from '@notebook/domain/records/fertiliserPlan';
import type { Irrigation } from '@notebook/domain/records/irrigation';
import { type Nutrients, nutrientsPerHectare } from '@notebook/domain/records/nutrients';
import { perHectare } from '@notebook/domain/records/perHectare';
import { nameStage } from '@notebook/domain/records/phenology';
import { type RecordOf, recordsOfType, type RecordType } from '@notebook/domain/records/record';
import type { Decimal } from '@notebook/domain/values/decimal';

import { describeTask, joinParts, nameIn, yesOrNo } from '../../describe/recordWords';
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
} from './reportTable';

const { t } = spanish;

function recordTable<Type extends RecordType>(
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
  { head: 'Cliente', width: 34, cell: ({ record }) => record.buyer },
  { head: 'NIF del cliente', width: 17, cell: ({ record }) => record.buyerTaxId },
  { head: 'Dirección', width: 34, cell: ({ record }) => record.buyerAddress },
  { head: 'Nº de RGSEAA', width: 19, cell: ({ record }) => record.buyerRegisterNumber },
]);

const nutrientNames = [
  ['n', 'N'],
  ['p', 'P₂O₅'],
  ['k', 'K₂O'],
] as const;

export function fertiliserTable(layout: Layout): ReportTable {
  type Column = ReportColumn<Entry<Fertiliser> & { supplied: Nutrients | null }>;
  const entries = layout
    .entriesOf('fertiliser')
    .map((entry) => ({ ...entry, supplied: nutrientsPerHectare(entry.record) }));

  const columns: Column[] = [
    ...layout.place,
    { head: 'Sup. (ha)', width: 10, cell: ({ record, shareOf }) => exact(shareOf(record.areaHa)) },
    { head: 'Abono o producto', width: 28, cell: ({ record }) => record.product },
    {
      head: 'Clase de material',
      width: 20,
      cell: ({ record }) => findFertiliserMaterial(record.materialClass)?.name.es ?? '',
    },
    { head: 'Nº de albarán', width: 15, cell: ({ record }) => record.deliveryNote },
    {
      head: 'Riqueza N / P₂O₅ / K₂O',
      width: 22,
      cell: ({ record }) =>
        `${[record.n, record.p, record.k].map(exact).map(textOf).join(' / ')} ${t(`recordFields.units.${record.compositionUnit}`)}`,
    },
    { head: 'Dosis', width: 10, cell: ({ record }) => exact(record.dose) },
    { head: 'Unidad', width: 11, cell: ({ record }) => t(`recordFields.units.${record.doseUnit}`) },
    ...nutrientNames.map(([key, name]): Column => ({
      head: `${name} (kg/ha)`,
      width: 12,
      cell: ({ supplied }) => rounded(supplied?.[key]),
    })),
    {
      head: 'Tipo',
      width: 15,
      cell: ({ record }) => record.kind && t(`recordFields.kinds.${record.kind}`),
    },
    { head: 'Método', width: 20, cell: ({ record }) => t(`recordFields.methods.${record.method}`) },
    {
      head: 'Proveedor',
      width: 22,
      cell: ({ record }) => joinParts(record.supplier, record.supplierCode),
    },
    ...nutrientForms.map((form): Column => ({
      head: t(`recordFields.${form}`),
      cell: ({ record }) => exact(record[form]),
    })),
    { head: 'Operario', cell: ({ record }) => nameIn(layout.book.people, record.operatorId) },
    { head: 'Equipo', cell: ({ record }) => nameIn(layout.book.machines, record.machineId) },
    { head: 'Nº REGFER', cell: ({ record }) => record.contractorNumber },
  ];
  return tableOf('6 Registro de fertilización', entries, columns, notesOf);
}

export function fertiliserPlanTable(layout: Layout): ReportTable {
  const { ledger } = layout.book;

  /** What the plan's crop has been given, on all its plots together. */
  function supplied({ plots, record }: Entry<FertiliserPlan>, nutrient: keyof Nutrients): Cell {
    if (plots.length === 0) return '';
    const totals = plots.map((plot) => {
      const records = ledger.recordsOfCycle(plot, cycleOfRecord(plot, record));
      const { areaHa } = plantingOn(plot, dayOfCrop(plot, record, layout.book.campaign));
      return {
        rate: totalPerHectare(ledger, recordsOfType(records, 'fertiliser'), nutrient),
        areaHa,
      };
    });
    return rounded(meanPerHectare(totals));
  }

  const nutrientColumns = nutrientNames.flatMap(
    ([key, name]): ReportColumn<Entry<FertiliserPlan>>[] => [
      { head: `${name} recomendado (kg/ha)`, width: 20, cell: ({ record }) => exact(record[key]) },
      { head: `${name} aportado (kg/ha)`, width: 16, cell: (entry) => supplied(entry, key) },
    ],
  );

  return recordTable('fertiliser-plan', '7.1 Plan de abonado', [
    {
      head: 'Producción esperada (kg/ha)',
      width: 18,
      cell: ({ record }) => exact(record.expectedYieldKgHa),
    },
    {
      head: 'Cultivo precedente',
      width: 22,
      cell: ({ record }) => cropName(record.previousCrop, 'es'),
    },
    ...nutrientColumns,
  ])(layout);
}

/** By irrigation, the water that the plot's crop cycle had been given by the end of it. */
function waterSoFar({ ledger, campaign }: CampaignBook, plot: Plot): Map<string, Decimal> {
  const totals = cyclesIn(plot, campaign).flatMap((cycle) => {
    const irrigations = recordsOfType(ledger.recordsOfCycle(plot, cycle), 'irrigation');
    return [...runningTotals(ledger, irrigations, 'water')];
  });
  return new Map(totals);
}

/** The plots' figure where they agree, and otherwise each one's, as text. */
function oneOrEach(figures: Cell[]): Cell {
  const texts = [...new Set(figures.map(textOf))];
  return texts.length > 1 ? texts.join(' / ') : (figures[0] ?? '');
}

export function irrigationTable(layout: Layout): ReportTable {
  const { book } = layout;
  const watered = book.plotsOf({ plotIds: plotIdsIn(recordsOfType(book.records, 'irrigation')) });
  const soFar = new Map(watered.map((plot) => [plot.id, waterSoFar(book, plot)]));
  const entries = layout.entriesOf('irrigation').map((entry) => {
    const { record, plots } = entry;
    const totals = plots.map((plot) => rounded(soFar.get(plot.id)?.get(record.id)));
    return { ...entry, rate: perHectare(record.m3, record.areaHa), totals };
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
    { head: 'Acumulado (m³/ha)', width: 20, cell: ({ totals }) => oneOrEach(totals) },
    { head: 'N nítrico (mg/l)', width: 13, cell: ({ record }) => exact(record.nitricNitrogen) },
    {
      head: 'P₂O₅ soluble (mg/l)',
      width: 13,
      cell: ({ record }) => exact(record.solublePhosphorus),
    },
    { head: 'Duración (min)', cell: ({ record }) => exact(record.durationMin) },
  ];
  return tableOf('8 Riego', entries, columns, notesOf);
}

export const grazingTable = recordTable('grazing', '9.1 Pastoreo', [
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
  { head: 'REGA', width: 22, cell: ({ record }) => record.regaCode },
  { head: 'Nº de animales', width: 14, cell: ({ record }) => exact(record.headCount) },
  {
    head: 'Animales propios',
    width: 14,
    cell: ({ record }) => yesOrNo(record.ownAnimals, spanish),
  },
]);

export const workTable = recordTable('work', 'Labores culturales', [
  { head: 'Labor', width: 40, cell: ({ record }) => describeTask(record, spanish) },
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
