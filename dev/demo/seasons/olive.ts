import { analyse, fertilise, irrigate, observe, spray, spreadSacks, work } from './jobs';
import { olivePlan } from './plans';
import type { Season } from './season';
import { tickets } from './ticketsAndReleases';

// prettier-ignore
export const oliveSeason: Season = [
  ['09-01', observe('79')],
  ['09-22', spray({ doses: [['EJ-00012', 'oliveFly', '1']], litresPerHa: 20 }, { stageCode: '79', justification: 'threshold', temperatureC: '21', notes: 'En parcheo, por la cara sur.' })],
  ['10-14', spray({ doses: [['EJ-00010', 'peacockSpot', '0.25']], litresPerHa: 900 }, { stageCode: '80', justification: 'regional-warning', sky: 'cloudy' })],
  ['10-16', fertilise('potassium-nitrate', '20', { method: 'foliar' })],
  ['10-28', observe('81')],
  ['11-20', analyse({ material: 'produce', kind: 'residues', results: 'Cobre: 2,1 mg/kg. Ninguna otra sustancia detectada.' })],
  ...tickets('11-26', 'Almazara de Ejemplo, S.L.', [3100, { oil: '19.4' }], [2740, { oil: '20.3' }]),
  ['02-12', work('pruning', 9, 3)],
  ['02-20', olivePlan],
  ['02-24', work('clearing-prunings', 1.5)],
  ['03-04', spreadSacks('Olivar Boro 20-5-10', 400)],
  ['03-18', spray({ doses: [['EJ-00011', 'peacockSpot', '15']], litresPerHa: 900 }, { stageCode: '51', temperatureC: '13' })],
  ['04-08', spray({ doses: [['EJ-00015', 'weeds', '3']], litresPerHa: 200 }, { stageCode: '55', efficacy: 'fair', notes: 'Solo en los ruedos.' })],
  ['04-24', work('mowing', 1)],
  ['05-09', spray({ doses: [['EJ-00014', 'oliveMoth', '25']], litresPerHa: 800 }, { stageCode: '61', justification: 'threshold', temperatureC: '19' })],
  ['05-15', observe('65')],
  ['07-06', observe('75')],
  ['08-18', work('green-pruning', 4, 2)],
];

export const oliveIrrigation: Season = ['09-12', '06-15', '07-04', '07-22', '08-12'].map((day) => [
  day,
  irrigate(280, 1440),
]);
