import type { Plot } from '@notebook/domain/farms/plot';
import type { Day } from '@notebook/domain/values/day';
import type { Decimal } from '@notebook/domain/values/decimal';

import { recommend, signTreatments } from '../advice';
import { type DemoFarm, FarmBook } from '../farmBook';
import { addMachine, addOutlines, addPerson, addPlot, drip, planting } from '../holdings';
import type { Recipe } from '../mixes';
import { addIncident, addTrap } from '../scouting';
import { fruitingTomato, youngTomato } from '../seasons/fertigation';
import { addCampaigns, addSeasons } from '../seasons/season';
import { fertigatedTomatoSeason } from '../seasons/tomato';
import { tomatoGrower } from '../users';

const bacillus: Recipe = { doses: [['EJ-00013', 'tomatoMoth', '100']], litresPerHa: 1000 };

/** A client who fills the work list: a severe incident, a trap over threshold, advice overdue. */
export function greenhouseFarm(today: Day): DemoFarm {
  const book = new FarmBook('demo-greenhouse', tomatoGrower, today, {
    name: 'Invernaderos del Poniente',
    schemes: ['national', 'global-gap'],
    registryNo: '0400000006',
    reaCode: 'ES040000000006',
    address: 'Paraje de Ejemplo, 27',
    town: 'Vícar',
    postalCode: '04738',
    province: 4,
    phone: '600 000 003',
  });
  const crew = {
    personId: addPerson(book).id,
    machineId: addMachine(book, 'Instalación fija con pistola', {
      register: 'reganip',
      registerNumber: '040000000006',
      tankCapacityL: '1000',
    }).id,
  };
  const first = addGreenhouse(book, 1, '0.85');
  const second = addGreenhouse(book, 2, '1.2');
  addSeasons(book, { ...crew, plots: [first, second] }, fertigatedTomatoSeason);
  for (const recipe of [youngTomato, fruitingTomato])
    book.add('recipes', { ...recipe, plotIds: [first.id, second.id] });

  const moth = { pest: 'Polilla del tomate', threshold: 30 };
  addTrap(book, first, { ...moth, name: 'Delta puerta' }, [12, 18, 34, 15, 9, 11, 14, 17]);
  addTrap(book, second, { ...moth, name: 'Delta banda sur' }, [15, 22, 28, 14, 19, 27, 41, 58]);
  addIncident(book, second, {
    date: book.daysAgo(10),
    kind: 'pest',
    severity: 3,
    description: 'Galerías de tuta en hoja y en fruto por toda la banda sur.',
  });
  recommend(book, { ...crew, plots: [second] }, bacillus, {
    from: book.daysAgo(8),
    until: book.daysAgo(2),
    reason: 'Las capturas de tuta superan el umbral y hay daño en fruto.',
  });
  signTreatments(book, book.daysAgo(60));
  addCampaigns(book, 'open');
  addOutlines(book);
  return book.finish();
}

function addGreenhouse(book: FarmBook, number: number, areaHa: Decimal): Plot {
  return addPlot(book, {
    name: `Invernadero ${number}`,
    sigpacRef: `4:102:0:0:901:88:${number}`,
    landUse: 'IV',
    nitrateZone: true,
    plantings: [planting('tomato', 'Pera', areaHa, { ...drip, cover: 'greenhouse' })],
  });
}
