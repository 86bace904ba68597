import { cropName, plantingName } from '@notebook/domain/crops/crops';
import { landOn, plantingOn } from '@notebook/domain/farms/plot';
import { knownPartOf } from '@notebook/domain/farms/sigpac';
import { bySerial } from '@notebook/domain/notebook/campaignBook';
import { cropOfRecord, dayOfCrop } from '@notebook/domain/notebook/recordCycles';
import { balanceOf } from '@notebook/domain/plans/balance';
import type { FertiliserPlan, PlannedDressing } from '@notebook/domain/records/fertiliserPlan';
import { type Nutrients, nutrients, nutrientSymbols } from '@notebook/domain/records/nutrients';
import { spanishDate } from '@notebook/domain/values/day';
import { pick } from '@notebook/domain/values/pick';

import { describeSoil, planDetails, planSetting } from '../../describe/planWords';
import { fact, joinParts } from '../../describe/recordWords';
import { creditSources, describeWorking, linesOfBalance } from '../../describe/worksheetWords';
import type { Entry, Layout } from './layouts';
import { exact, type ReportColumn, type ReportTable, spanish, tableOf } from './reportTable';

const { t, format } = spanish;

const kiloColumns: ReportColumn<Partial<Nutrients>>[] = nutrients.map((nutrient) => ({
  head: `${nutrientSymbols[nutrient]} (kg/ha)`,
  width: 20,
  cell: (kilos) => exact(kilos[nutrient]),
}));

/** Each plan in full, as article 6 of Royal Decree 1051/2022 asks. One that is only its summary prints no more. */
export function printedPlanTables(layout: Layout): ReportTable[] {
  return layout
    .entriesOf('fertiliser-plan')
    .filter(({ record }) => planDetails(spanish).some(({ describe }) => describe(record) !== ''))
    .flatMap((entry, index) => {
      const { record } = entry;
      const name = `7.1 bis Plan ${index + 1}, del ${spanishDate(record.date)}`;
      return [
        settingTable(`${name}: recintos, suelo y medidas`, entry, layout),
        ...worksheetTables(`${name}: hoja de cálculo`, record),
        ...dressingTables(`${name}: aportes previstos`, record),
      ];
    });
}

function settingTable(
  title: string,
  { record, plots }: Entry<FertiliserPlan>,
  layout: Layout,
): ReportTable {
  const enclosures = [...plots].sort(bySerial).map((plot) => {
    const day = dayOfCrop(plot, record, layout.book.campaign);
    const { sigpacRef } = landOn(plot, day);
    const area = format.exact(plantingOn(plot, day).areaHa, 'ha');
    return fact(
      `Parcela ${layout.citePlots([plot])}`,
      joinParts(plot.name, sigpacRef && `SIGPAC ${knownPartOf(sigpacRef)}`, area),
    );
  });
  const crops = plots.map((plot) =>
    plantingName(cropOfRecord(plot, record, layout.book.campaign), 'es'),
  );
  const facts = [
    fact('Cultivo', [...new Set(crops)].join(', ')),
    ...enclosures,
    fact(t('plan.from'), record.plannedFrom ? spanishDate(record.plannedFrom) : null),
    fact('Cultivo precedente', cropName(record.previousCrop, 'es')),
    fact(t('occasional.expectedYield'), format.exact(record.expectedYieldKgHa, 'kg/ha')),
    fact(t('plan.soil'), record.soil ? describeSoil(record.soil, spanish) : null),
    ...planSetting(spanish).map(({ label, describe }) => fact(label, describe(record))),
  ];
  return tableOf(
    title,
    facts.filter(({ value }) => value !== ''),
    [
      { head: 'Dato', width: 50, cell: ({ label }) => label },
      { head: 'Contenido', width: 170, cell: ({ value }) => value },
    ],
  );
}

function worksheetTables(title: string, plan: FertiliserPlan): ReportTable[] {
  const { worksheet } = plan;
  if (worksheet === undefined) return [];

  const lines = linesOfBalance(balanceOf(worksheet, plan.expectedYieldKgHa), spanish).map(
    (line) => ({
      ...line.kilos,
      label: line.label,
      working: describeWorking(worksheet, line, spanish),
    }),
  );
  const needs = { ...pick(plan, nutrients), label: 'Necesidades del cultivo', working: '' };
  const table = tableOf(
    title,
    [...lines, needs],
    [
      { head: 'Concepto', width: 40, cell: ({ label }) => label },
      { head: 'Datos de partida', width: 120, cell: ({ working }) => working },
      ...kiloColumns,
    ],
  );
  const sources = creditSources(
    nutrients.map((nutrient) => worksheet.uptake[nutrient]),
    spanish,
  );
  return [
    {
      ...table,
      remark:
        `${t('plan.notAdvice')} Si el total de un nutriente es negativo, cuenta como cero. ${sources}`.trim(),
    },
  ];
}

function dressingTables(title: string, { dressings = [] }: FertiliserPlan): ReportTable[] {
  if (dressings.length === 0) return [];
  return [
    tableOf<PlannedDressing>(title, dressings, [
      { head: 'Momento', width: 40, cell: ({ timing }) => timing },
      { head: 'Abono o material', width: 40, cell: ({ material }) => material },
      {
        head: 'Forma de aplicación',
        width: 40,
        cell: ({ method }) => t(`recordFields.methods.${method}`),
      },
      { head: 'Maquinaria', width: 40, cell: ({ machinery }) => machinery },
      ...kiloColumns,
    ]),
  ];
}
