import { kilosPerHectareByPlot } from '@notebook/domain/checks/plotRecords';
import { findFertiliserMaterial } from '@notebook/domain/codes/fertiliserMaterials';
import { cropName } from '@notebook/domain/crops/crops';
import { translateStage } from '@notebook/domain/crops/stages';
import { areaOn, plantingOn, type Plot } from '@notebook/domain/farms/plot';
import { type Fertiliser, nutrientForms } from '@notebook/domain/records/fertiliser';
import type { FertiliserPlan } from '@notebook/domain/records/fertiliserPlan';
import type { Irrigation } from '@notebook/domain/records/irrigation';
import { type Nutrients, nutrientsPerHectare } from '@notebook/domain/records/nutrients';
import { perHectare } from '@notebook/domain/records/perHectare';
import { type RecordOf, recordsOfType, type RecordType } from '@notebook/domain/records/record';
import { spanishDate } from '@notebook/domain/values/day';
import { sum, toDecimal } from '@notebook/domain/values/decimal';
import Big from 'big.js';

import { describeTask, joinParts, nameIn, yesOrNo } from '../../describe/recordWords';
import { type Entry, type Layout, notesOf } from './layouts';
import {
  exact,
  type Register,
  type RegisterColumn,
  rounded,
  spanish,
  tableOf,
} from './reportTable';

const { t } = spanish;

function registerOf<Type extends RecordType>(
  type: Type,
  title: string,
  columns: RegisterColumn<Entry<RecordOf<Type>>>[],
): (layout: Layout) => Register {
  return (layout) => tableOf(title, layout.entriesOf(type), [...layout.place, ...columns], notesOf);
}

export const analysisRegister = registerOf('analysis', '4 Registro de análisis', [
  ['Material analizado', 16, ({ record }) => t(`registers.materials.${record.material}`)],
  ['Tipo de análisis', 20, ({ record }) => t(`registers.analysisKinds.${record.kind}`)],
  ['Nº boletín', 16, ({ record }) => record.reportNumber],
  [
    'Laboratorio (nombre y dirección)',
    45,
    ({ record }) => joinParts(record.laboratory, record.laboratoryAddress),
  ],
  ['Sustancias activas detectadas o resultados', 60, ({ record }) => record.results],
]);

export const harvestRegister = registerOf('harvest', '5 Registro de cosecha', [
  ['Cosecha o siega', 13, ({ record }) => (record.mown ? 'Siega' : 'Cosecha')],
  ['Cantidad (kg)', 15, ({ record, shareOf }) => exact(shareOf(record.kg))],
  ['Nº de albarán o factura', 20, ({ record }) => record.deliveryNote],
  ['Nº de lote', 20, ({ record }) => record.lot],
  ['Cliente', 34, ({ record }) => record.buyer],
  ['NIF del cliente', 17, ({ record }) => record.buyerTaxId],
  ['Dirección', 34, ({ record }) => record.buyerAddress],
  ['Nº de RGSEAA', 19, ({ record }) => record.buyerRegisterNumber],
]);

const nutrientNames = [
  ['n', 'N'],
  ['p', 'P₂O₅'],
  ['k', 'K₂O'],
] as const;

export function fertiliserRegister(layout: Layout): Register {
  type Column = RegisterColumn<Entry<Fertiliser> & { supplied: Nutrients | null }>;
  const entries = layout
    .entriesOf('fertiliser')
    .map((entry) => ({ ...entry, supplied: nutrientsPerHectare(entry.record) }));

  const columns: Column[] = [
    ...layout.place,
    ['Sup. (ha)', 10, ({ record, shareOf }) => exact(shareOf(record.areaHa))],
    ['Abono o producto', 28, ({ record }) => record.product],
    [
      'Clase de material',
      20,
      ({ record }) => findFertiliserMaterial(record.materialClass)?.name.es ?? '',
    ],
    ['Nº de albarán', 15, ({ record }) => record.deliveryNote],
    [
      'Riqueza N / P₂O₅ / K₂O',
      22,
      ({ record }) =>
        `${[record.n, record.p, record.k].map(exact).join(' / ')} ${t(`recordFields.units.${record.compositionUnit}`)}`,
    ],
    ['Dosis', 10, ({ record }) => exact(record.dose)],
    ['Unidad', 11, ({ record }) => t(`recordFields.units.${record.doseUnit}`)],
    ...nutrientNames.map(([key, name]): Column => [
      `${name} (kg/ha)`,
      12,
      ({ supplied }) => rounded(supplied?.[key]),
    ]),
    ['Tipo', 15, ({ record }) => record.kind && t(`recordFields.kinds.${record.kind}`)],
    ['Método', 20, ({ record }) => t(`recordFields.methods.${record.method}`)],
    ['Proveedor', 22, ({ record }) => joinParts(record.supplier, record.supplierCode)],
    ...nutrientForms.map((form): Column => [
      t(`recordFields.${form}`),
      null,
      ({ record }) => exact(record[form]),
    ]),
    ['Operario', null, ({ record }) => nameIn(layout.book.people, record.operatorId)],
    ['Equipo', null, ({ record }) => nameIn(layout.book.machines, record.machineId)],
    ['Nº REGFER', null, ({ record }) => record.contractorNumber],
  ];
  return tableOf('6 Registro de fertilización', entries, columns, notesOf);
}

