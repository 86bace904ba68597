import { kilosPerHectareByPlot, manureNitrogenByPlot } from '@notebook/domain/checks/plotRecords';
import { copperByPlot } from '@notebook/domain/checks/rules/copperLimit';
import type { Scheme } from '@notebook/domain/farms/farm';
import { plantingOn } from '@notebook/domain/farms/plot';
import { copperPerHectare } from '@notebook/domain/records/copper';
import type { Fertiliser } from '@notebook/domain/records/fertiliser';
import { recordsOfType } from '@notebook/domain/records/record';
import { endOfSafetyInterval } from '@notebook/domain/records/safetyInterval';
import type { Treatment } from '@notebook/domain/records/treatment';
import { historyOf, surroundingsOf } from '@notebook/domain/treatments/surroundings';
import { spanishDate } from '@notebook/domain/values/day';

import { safetyText } from '../../describe/limitWords';
import { yesOrNo } from '../../describe/recordWords';
import { type Entry, type Layout, numbered } from './layouts';
import {
  exact,
  type Register,
  type RegisterColumn,
  rounded,
  spanish,
  tableOf,
} from './reportTable';
import {
  describeSigner,
  describeWeather,
  lineEntriesOf,
  type LineEntry,
  reasonColumn,
} from './treatmentTables';

const productColumns: RegisterColumn<LineEntry>[] = [
  ['Nombre comercial', 26, ({ line }) => line.productName],
  ['Sustancia activa', 26, ({ line }) => line.substances.join(' + ')],
  ['Plaga', 28, ({ line }) => line.pest],
  reasonColumn,
];

function organicAnnex(layout: Layout): Register[] {
  const { book } = layout;
  const treatments = recordsOfType(book.records, 'treatment');
  const copper = kilosPerHectareByPlot(book, treatments, copperPerHectare);
  const copperInSevenYears = copperByPlot(book);
  const manure = manureNitrogenByPlot(book);

  const totals = tableOf('Anexo de producción ecológica: cobre y estiércol', numbered(book.plots), [
    ['Id. parcela', 12, ({ number }) => exact(number)],
    ['Parcela', 40, ({ name }) => name],
    ['Ecológica', 14, (plot) => yesOrNo(plantingOn(plot, book.campaign.end).organic, spanish)],
    ['Cobre en la campaña (kg/ha)', 28, (plot) => rounded(copper.get(plot) ?? '0')],
    ['Cobre anotado en 7 años (kg/ha)', 30, (plot) => rounded(copperInSevenYears.get(plot) ?? '0')],
    ['N de estiércol (kg/ha)', 26, (plot) => rounded(manure.get(plot) ?? '0')],
  ]);
  return [
    tableOf('Anexo de producción ecológica: insumos y su motivo', lineEntriesOf(layout), [
      ...layout.place,
      ...productColumns,
    ]),
    {
      ...totals,
      remark:
        'Solo suma lo anotado: no cuentan los años sin registros ni los productos de riqueza desconocida.',
    },
  ];
}

function integratedAnnex(layout: Layout): Register[] {
  const register = tableOf(
    'Anexo de producción integrada: justificación de los tratamientos',
    lineEntriesOf(layout),
    [
      ...layout.place,
      ...productColumns,
      ['Técnico responsable', 50, ({ record }) => describeSigner(layout.book.signerOf(record))],
    ],
  );
  return [
    {
      ...register,
      remark: 'Equipos en el apartado 1.3, análisis en el 4, compradores en el 5 y agua en el 8.',
    },
  ];
}

function globalGapAnnex(layout: Layout): Register[] {
  const { book } = layout;
  const history = historyOf({ ...book, records: recordsOfType(book.allRecords, 'harvest') });

  function nextHarvest(treatment: Treatment): string {
    const days = surroundingsOf(treatment, history).harvests.map(({ date }) => date);
    return spanishDate(days.filter((day) => day >= treatment.date).sort()[0] ?? '');
  }

  const treatments = tableOf(
    'Anexo GlobalG.A.P.: aplicaciones y plazos de seguridad',
    lineEntriesOf(layout),
    [
      ...layout.place,
      ...productColumns,
      ...layout.crew<LineEntry>(({ record }) => record),
      ['Autorizado por', 20, ({ record }) => book.signerOf(record)?.name ?? ''],
      ['Tiempo', 20, ({ record }) => describeWeather(record)],
      ['Plazo de seguridad', 17, ({ line }) => safetyText(line.safetyDays, spanish)],
      [
        'Cosecha desde',
        17,
        ({ record, line }) => spanishDate(endOfSafetyInterval({ ...record, lines: [line] }) ?? ''),
      ],
      ['Siguiente cosecha', 17, ({ record }) => nextHarvest(record)],
    ],
  );
  const dressings = tableOf(
    'Anexo GlobalG.A.P.: operarios de la fertilización',
    layout.entriesOf('fertiliser'),
    [
      ...layout.place,
      ['Abono o producto', 50, ({ record }) => record.product],
      ...layout.crew<Entry<Fertiliser>>(({ record }) => ({
        ...record,
        applicatorId: record.operatorId,
      })),
    ],
  );
  return [treatments, dressings];
}

export const annexes: Record<Scheme, (layout: Layout) => Register[]> = {
  national: () => [],
  organic: organicAnnex,
  integrated: integratedAnnex,
  'global-gap': globalGapAnnex,
};
