import type { Day } from '@notebook/domain/values/day';

import { addThread, recommend, signTreatments } from '../advice';
import { type DemoFarm, FarmBook } from '../farmBook';
import { addMachine, addOutlines, addPerson, addPlot, drip, planting } from '../holdings';
import type { Recipe } from '../mixes';
import { addIncident, addTrap } from '../scouting';
import { analyse, type Block, spray } from '../seasons/jobs';
import { oliveIrrigation, oliveSeason } from '../seasons/olive';
import { addCampaigns, addSeasons } from '../seasons/season';
import { addStore } from '../store';
import { demoFarmer } from '../users';

const copper: Recipe = { doses: [['EJ-00010', 'peacockSpot', '0.3']], litresPerHa: 800 };

const soilAnalysis = analyse({
  material: 'soil',
  kind: 'soil-properties',
  results: 'pH 8,1. Materia orgánica: 1,4 %. P₂O₅: 22 mg/kg. K₂O: 310 mg/kg.',
});

/** In integrated production, with a safety interval running, an open recommendation and an alert. */
export function oliveFarm(today: Day): DemoFarm {
  const book = new FarmBook('demo-olive', demoFarmer, today, {
    name: 'Cortijo Los Olivos',
    schemes: ['national', 'integrated'],
    registryNo: '2300000001',
    reaCode: 'ES230000000001',
    address: 'Camino de Ejemplo, km 3',
    town: 'Martos',
    postalCode: '23600',
    province: 23,
    phone: '600 000 001',
  });
  const { watered, dry, shaded } = addGroves(book);
  book.add('plot_groups', { name: 'Las de riego', plotIds: watered.plots.map(({ id }) => id) });

  addSeasons(book, watered, [...oliveSeason, ...oliveIrrigation]);
  addSeasons(book, dry, oliveSeason);
  // Its calendar stops short, so that no harvest or spray can clash with the one of this week.
  addSeasons(book, shaded, oliveSeason, book.daysAgo(20));
  for (const block of [watered, dry, shaded]) addSeasons(book, block, [['09-03', soilAnalysis]]);

  addLeafSpot(book, shaded, dry);
  const fly = { pest: 'Mosca del olivo', threshold: 20 };
  addTrap(book, watered.plots[0], { ...fly, name: 'Mosquero 1' }, [9, 14, 27, 31, 12, 8, 5, 3]);
  addTrap(book, shaded.plots[0], { ...fly, name: 'Mosquero 2' }, [6, 11, 18, 16, 13, 15, 19, 24]);
  signTreatments(book, today);
  addCampaigns(book, 'open');
  addOutlines(book);
  addStore(book);
  return book.finish();
}

function addGroves(book: FarmBook): Record<'watered' | 'dry' | 'shaded', Block> {
  const personId = addPerson(book).id;
  const machineId = addMachine(book, 'Atomizador 2000 l', {
    registerNumber: '230000000001',
    tankCapacityL: '2000',
    inspections: [760, 410, 60].map((days) => book.daysAgo(days)),
  }).id;

  const olives = { landUse: 'OV' };
  const flat = addPlot(book, {
    ...olives,
    name: 'El Llano',
    sigpacRef: '23:60:0:0:901:14:1',
    waterPoint: 'nearby',
    waterPointDistanceM: '180',
    plantings: [planting('oil-olive', 'Picual', '7.3', drip)],
  });
  const ravine = addPlot(book, {
    ...olives,
    name: 'La Cañada',
    sigpacRef: '23:60:0:0:901:15:2',
    plantings: [planting('oil-olive', 'Picual', '2.5', drip)],
  });
  const hill = addPlot(book, {
    ...olives,
    name: 'Cerro Alto',
    sigpacRef: '23:60:0:0:902:7:1',
    plantings: [planting('oil-olive', 'Hojiblanca', '5.85')],
  });
  const northSlope = addPlot(book, {
    ...olives,
    name: 'La Umbría',
    sigpacRef: '23:60:0:0:902:31:1',
    plantings: [planting('oil-olive', 'Picual', '3.2')],
  });
  return {
    watered: { plots: [flat, ravine], personId, machineId },
    dry: { plots: [hill], personId, machineId },
    shaded: { plots: [northSlope], personId, machineId },
  };
}

function addLeafSpot(book: FarmBook, treated: Block, waiting: Block): void {
  const recommendationId = recommend(book, treated, copper, {
    from: book.daysAgo(7),
    until: book.daysAgo(1),
    reason: 'Repilo visible en las ramas bajas tras las lluvias.',
  });
  const incidentId = addIncident(book, treated.plots[0], {
    date: book.daysAgo(9),
    kind: 'disease',
    severity: 2,
    description: 'Manchas de repilo en las ramas bajas, junto al arroyo.',
  });
  const job = spray(copper, {
    recommendationId,
    incidentId,
    justification: 'advisor',
    efficacy: null,
  });
  book.add('records', job(treated, book.daysAgo(4)));
  addIncident(book, waiting.plots[0], {
    date: book.daysAgo(2),
    kind: 'disease',
    severity: 2,
    description: 'Empieza a verse repilo en la linde norte.',
  });
  recommend(book, waiting, copper, {
    from: book.daysAgo(1),
    until: book.daysAgo(-9),
    reason: 'El repilo ha pasado a esta parcela. Tratar antes de que vuelva a llover.',
  });
  // prettier-ignore
  addThread(book, [
    { daysAgo: 9, by: 'owner', text: 'He visto manchas en las hojas de La Umbría. ¿Puedes pasarte?' },
    { daysAgo: 7, by: 'advisor', text: 'Es repilo. Te dejo una recomendación con cobre.' },
    { daysAgo: 4, by: 'owner', text: 'Hecho esta mañana, sin viento.' },
    { daysAgo: 1, by: 'advisor', isAlert: true, text: 'Riesgo alto de repilo: anuncian lluvia la semana que viene. Trata Cerro Alto cuanto antes.' },
  ]);
}
