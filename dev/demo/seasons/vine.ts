import { pests } from '../../sample-catalogue/pests';
import type { Dose } from '../mixes';
import {
  controlWithoutChemicals,
  fertilise,
  harvest,
  observe,
  planFertiliser,
  spray,
  work,
} from './jobs';
import type { Season } from './season';

const sulphur: Dose = ['EJ-00017', 'vinePowderyMildew', '4'];
const copper: Dose = ['EJ-00010', 'vineDownyMildew', '0.25'];

// prettier-ignore
const everyVineyard: Season = [
  ['09-01', observe('85')],
  ['09-14', observe('89')],
  ['09-21', harvest(6240, 'Bodega de Ejemplo, S.L.', { alcohol: '13.4' })],
  ['11-02', planFertiliser({ previousCrop: 'wine-grape', expectedYieldKgHa: '6500', n: '50', p: '25', k: '70' })],
  ['12-15', work('pruning', 22, 4)],
  ['04-06', observe('09')],
  ['05-12', work('green-pruning', 12, 4)],
  ['06-04', observe('65')],
  ['08-03', observe('81')],
];

// prettier-ignore
export const organicVineSeason: Season = [
  ...everyVineyard,
  ['11-18', fertilise('sheep-manure', '6', { kind: 'amendment', method: 'placed-and-buried', solublePhosphorus: '0.1', supplier: 'Ganadería de Ejemplo', supplierCode: 'ES260000000001' })],
  ['03-20', controlWithoutChemicals({ ...pests.weeds, measure: 'tilling-weeds', intensity: '1' })],
  ['03-28', spray({ doses: [['EJ-00018', 'grapeMoth', '500']], litresPerHa: null }, { stageCode: '05', justification: 'advisor', temperatureC: '12' })],
  ['05-06', spray({ doses: [sulphur], litresPerHa: 300 }, { stageCode: '53' })],
  ['05-25', spray({ doses: [sulphur, copper], litresPerHa: 400 }, { stageCode: '57', justification: 'regional-warning', sky: 'cloudy' })],
  ['06-17', spray({ doses: [sulphur, copper], litresPerHa: 500 }, { stageCode: '71', justification: 'regional-warning', temperatureC: '20' })],
  ['07-10', spray({ doses: [sulphur, ['EJ-00013', 'grapeMoth', '0.75']], litresPerHa: 500 }, { stageCode: '79', justification: 'threshold', startTime: '07:00', temperatureC: '21' })],
];

// prettier-ignore
export const vineSeason: Season = [
  ...everyVineyard,
  ['02-20', fertilise('npk-9-18-27', '250', { kind: 'base-dressing' })],
  ['05-20', spray({ doses: [['EJ-00020', 'vineDownyMildew', '2'], sulphur], litresPerHa: 400 }, { stageCode: '57' })],
  ['06-22', spray({ doses: [['EJ-00019', 'vinePowderyMildew', '0.03']], litresPerHa: 600 }, { stageCode: '75', temperatureC: '22' })],
  ['08-06', spray({ doses: [['EJ-00021', 'greyMould', '1.2']], litresPerHa: 600 }, { stageCode: '81', startTime: '07:00', temperatureC: '21' })],
];
