import { fertilise, graze, harvest, planFertiliser, spray, work } from './jobs';
import type { Season } from './season';

export const herdCode = 'ES140540000001';

// One herd moves between these two, and is out of the second when that is sprayed.

export const winterPastureSeason: Season = [
  ['09-20', work('mowing', 0.3)],
  ['12-01', graze(48, 130, herdCode)],
];

// prettier-ignore
export const summerPastureSeason: Season = [
  ['09-01', graze(48, 90, herdCode)],
  ['03-10', spray({ doses: [['EJ-00008', 'broadleafWeeds', '1']], litresPerHa: 200 }, { stageCode: '21', notes: 'Contra los cardos.' })],
  ['04-12', graze(52, 141, herdCode)],
];

// prettier-ignore
export const hayMeadowSeason: Season = [
  ['09-01', planFertiliser({ previousCrop: 'meadow', expectedYieldKgHa: '3500', n: '0', p: '36', k: '0' })],
  ['10-20', fertilise('single-superphosphate', '200')],
  ['05-14', harvest(3400, 'Piensos de Ejemplo, S.L.', { mown: true })],
];
