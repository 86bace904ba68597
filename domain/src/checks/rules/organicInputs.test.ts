import { aPlot, aTreatment } from '../../../../test/support/builders';
import { aBook, foundBy } from '../../../../test/support/checks';
import { aTreatedSeed } from '../../../../test/support/recordBuilders';
import { changePlotFrom } from '../../farms/plotChanges';
import { organicInputs, organicSubstances } from './organicInputs';

const plots = [aPlot({ planting: { organic: true } })];
const origin = { kind: 'outside', reason: 'newer-than-catalogue' };
const sprayed = (substances, line = {}) => [aTreatment({ line: { origin, substances, ...line } })];
const breachesOf = (records) => foundBy(organicInputs, { plots, records });
const gapsOf = (records) => foundBy(organicSubstances, { plots, records });

test('glyphosate from outside the catalogue is a breach that names it', () => {
  expect(organicInputs(aBook({ plots, records: sprayed(['Glifosato']) }))).toMatchObject([
    { finding: { code: 'substance-not-organic', substances: ['Glifosato'] } },
  ]);
});

test.each([
  'Azufre',
  'azufre 80% WG',
  'Cobre',
  'Maltodextrin 59,8%',
  'Grasa de ovino',
  'Sulfato de cobre tribásico 19%',
  'Kieselgur',
  'Oxicloruro de cobre 37,5% (expr. en Cu) [WG] P/P',
  'Azufre y spinosad',
  'Bacillus thuringiensis, cepa ABTS-351',
])('"%s" is allowed', (typed) => {
  expect(breachesOf(sprayed([typed]))).toEqual([]);
});

test.each([
  'Azufre + miclobutanil',
  'Azufre, miclobutanil',
  'Azufre y miclobutanil',
  'Azufre/miclobutanil',
  'Oxicloruro de cobre 30% mancozeb 20%',
  'Azufre + 2,4-D',
])('an allowed substance does not hide the other in "%s"', (typed) => {
  expect(breachesOf(sprayed([typed]))).toEqual(['substance-not-organic']);
});

test('a fatty acid is allowed against aphids, and not against weeds', () => {
  const weeds = { pestCode: { list: 'weeds', code: 1 } };

  expect(breachesOf(sprayed(['Ácido pelargónico']))).toEqual([]);
  expect(breachesOf(sprayed(['Ácido pelargónico'], weeds))).toEqual(['substance-not-organic']);
});

test.each([
  'Equisetum arvense L.',
  'Cola de caballo',
  'Extracto de ortiga',
  'Clorhidrato de quitosano',
  'Suero de leche',
  'Hidróxido de calcio',
  'Talco E553b',
  'Vinagre',
])('the basic substance "%s", which no register lists, is allowed', (typed) => {
  expect(breachesOf(sprayed([typed]))).toEqual([]);
});

test('a basic substance is not allowed against weeds', () => {
  const records = sprayed(['Vinagre'], { pest: 'Malas hierbas' });

  expect(breachesOf(records)).toEqual(['substance-not-organic']);
});

test('deltamethrin is allowed against olive fly in traps, and not as a spray', () => {
  const pest = 'Mosca del olivo';

  expect(breachesOf(sprayed(['Deltametrina'], { pest, doseUnit: 'units/ha' }))).toEqual([]);
  expect(breachesOf(sprayed(['Deltametrina'], { pest }))).toEqual(['substance-not-organic']);
});

test('a pheromone is allowed in dispensers, as its label writes it', () => {
  const records = sprayed(['(Z)-7-Tetradecenal 150mg/difusor'], { doseUnit: 'units/ha' });

  expect(breachesOf(records)).toEqual([]);
});

test('a wetting agent is no breach by itself', () => {
  expect(breachesOf(sprayed(['Alcohol etoxilado']))).toEqual([]);
});

test('seed dressed with a fungicide is a breach', () => {
  expect(breachesOf([aTreatedSeed({ substance: 'Tebuconazol' })])).toEqual([
    'substance-not-organic',
  ]);
});

test('seed dressed with a micro-organism is allowed', () => {
  expect(breachesOf([aTreatedSeed({ substance: 'Pseudomonas chlororaphis' })])).toEqual([]);
});

test.each([
  ['a product', sprayed([])],
  ['a product with only a figure', sprayed(['36 %'])],
  ['treated seed', [aTreatedSeed()]],
])('%s that names no substance is a gap, and no breach', (_name, records) => {
  expect(gapsOf(records)).toEqual(['substance']);
  expect(breachesOf(records)).toEqual([]);
});

test('naming the substance clears the gap', () => {
  expect(gapsOf(sprayed(['Azufre']))).toEqual([]);
});

test('a product of the catalogue is left to the verdict of its use', () => {
  expect(breachesOf([aTreatment({ line: { substances: ['Glifosato'] } })])).toEqual([]);
  expect(gapsOf([aTreatment()])).toEqual([]);
});

test('a plot answers from the day that it becomes organic', () => {
  const since = (day) => ({
    plots: [changePlotFrom(aPlot(), day, { organic: true }, [])],
    records: sprayed(['Glifosato']),
  });

  expect(foundBy(organicInputs, since('2027-06-01'))).toEqual(['substance-not-organic']);
  expect(foundBy(organicInputs, since('2027-06-02'))).toEqual([]);
});
