import { pests } from '../../sample-catalogue/pests';
import { fertigate, fruitingTomato, youngTomato } from './fertigation';
import {
  analyse,
  controlWithoutChemicals,
  fertilise,
  harvest,
  irrigate,
  type Job,
  observe,
  planFertiliser,
  spray,
  work,
} from './jobs';
import type { Season } from './season';
import { release, sowBought } from './ticketsAndReleases';

const indoors = { windSpeed: '0', temperatureC: '21' } as const;
const growingMonths = ['09', '10', '11', '12', '01', '02', '03', '04'];
const pickingMonths = ['12', '01', '02', '03', '04', '05'];

function monthly(months: string[], day: string, job: Job): Season {
  return months.map((month) => [`${month}-${day}`, job]);
}

// prettier-ignore
const tending: Season = [
  ['09-01', planFertiliser({ previousCrop: 'tomato', expectedYieldKgHa: '120000', n: '300', p: '110', k: '520' })],
  ['09-02', sowBought({ seedRate: '20000', seedRateUnit: 'plants/ha' }, 40, 5)],
  ...release('09-10', { ...pests.whitefly, organism: 'Nesidiocoris tenuis', intensity: '1.5' }, { ...pests.tomatoMoth, organism: 'Trichogramma achaeae', intensity: '25' }),
  ['09-24', work('training', 60, 4)],
  ['10-02', observe('61')],
  ['10-09', spray({ doses: [['EJ-00013', 'tomatoMoth', '75']], litresPerHa: 800 }, { ...indoors, stageCode: '61', justification: 'threshold' })],
  ['10-27', spray({ doses: [['EJ-00023', 'whitefly', '60'], ['EJ-00017', 'tomatoPowderyMildew', '0.3']], litresPerHa: 1000 }, { ...indoors, stageCode: '65' })],
  ['11-17', spray({ doses: [['EJ-00024', 'tomatoMoth', '10']], litresPerHa: 1000 }, { ...indoors, stageCode: '71', justification: 'threshold' })],
  ['11-27', observe('81')],
  ['12-01', analyse({ material: 'produce', kind: 'residues', results: 'Clorantraniliprol: 0,02 mg/kg.' })],
  ['12-09', spray({ doses: [['EJ-00031', 'greyMould', '80']], litresPerHa: 1000 }, { ...indoors, stageCode: '81', sky: 'cloudy', efficacy: 'fair' })],
  ['03-09', spray({ doses: [['EJ-00025', 'whitefly', '1.5']], litresPerHa: 1000 }, { ...indoors, stageCode: '85' })],
  ['07-06', controlWithoutChemicals({ ...pests.weeds, measure: 'solarisation', intensity: '1' })],
  ...monthly(pickingMonths, '04', harvest(9400, 'Alhóndiga de Ejemplo, S.L.')),
  ...monthly(pickingMonths, '19', harvest(10700, 'Alhóndiga de Ejemplo, S.L.')),
];

/** With its water and its salts as records of their own. */
// prettier-ignore
export const tomatoSeason: Season = [
  ...tending,
  ['09-16', fertilise('monopotassium-phosphate', '200', { method: 'drip-fertigation', waterM3Ha: '60' })],
  ...monthly(growingMonths, '15', irrigate(240, 600)),
  ...monthly(growingMonths, '28', irrigate(220, 540)),
  ...monthly(growingMonths, '15', fertilise('calcium-nitrate', '130', { method: 'drip-fertigation', waterM3Ha: '60' })),
  ...monthly(growingMonths, '28', fertilise('potassium-nitrate', '120', { method: 'drip-fertigation', waterM3Ha: '60' })),
];

/** The same crop, fertigated from recipes and entered by the fortnight. */
export const fertigatedTomatoSeason: Season = [
  ...tending,
  ['09-02', irrigate(240, 600)],
  ...['09-03', '09-16'].flatMap((day) => fertigate(day, youngTomato)),
  ...growingMonths
    .slice(1)
    .flatMap((month) => [`${month}-01`, `${month}-16`])
    .flatMap((day) => fertigate(day, fruitingTomato)),
];
