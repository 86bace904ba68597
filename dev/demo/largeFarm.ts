import type { User } from '@notebook/domain/api/account';
import type { Planting } from '@notebook/domain/farms/plot';
import { addDays, type Day } from '@notebook/domain/values/day';
import { toDecimal } from '@notebook/domain/values/decimal';

import { byDate, type DemoFarm, FarmBook } from './farmBook';
import { addMachine, addPerson, addPlot, drip, planting } from './holdings';
import { barleySeason, wheatSeason } from './seasons/cereal';
import type { Block, Job } from './seasons/jobs';
import { oliveIrrigation, oliveSeason } from './seasons/olive';
import { summerPastureSeason } from './seasons/pasture';
import {
  addCampaigns,
  asKnownOn,
  campaignYearOf,
  dayInCampaign,
  type Season,
} from './seasons/season';
import { tomatoSeason } from './seasons/tomato';
import { vineSeason } from './seasons/vine';
import { type Random, seededRandom } from './seededRandom';
import { demoFarmer } from './users';

type LargeFarmOptions = {
  records: number;
  /** Each seed gives another farm, with ids of its own. */
  seed?: number;
  today?: Day;
  /** How many campaigns the records spread over, the last being today's. */
  campaigns?: number;
  owner?: User;
};

type Kind = {
  crop: string;
  variety: string;
  landUse: string;
  season: Season;
  fields?: Partial<Planting>;
};

// prettier-ignore
const kinds: Kind[] = [
  { crop: 'soft-wheat', variety: 'Artur Nick', landUse: 'TA', season: wheatSeason },
  { crop: 'oil-olive', variety: 'Picual', landUse: 'OV', season: [...oliveSeason, ...oliveIrrigation], fields: drip },
  { crop: 'wine-grape', variety: 'Tempranillo', landUse: 'VI', season: vineSeason },
  { crop: 'barley', variety: 'Planet', landUse: 'TA', season: barleySeason },
  { crop: 'oil-olive', variety: 'Hojiblanca', landUse: 'OV', season: oliveSeason },
  { crop: 'pasture', variety: '', landUse: 'PS', season: summerPastureSeason },
  { crop: 'tomato', variety: 'Pera', landUse: 'IV', season: tomatoSeason, fields: { ...drip, cover: 'greenhouse' } },
];

const places = [
  'La Vega',
  'El Cerro',
  'Las Viñas',
  'La Cañada',
  'El Soto',
  'Los Llanos',
  'La Peña',
];

type Appointment = { block: Block; date: Day; job: Job };

/** A farm with exactly that many records. It grows by plots, each worked as in the demo. */
export function largeFarm(options: LargeFarmOptions): DemoFarm {
  const { records, seed = 1, today = '2027-08-31', campaigns = 3, owner = demoFarmer } = options;
  const random = seededRandom(seed);
  const book = new FarmBook(`large-farm-${seed}`, owner, today, {
    name: `Explotación ${seed}`,
    registryNo: '1400000009',
    reaCode: 'ES140000000009',
    address: 'Camino de Ejemplo, km 1',
    town: 'Bujalance',
    postalCode: '14650',
    province: 14,
  });
  const personId = addPerson(book).id;
  const machineId = addMachine(book, 'Pulverizador', { registerNumber: '140000000009' }).id;
  const years = Array.from({ length: campaigns }, (_, index) => campaignYearOf(today) - index);

  const appointments: Appointment[] = [];
  for (const kind of endlessly(kinds)) {
    const block = { plots: addPlots(book, kind, random), personId, machineId };
    const planned = years.flatMap((year) => plan(block, kind.season, year, random(0, 9)));
    appointments.push(...planned.filter(({ date }) => date <= today));
    if (appointments.length >= records) break;
  }
  for (const { block, date, job } of appointments.slice(0, records).sort(byDate)) {
    book.add('records', asKnownOn(today, job(block, date)), { day: date });
  }
  addCampaigns(book, 'open', campaigns);
  return book.finish();
}

/** The whole season moves by the same days, which keeps its intervals. */
function plan(block: Block, season: Season, year: number, daysLate: number): Appointment[] {
  return season.map(([monthAndDay, job]) => ({
    block,
    job,
    date: addDays(dayInCampaign(year, monthAndDay), daysLate),
  }));
}

function addPlots(book: FarmBook, kind: Kind, random: Random): Block['plots'] {
  const addOne = () => {
    const [polygon, parcel] = [random(1, 999), random(1, 9999)];
    const areaHa = toDecimal(random(30, 1500) / 100);
    return addPlot(book, {
      name: `${places[random(0, places.length - 1)]} ${polygon}-${parcel}`,
      sigpacRef: `14:12:0:0:${polygon}:${parcel}:1`,
      landUse: kind.landUse,
      plantings: [planting(kind.crop, kind.variety, areaHa, kind.fields)],
    });
  };
  return [addOne(), ...Array.from({ length: random(0, 2) }, addOne)];
}

function* endlessly<Item>(items: Item[]): Generator<Item> {
  for (;;) yield* items;
}
