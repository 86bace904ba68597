import { findFertiliserMaterial } from '@notebook/domain/codes/fertiliserMaterials';
import { isDoseWorkedOut, totalOfDressing } from '@notebook/domain/records/fertigationAmounts';
import { type Fertiliser, nutrientForms } from '@notebook/domain/records/fertiliser';
import {
  type Nutrients,
  nutrients,
  nutrientsPerHectare,
  nutrientSymbols,
} from '@notebook/domain/records/nutrients';
import { isRange } from '@notebook/domain/records/rangeParts';

import { joinParts, nameIn } from '../../describe/recordWords';
import {
  areaColumn,
  daysColumn,
  type Entry,
  lastDayColumn,
  type Layout,
  notesOf,
  rangeRemark,
} from './layouts';
import {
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
  areaColumn('Sup. (ha)', 10),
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
  {
    head: 'Dosis',
    width: 10,
    cell: ({ record }) => (isDoseWorkedOut(record) ? rounded : exact)(record.dose),
  },
  { head: 'Unidad', width: 11, cell: ({ record }) => t(`recordFields.units.${record.doseUnit}`) },
  ...nutrients.map((key): Column => ({
    head: `${nutrientSymbols[key]} (kg/ha)`,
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
