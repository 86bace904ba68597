import { cropName } from '@notebook/domain/crops/crops';
import { plantingOn } from '@notebook/domain/farms/plot';
import { dayOfCrop } from '@notebook/domain/notebook/recordCycles';
import { meanPerHectare, totalPerHectare } from '@notebook/domain/notebook/totals';
import { dressingsOfPlan } from '@notebook/domain/plans/awaitedCrop';
import type { FertiliserPlan } from '@notebook/domain/records/fertiliserPlan';
import { type Nutrients, nutrients, nutrientSymbols } from '@notebook/domain/records/nutrients';

import { planDetails } from '../../describe/planWords';
import { recordTable } from './fieldTables';
import type { Entry, Layout } from './layouts';
import {
  type Cell,
  exact,
  type ReportColumn,
  type ReportTable,
  rounded,
  spanish,
  withRemark,
} from './reportTable';

export function fertiliserPlanTable(layout: Layout): ReportTable {
  const { ledger } = layout.book;

  /** What the plan's crop has been given, on all its plots together. */
  function supplied({ plots, record }: Entry<FertiliserPlan>, nutrient: keyof Nutrients): Cell {
    if (plots.length === 0) return '';
    const totals = plots.map((plot) => {
      const { areaHa } = plantingOn(plot, dayOfCrop(plot, record, layout.book.campaign));
      return {
        rate: totalPerHectare(ledger, dressingsOfPlan(ledger, plot, record), nutrient),
        areaHa,
      };
    });
    return rounded(meanPerHectare(totals));
  }

  const nutrientColumns = nutrients.flatMap((key): ReportColumn<Entry<FertiliserPlan>>[] => [
    {
      head: `${nutrientSymbols[key]} recomendado (kg/ha)`,
      width: 20,
      cell: ({ record }) => exact(record[key]),
    },
    {
      head: `${nutrientSymbols[key]} aportado (kg/ha)`,
      width: 16,
      cell: (entry) => supplied(entry, key),
    },
  ]);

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