export function fertiliserPlanRegister(layout: Layout): Register {
  const { book } = layout;
  const dressings = recordsOfType(book.records, 'fertiliser');

  const nutrientColumns = nutrientNames.flatMap(
    ([key, name]): RegisterColumn<Entry<FertiliserPlan>>[] => {
      const rates = kilosPerHectareByPlot(
        book,
        dressings,
        (dressing) => nutrientsPerHectare(dressing)?.[key] ?? null,
      );
      const meanRate = ({ plots, record: { date } }: Entry) =>
        perHectare(
          sum(plots.map((plot) => toDecimal(rates.get(plot)?.times(areaOn([plot], date)) ?? 0))),
          areaOn(plots, date),
        );

      return [
        [`${name} recomendado (kg/ha)`, 20, ({ record }) => exact(record[key])],
        [
          `${name} aportado (kg/ha)`,
          16,
          (entry) => (entry.plots.length > 0 ? rounded(meanRate(entry)) : ''),
        ],
      ];
    },
  );

  return registerOf('fertiliser-plan', '7.1 Plan de abonado', [
    ['Producción esperada (kg/ha)', 18, ({ record }) => exact(record.expectedYieldKgHa)],
    ['Cultivo precedente', 22, ({ record }) => cropName(record.previousCrop, 'es')],
    ...nutrientColumns,
  ])(layout);
}

export function irrigationRegister(layout: Layout): Register {
  const soFar = new Map<Plot, Big>();
  const entries = layout.entriesOf('irrigation').map((entry) => {
    const rate = perHectare(entry.record.m3, entry.record.areaHa);
    for (const plot of entry.plots) soFar.set(plot, new Big(rate).plus(soFar.get(plot) ?? 0));
    return {
      ...entry,
      rate,
      totals: [...new Set(entry.plots.map((plot) => rounded(soFar.get(plot))))],
    };
  });

  function systemOf({ record, plots }: Entry<Irrigation>): string {
    const systems = plots.flatMap(
      (plot) => record.system ?? plantingOn(plot, record.date).irrigationSystem ?? [],
    );
    return [...new Set(systems)].map((system) => t(`terms.irrigationSystems.${system}`)).join(', ');
  }

  const columns: RegisterColumn<(typeof entries)[number]>[] = [
    ...layout.place,
    ['Superficie regada (ha)', 15, ({ record, shareOf }) => exact(shareOf(record.areaHa))],
    ['Sistema de riego', 24, systemOf],
    ['Origen del agua', 18, ({ record }) => t(`recordFields.sources.${record.source}`)],
    ['Volumen (m³)', 15, ({ record, shareOf }) => exact(shareOf(record.m3))],
    ['Volumen (m³/ha)', 15, ({ rate }) => rounded(rate)],
    ['Acumulado (m³/ha)', 20, ({ totals }) => totals.join(' / ')],
    ['N nítrico (mg/l)', 13, ({ record }) => exact(record.nitricNitrogen)],
    ['P₂O₅ soluble (mg/l)', 13, ({ record }) => exact(record.solublePhosphorus)],
    ['Duración (min)', null, ({ record }) => exact(record.durationMin)],
  ];
  return tableOf('8 Riego', entries, columns, notesOf);
}

export const grazingRegister = registerOf('grazing', '9.1 Pastoreo', [
  ['Fecha de fin', 16, ({ record }) => (record.endDate ? spanishDate(record.endDate) : 'En curso')],
  ['Especie animal', 18, ({ record }) => t(`recordFields.speciesNames.${record.species}`)],
  ['REGA', 22, ({ record }) => record.regaCode],
  ['Nº de animales', 14, ({ record }) => exact(record.headCount)],
  ['Animales propios', 14, ({ record }) => yesOrNo(record.ownAnimals, spanish)],
]);

export const workRegister = registerOf('work', 'Labores culturales', [
  ['Labor', 40, ({ record }) => describeTask(record, spanish)],
  ['Horas', 12, ({ record, shareOf }) => exact(record.hours && shareOf(record.hours))],
  ['Trabajadores', 14, ({ record }) => exact(record.workers)],
]);

export const phenologyRegister = registerOf('phenology', 'Fenología', [
  ['BBCH', 10, ({ record }) => record.stageCode],
  ['Estado', 56, ({ record }) => translateStage(record, 'es')],
]);
