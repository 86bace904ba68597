import type { Plot } from '@notebook/domain/farms/plot';
import type { Day } from '@notebook/domain/values/day';
import type { Decimal } from '@notebook/domain/values/decimal';

import { signTreatments } from '../advice';
import { type DemoFarm, FarmBook } from '../farmBook';
import { addMachine, addOutlines, addPerson, addPlot, planting } from '../holdings';
import { addIncident } from '../scouting';
import { barleySeason, wheatSeason } from '../seasons/cereal';
import { type Block, fertilise, spray, treatStore, work } from '../seasons/jobs';
import {
  addCampaigns,
  addSeason,
  addSeasons,
  campaignOf,
  campaignYearOf,
  dayInCampaign,
  type Season,
} from '../seasons/season';
import { demoFarmer } from '../users';

type Sown = { crop: string; variety: string };

const wheat: Sown = { crop: 'soft-wheat', variety: 'Artur Nick' };
const barley: Sown = { crop: 'barley', variety: 'Planet' };

/** Wheat and barley that change places each year, in a nitrate zone. Its last campaign is closed. */
export function cerealFarm(today: Day): DemoFarm {
  const book = new FarmBook('demo-cereal', demoFarmer, today, {
    name: 'Finca La Campiña',
    registryNo: '1400000002',
    reaCode: 'ES140000000002',
    address: 'Carretera de Ejemplo, km 12',
    town: 'Bujalance',
    postalCode: '14650',
    province: 14,
    phone: '600 000 001',
  });
  addPerson(book);
  const crew = {
    personId: addPerson(book, {
      name: 'Tractorista de ejemplo',
      taxId: '00000004G',
      ropoNumber: '0100000004SU',
    }).id,
    machineId: addMachine(book, 'Pulverizador de barras 1200 l', {
      registerNumber: '140000000002',
      tankCapacityL: '1200',
    }).id,
  };
  const large = addRotation(book, 'Haza Grande', 21, '18.4', [barley, wheat]);
  const small = addRotation(book, 'El Pozo', 22, '6.75', [barley, wheat]);
  const nowWheat: Block = { ...crew, plots: [large, small] };
  const nowBarley: Block = {
    ...crew,
    plots: [addRotation(book, 'Las Eras', 40, '12.1', [wheat, barley])],
  };
  const fallow = addPlot(book, {
    name: 'El Ruedo',
    sigpacRef: '14:12:0:0:901:41:1',
    landUse: 'TA',
    plantings: [planting('fallow', '', '3.6')],
  });

  const year = campaignYearOf(today);
  addSeason(book, nowWheat, barleySeason, year - 1);
  addSeason(book, nowBarley, wheatSeason, year - 1);
  addSeason(book, nowWheat, wheatSeason, year);
  addSeason(book, nowBarley, barleySeason, year);
  addAutumnPass(book, nowWheat, nowBarley);
  addSeasons(book, { ...crew, plots: [fallow] }, [['03-16', work('tillage', 1)]]);
  addSeasons(book, nowWheat, grainStoreSeason(book));

  addIncident(book, small, {
    date: book.daysAgo(12),
    kind: 'damage',
    severity: 1,
    description: 'Daños de conejo en unos 20 metros junto al talud.',
  });
  signTreatments(book, book.daysAgo(30));
  addCampaigns(book, 'closed');
  addOutlines(book);
  return book.finish();
}

/** One tank against aphids over both cereals, with a foliar feed in it. */
function addAutumnPass(book: FarmBook, first: Block, second: Block): void {
  const day = dayInCampaign(campaignYearOf(book.today), '12-10');
  if (day > book.today) return;

  const jobId = `${book.id}-pass`;
  const treat = spray({ doses: [['EJ-00004', 'aphids', '75']], litresPerHa: 200 });
  const feed = fertilise('monopotassium-phosphate', '3', {
    method: 'foliar',
    machineId: first.machineId,
    deliveryNote: '',
  });
  const both: Block = { ...first, plots: [...first.plots, ...second.plots] };
  book.add('records', { ...treat(first, day), jobId }, { id: jobId, day });
  book.add('records', { ...treat(second, day), jobId }, { day });
  book.add('records', { ...feed(both, day), jobId }, { day });
}

function addRotation(
  book: FarmBook,
  name: string,
  parcel: number,
  areaHa: Decimal,
  [before, now]: [Sown, Sown],
): Plot {
  const year = campaignYearOf(book.today);
  return addPlot(book, {
    name,
    sigpacRef: `14:12:0:0:901:${parcel}:1`,
    landUse: 'TA',
    nitrateZone: true,
    plantings: [
      planting(before.crop, before.variety, areaHa, { from: campaignOf(year - 1).start }),
      planting(now.crop, now.variety, areaHa, { from: campaignOf(year).start }),
    ],
  });
}

function grainStoreSeason(book: FarmBook): Season {
  const knapsack = addMachine(book, 'Mochila 16 l', {
    handHeld: true,
    tankCapacityL: '16',
    inspections: [],
  });
  const insecticide = {
    pest: 'Insectos de almacén',
    pestCode: { list: 'pests', code: 33 },
    productName: 'Ejemplo Granero 2,5 EC',
    regNo: 'EJ-00090',
    totalProduct: '0.5',
    totalMeasure: 'l',
    machineId: knapsack.id,
    justification: 'monitoring',
    efficacy: 'good',
  } as const;
  const barn = 'Nave de grano, Carretera de Ejemplo, km 12';

  return [
    [
      '05-28',
      treatStore({
        ...insecticide,
        target: 'store',
        targetCode: 1,
        description: barn,
        amountTreated: '900',
      }),
    ],
    [
      '07-06',
      treatStore({
        ...insecticide,
        target: 'produce',
        targetCode: 529,
        description: 'Trigo',
        amountTreated: '50',
      }),
    ],
  ];
}
