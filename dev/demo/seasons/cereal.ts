import { fertilise, harvest, observe, planFertiliser, sowTreatedSeed, spray, work } from './jobs';
import { wheatPlan } from './plans';
import type { Season } from './season';
import { sowBought } from './ticketsAndReleases';

const sowing: Season = [
  ['10-08', work('tillage', 1)],
  [
    '11-04',
    fertilise('npk-8-24-8', '250', { kind: 'base-dressing', method: 'broadcast-and-buried' }),
  ],
  ['11-12', sowBought({ seedRate: '190', seedRateUnit: 'kg/ha', seedState: 'treated' }, 1)],
  ['11-12', sowTreatedSeed(190)],
  ['11-26', observe('09')],
];

// prettier-ignore
export const wheatSeason: Season = [
  ['09-01', wheatPlan],
  ...sowing,
  ['12-29', spray({ doses: [['EJ-00002', 'broadleafWeeds', '30'], ['EJ-00003', 'grassWeeds', '0.8']], litresPerHa: 200 }, { stageCode: '13', startTime: '11:00', temperatureC: '11' })],
  ['01-04', observe('21')],
  ['01-26', fertilise('urea', '120')],
  ['03-02', fertilise('calcium-ammonium-nitrate', '160')],
  ['03-30', spray({ doses: [['EJ-00001', 'rust', '1']], litresPerHa: 250 }, { stageCode: '39', justification: 'regional-warning' })],
  ['04-16', observe('59')],
  ['04-27', spray({ doses: [['EJ-00004', 'aphids', '75']], litresPerHa: 200 }, { stageCode: '71', justification: 'threshold', temperatureC: '19' })],
  ['06-18', harvest(4310, 'Harinas de Ejemplo, S.L.', { moisture: '10.8' })],
];

// prettier-ignore
export const barleySeason: Season = [
  ['09-01', planFertiliser({ previousCrop: 'soft-wheat', expectedYieldKgHa: '3800', n: '90', p: '60', k: '25' })],
  ...sowing,
  ['01-14', spray({ doses: [['EJ-00002', 'broadleafWeeds', '30']], litresPerHa: 200 }, { stageCode: '21', startTime: '11:30', temperatureC: '10' })],
  ['02-06', fertilise('calcium-ammonium-nitrate', '250')],
  ['03-24', spray({ doses: [['EJ-00001', 'scald', '0.8']], litresPerHa: 250 }, { stageCode: '39' })],
  ['06-05', harvest(3760, 'Piensos de Ejemplo, S.L.')],
];
