import type { Scheme } from '@notebook/domain/farms/farm';
import { plantingOn } from '@notebook/domain/farms/plot';
import { statesInUse } from '@notebook/domain/farms/plotStates';
import { nextHarvestOf } from '@notebook/domain/notebook/nextHarvest';
import { copperIn, manureNitrogenIn, sevenYearsTo } from '@notebook/domain/notebook/totals';
import type { Fertiliser } from '@notebook/domain/records/fertiliser';
import { recordsOfType } from '@notebook/domain/records/record';
import { endOfSafetyInterval } from '@notebook/domain/records/safetyInterval';
import { historyOf, surroundingsOf } from '@notebook/domain/treatments/surroundings';

import { safetyText } from '../../describe/limitWords';
import { yesOrNo } from '../../describe/recordWords';
import { describeSigner, nameSigner } from './advisors';
import { reasonColumn } from './controlColumns';
import { type Entry, type Layout, numbered } from './layouts';
import {
  type Cell,
  dated,
  exact,
  type ReportColumn,
  type ReportTable,
  rounded,
  spanish,
  tableOf,
  withRemark,
} from './reportTable';
import { fertiliserInSpanish, pestInSpanish } from './spanishNames';
import { describeWeather, lineEntriesOf, type LineEntry } from './treatmentTables';

const productColumns: ReportColumn<LineEntry>[] = [
  { head: 'Nombre comercial', width: 22, cell: ({ line }) => line.productName },
  { head: 'Sustancia activa', width: 24, cell: ({ line }) => line.substances.join(' + ') },
  { head: 'Plaga', width: 22, cell: ({ line }) => pestInSpanish(line) },
  reasonColumn,
];

function organicAnnex(layout: Layout): ReportTable[] {
  const { book } = layout;
  const { ledger, campaign } = book;

  const totals = tableOf('Anexo de producción ecológica: cobre y estiércol', numbered(book.plots), [
    { head: 'Id. parcela', width: 12, cell: ({ number }) => exact(number) },
    { head: 'Parcela', width: 40, cell: ({ name }) => name },
    {
      head: 'Ecológica',
      width: 14,
      cell: (plot) =>
        yesOrNo(
          statesInUse(plot, campaign).some(({ facts }) => facts.organic),
          spanish,
        ),
    },
    {
      head: 'Cobre en la campaña (kg/ha)',
      width: 28,
      cell: (plot) => rounded(copperIn(ledger, plot, campaign)),
    },
    {
      head: 'Cobre anotado en 7 años (kg/ha)',
      width: 30,
      cell: (plot) => rounded(copperIn(ledger, plot, sevenYearsTo(campaign.end))),
    },
    {
      head: 'N de estiércol (kg/ha)',
      width: 26,
      cell: (plot) => rounded(manureNitrogenIn(ledger, plot, campaign)),
    },
  ]);
  const inputs = tableOf(
    'Anexo de producción ecológica: insumos y su motivo',
    lineEntriesOf(layout),
    [
      ...layout.place,
      {
        head: 'En parcela ecológica',
        width: 14,
        cell: ({ plots, record }) =>
          yesOrNo(
            plots.some((plot) => plantingOn(plot, record.date).organic),
            spanish,
          ),
      },
      ...productColumns,
    ],
  );
  return [
    withRemark(inputs, 'Semilla tratada en el apartado 3.2, y abonos en el 6.'),
    {
      ...totals,
      remark:
        'Solo suma lo anotado: no cuentan los años sin registros ni los productos de riqueza desconocida.',
    },
  ];
}

function integratedAnnex(layout: Layout): ReportTable[] {
  const table = tableOf(
    'Anexo de producción integrada: justificación de los tratamientos',
    lineEntriesOf(layout),
    [
      ...layout.place,
      ...productColumns,
      {
        head: 'Técnico responsable',
        width: 50,
        cell: ({ record }) => describeSigner(layout.book.signerOf(record)),
      },
    ],
  );
  return [
    {
      ...table,
      remark: 'Equipos en el apartado 1.3, análisis en el 4, compradores en el 5 y agua en el 8.',
    },
  ];
}

function globalGapAnnex(layout: Layout): ReportTable[] {
  const { book } = layout;
  // A lot's notebook leaves out other lots' harvests, and one of those may be the next.
  const harvests = recordsOfType(book.allRecords, 'harvest').filter(
    ({ date }) => date <= book.campaign.end,
  );
  const history = historyOf({ ...book, records: harvests });

  function nextHarvest({ record, plots }: LineEntry): Cell {
    const treatment = { date: record.date, plotIds: plots.map(({ id }) => id) };
    return dated(nextHarvestOf(record, plots, surroundingsOf(treatment, history).harvests));
  }

  const treatments = tableOf(
    'Anexo GlobalG.A.P.: aplicaciones y plazos de seguridad',
    lineEntriesOf(layout),
    [
      ...layout.place,
      ...productColumns,
      ...layout.crew<LineEntry>(({ record }) => record),
      {
        head: 'Autorizado por',
        width: 34,
        cell: ({ record }) => nameSigner(book.signerOf(record)),
      },
      { head: 'Tiempo', width: 20, cell: ({ record }) => describeWeather(record) },
      {
        head: 'Plazo de seguridad',
        width: 17,
        cell: ({ line }) => safetyText(line.safetyDays, spanish),
      },
      {
        head: 'Cosecha desde',
        width: 17,
        cell: ({ record, line }) => dated(endOfSafetyInterval({ ...record, lines: [line] })),
      },
      {
        head: 'Siguiente cosecha de la campaña',
        width: 17,
        cell: nextHarvest,
      },
    ],
  );
  const dressings = tableOf(
    'Anexo GlobalG.A.P.: operarios de la fertilización',
    layout.entriesOf('fertiliser'),
    [
      ...layout.place,
      { head: 'Abono o producto', width: 50, cell: ({ record }) => fertiliserInSpanish(record) },
      ...layout.crew<Entry<Fertiliser>>(({ record }) => ({
        ...record,
        applicatorId: record.operatorId,
      })),
    ],
  );
  return [treatments, dressings];
}

export const annexes: Record<Scheme, (layout: Layout) => ReportTable[]> = {
  national: () => [],
  organic: organicAnnex,
  integrated: integratedAnnex,
  'global-gap': globalGapAnnex,
};
