import type { Day } from '@notebook/domain/values/day';

import { addThread, signTreatments } from '../advice';
import { type DemoFarm, FarmBook } from '../farmBook';
import { addMachine, addOutlines, addPerson, addPlot, planting } from '../holdings';
import { addIncident, addTrap } from '../scouting';
import { spray } from '../seasons/jobs';
import { addCampaigns, addSeasons } from '../seasons/season';
import { organicVineSeason, vineSeason } from '../seasons/vine';
import { demoAdvisor, wineGrower } from '../users';

/** A client of the advisor's, whose last message is unread. */
export function organicVineyard(today: Day): DemoFarm {
  const book = new FarmBook('demo-organic-vine', wineGrower, today, {
    name: 'Viñedos El Majuelo',
    schemes: ['national', 'organic'],
    registryNo: '2600000004',
    reaCode: 'ES260000000004',
    address: 'Calle de Ejemplo, 8',
    town: 'Cenicero',
    postalCode: '26350',
    province: 26,
    phone: '600 000 002',
  });
  const personId = addPerson(book).id;
  const machineId = addMachine(book, 'Atomizador 1000 l', {
    registerNumber: '260000000004',
    tankCapacityL: '1000',
  }).id;
  const young = addPlot(book, {
    name: 'El Majuelo',
    sigpacRef: '26:46:0:0:901:112:1',
    landUse: 'VI',
    plantings: [planting('wine-grape', 'Tempranillo', '4.6', { organic: true })],
  });
  const old = addPlot(book, {
    name: 'Viña Vieja',
    sigpacRef: '26:46:0:0:901:118:1',
    landUse: 'VI',
    plantings: [planting('wine-grape', 'Garnacha tinta', '1.35', { organic: true })],
  });

  const handToolId = addMachine(book, 'Motoazada', { handHeld: true, inspections: [] }).id;
  addSeasons(book, { plots: [young, old], personId, machineId, handToolId }, organicVineSeason);
  const trap = { name: 'Delta 1', pest: 'Polilla del racimo', threshold: 15 };
  addTrap(book, young, trap, [11, 7, 4, 2, 0, 0]);
  addIncident(book, old, {
    date: book.daysAgo(3),
    kind: 'disease',
    severity: 2,
    description: 'Una docena de cepas con síntomas de yesca. Marcadas con cinta.',
  });
  // prettier-ignore
  addThread(book, [
    { daysAgo: 15, by: 'advisor', text: 'Guarda el albarán del estiércol: lo pedirán en la auditoría.' },
    { daysAgo: 3, by: 'owner', text: 'Hay cepas con yesca en Viña Vieja. ¿Las arranco o pruebo a rebajarlas?' },
  ]);
  signTreatments(book, today);
  addCampaigns(book, 'open');
  addOutlines(book);
  return book.finish();
}

/**
 * Kept by the advisor for a client with no app. It has the gaps that the notebook check finds: no
 * REA code, a plot without SIGPAC, a lapsed card and inspection, and a treatment left half filled.
 */
export function vineyardWithGaps(today: Day): DemoFarm {
  const book = new FarmBook('demo-vine', demoAdvisor, today, {
    name: 'Viña Las Lomas',
    holderName: 'Cliente de ejemplo',
    holderTaxId: '00000005M',
    email: '',
    town: 'Tomelloso',
    province: 13,
  });
  const personId = addPerson(book, {
    name: 'Cliente de ejemplo',
    taxId: '00000005M',
    ropoNumber: '',
    cards: [{ level: 'basic', expiry: book.daysAgo(200) }],
  }).id;
  const machineId = addMachine(book, 'Atomizador 1500 l', {
    registerNumber: '130000000005',
    tankCapacityL: '1500',
    boughtOn: book.daysAgo(4000),
    inspections: [book.daysAgo(1300)],
  }).id;
  const upper = addPlot(book, {
    name: 'Loma de Arriba',
    sigpacRef: '13:82:0:0:901:56:1',
    landUse: 'VI',
    plantings: [planting('wine-grape', 'Airén', '8.9')],
  });
  const lower = addPlot(book, {
    name: 'Loma de Abajo',
    plantings: [planting('wine-grape', 'Airén', '5.4')],
  });

  const herbicide = spray(
    { doses: [['EJ-00015', 'weeds', '3']], litresPerHa: 200 },
    { justification: null, efficacy: null },
  );
  addSeasons(book, { plots: [upper, lower], personId, machineId }, [
    ...vineSeason,
    ['11-24', herbicide],
  ]);
  addCampaigns(book, 'open');
  addOutlines(book);
  return book.finish();
}
