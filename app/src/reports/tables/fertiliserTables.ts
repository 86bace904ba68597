import { findFertiliserMaterial } from '@notebook/domain/codes/fertiliserMaterials';
import { cropName } from '@notebook/domain/crops/crops';
import { plantingOn } from '@notebook/domain/farms/plot';
import { cycleOfRecord, dayOfCrop } from '@notebook/domain/notebook/cycles';
import { meanPerHectare, totalPerHectare } from '@notebook/domain/notebook/totals';
import { totalOfDressing } from '@notebook/domain/records/fertigationAmounts';
import { type Fertiliser, nutrientForms } from '@notebook/domain/records/fertiliser';
import type { FertiliserPlan } from '@notebook/domain/records/fertiliserPlan';
import { type Nutrients, nutrientsPerHectare } from '@notebook/domain/records/nutrients';
import { isRange } from '@notebook/domain/records/rangeParts';
import { recordsOfType } from '@notebook/domain/records/record';

import { planDetails } from '../../describe/planWords';
import { joinParts, nameIn } from '../../describe/recordWords';
import { recordTable } from './fieldTables';
import {
  daysColumn,
  type Entry,
  lastDayColumn,
  type Layout,
  notesOf,
  rangeRemark,
} from './layouts';
import {
  type Cell,
  exact,
  type ReportColumn,
  type ReportTable,
  rounded,
  spanish,
  tableOf,
  textOf,
  withRemark,
} from './reportTable';
import { fertiliserInSpanish } from './spanishNames';

const { t } = spanish;

const nutrientNames = [
  ['n', 'N'],
  ['p', 'P₂O₅'],
  ['k', 'K₂O'],
] as const;

type Dressing = Entry<Fertiliser> & {
  supplied: Nutrients | null;
  operator: string;
  machine: string;
};
type Column = ReportColumn<Dressing>;

const productColumn: Column = {
  head: 'Abono o producto',
  width: 28,
  cell: ({ record }) => fertiliserInSpanish(record),
};

const doseColumns: Column[] = [
  { head: 'Sup. (ha)', width: 10, cell: ({ record, shareOf }) => exact(shareOf(record.areaHa)) },
  productColumn,
  {
    head: 'Clase de material',
    width: 20,
    cell: ({ record }) => findFertiliserMaterial(record.materialClass)?.name.es ?? '',
  },
  { head: 'Nº de albarán', width: 15, cell: ({ record }) => record.deliveryNote },
  {
    head: 'Riqueza N / P₂O₅ / K₂O',
    width: 26,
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
];

const materialColumns: Column[] = [
  {
    head: 'Proveedor',
    width: 28,
    cell: ({ record }) => joinParts(record.supplier, record.supplierCode),
  },
  ...nutrientForms.map((form): Column => ({
    head: t(`recordFields.${form}`),
    width: 12,
    cell: ({ record }) => exact(record[form]),
  })),
];

const crewColumns: Column[] = [
  { head: 'Operario', width: 22, cell: ({ operator }) => operator },
  { head: 'Equipo', width: 18, cell: ({ machine }) => machine },
  { head: 'Nº REGFER', width: 18, cell: ({ record }) => record.contractorNumber },
];

const measureColumns: Column[] = [
  {
    head: 'Unidad de riqueza',
    width: 13,
    cell: ({ record }) => t(`recordFields.units.${record.compositionUnit}`),
  },
  { head: 'Densidad (kg/l)', width: 13, cell: ({ record }) => exact(record.density) },
  {
    head: 'Agua de fertirrigación (m³/ha)',
    width: 17,
    cell: ({ record }) => exact(record.waterM3Ha),
  },
];

/** Blank for a record that keeps only its dose. */
const totalColumns: Column[] = [
  {
    head: 'Cantidad total',
    width: 13,
    cell: ({ record, shareOf }) =>
      record.typedAmount ? exact(shareOf(totalOfDressing(record))) : '',
  },
  {
    head: 'Unidad del total',
    width: 11,
    cell: ({ record }) =>
      record.typedAmount ? t(`fertiliserTotals.units.${record.doseUnit}`) : '',
  },
];

const title = '6 Registro de fertilización';

function dressingsOf(layout: Layout): Dressing[] {
  return layout.entriesOf('fertiliser').map((entry) => ({
    ...entry,
    supplied: nutrientsPerHectare(entry.record),
    operator: nameIn(layout.book.people, entry.record.operatorId),
    machine: nameIn(layout.book.machines, entry.record.machineId),
  }));
}

export function fertiliserTable(layout: Layout): ReportTable {
  return tableOf(
    title,
    dressingsOf(layout),
    [
      ...layout.place,
      lastDayColumn,
      ...doseColumns,
      ...materialColumns,
      ...crewColumns,
      ...measureColumns,
      ...totalColumns,
    ],
    notesOf,
  );
}

/** The same columns in two tables, since a page is too narrow for them all. */
export function printedFertiliserTables(layout: Layout): ReportTable[] {
  const dressings = dressingsOf(layout);
  const doses = tableOf(title, dressings, [...layout.place, ...doseColumns], notesOf);
  const details = tableOf(
    '6 bis Procedencia, composición y aplicación de los fertilizantes',
    dressings,
    [
      { head: 'Id. parcelas', width: 14, cell: ({ plots }) => layout.citePlots(plots) },
      daysColumn,
      productColumn,
      ...(dressings.some(({ record }) => record.typedAmount) ? totalColumns : []),
      ...materialColumns,
      ...measureColumns,
      ...crewColumns,
    ],
  );
  return dressings.length > 0
    ? [
        dressings.some(({ record }) => isRange(record)) ? withRemark(doses, rangeRemark) : doses,
        withRemark(details, 'Las formas de N y de P₂O₅ van en la unidad de riqueza de su fila.'),
      ]
    : [doses];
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

  const table = recordTable('fertiliser-plan', '7.1 Plan de abonado', [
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
    ...planDetails(spanish).map(({ label, describe }): ReportColumn<Entry<FertiliserPlan>> => ({
      head: label,
      cell: ({ record }) => describe(record),
    })),
  ])(layout);
  return withRemark(
    table,
    'Lo aportado es la media de sus parcelas en el ciclo del cultivo. En una campaña cerrada, hasta su último día. Un plan con fecha de otra campaña está en el cuaderno de esa.',
  );
}
