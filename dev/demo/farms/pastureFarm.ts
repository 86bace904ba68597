import type { Plot } from '@notebook/domain/farms/plot';
import type { Day } from '@notebook/domain/values/day';

import { signTreatments } from '../advice';
import { type DemoFarm, FarmBook } from '../farmBook';
import { addMachine, addOutlines, addPerson, addPlot, planting } from '../holdings';
import { addIncident } from '../scouting';
import type { Block } from '../seasons/jobs';
import {
  hayMeadowSeason,
  herdCode,
  summerPastureSeason,
  winterPastureSeason,
} from '../seasons/pasture';
import { addCampaigns, addSeasons } from '../seasons/season';
import { demoFarmer } from '../users';

/** A dehesa whose herd of cattle moves between two enclosures. */
export function pastureFarm(today: Day): DemoFarm {
  const book = new FarmBook('demo-pasture', demoFarmer, today, {
    name: 'Dehesa El Encinar',
    registryNo: '1400000003',
    reaCode: 'ES140000000003',
    regaCode: herdCode,
    address: 'Cañada de Ejemplo, s/n',
    town: 'Pozoblanco',
    postalCode: '14400',
    province: 14,
    phone: '600 000 001',
  });
  const personId = addPerson(book).id;
  const machineId = addMachine(book, 'Pulverizador suspendido 800 l', {
    registerNumber: '140000000003',
    tankCapacityL: '800',
  }).id;
  const blockOf = (plot: Plot): Block => ({ plots: [plot], personId, machineId });

  const wooded = addPlot(book, {
    name: 'Cercado de las Encinas',
    sigpacRef: '14:54:0:0:901:3:1',
    landUse: 'PA',
    protectedZone: 'partly',
    plantings: [planting('pasture', '', '64.2')],
  });
  const riverside = addPlot(book, {
    name: 'Cercado del Arroyo',
    sigpacRef: '14:54:0:0:901:3:2',
    landUse: 'PS',
    plantings: [planting('pasture', '', '38.5')],
  });
  const meadow = addPlot(book, {
    name: 'Prado de Siega',
    sigpacRef: '14:54:0:0:901:4:1',
    landUse: 'PS',
    plantings: [planting('meadow', '', '9.8')],
  });

  addSeasons(book, blockOf(wooded), winterPastureSeason);
  addSeasons(book, blockOf(riverside), summerPastureSeason);
  addSeasons(book, blockOf(meadow), hayMeadowSeason);
  addIncident(book, meadow, {
    date: book.daysAgo(40),
    kind: 'damage',
    severity: 1,
    description: 'Hozaduras de jabalí. Reparada la malla del portillo.',
    status: 'closed',
  });
  signTreatments(book, today);
  addCampaigns(book, 'open');
  addOutlines(book);
  return book.finish();
}
