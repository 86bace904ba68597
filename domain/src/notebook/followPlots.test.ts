import {
  aFertiliser,
  aHarvest,
  anIrrigation,
  aPlot,
  aTreatment,
} from '../../../test/support/builders';
import { changePlotFrom } from '../farms/plotChanges';
import { carryAlong, cropToFollow } from './followPlots';

const plotOf = (areaHa) => aPlot({ planting: { areaHa } });
const halved = { before: [plotOf('4')], after: [plotOf('2')] };

test('a dressing keeps its dose on the new area', () => {
  const dressing = aFertiliser({ areaHa: '4', dose: '800' });

  expect(carryAlong(dressing, halved)).toEqual({ ...dressing, areaHa: '2' });
});

test('an irrigation keeps its cubic metres', () => {
  expect(carryAlong(anIrrigation({ areaHa: '4', m3: '1200' }), halved)).toMatchObject({
    areaHa: '2',
    m3: '1200',
  });
});

test('a harvest stores no area, so it has nothing to carry', () => {
  expect(carryAlong(aHarvest(), halved)).toBeNull();
});

test.each([
  ['1.5', 'l/ha', '6', '3'],
  ['0.5', '%', '4', '2'],
  ['2', 'l/t', '10', '10'],
])(
  'at %s %s, a treatment’s %s l become %s l, at the same spray rate',
  (doseValue, doseUnit, totalProduct, after) => {
    const treatment = aTreatment({
      areaHa: '4',
      tankVolumeL: '800',
      line: { doseValue, doseUnit, totalProduct },
    });

    expect(carryAlong(treatment, halved)).toMatchObject({
      areaHa: '2',
      tankVolumeL: '400',
      lines: [{ doseValue, totalProduct: after }],
    });
  },
);

test('a record on part of the plot is left alone while it still fits', () => {
  expect(carryAlong(aFertiliser({ areaHa: '1.5' }), halved)).toBeNull();
});

test('a record on more than the plot turns out to have is cut down to it', () => {
  expect(carryAlong(aFertiliser({ areaHa: '3' }), halved)).toMatchObject({ areaHa: '2' });
});

test('a record from before a dated change is left alone', () => {
  const after = [changePlotFrom(plotOf('4'), '2027-06-02', { areaHa: '2' }, [])];

  expect(
    carryAlong(aFertiliser({ areaHa: '4', date: '2027-06-01' }), { ...halved, after }),
  ).toBeNull();
});

test('a treatment keeps its crop while one of its plots has it', () => {
  const after = [aPlot({ planting: { crop: 'barley' } }), aPlot()];

  expect(cropToFollow(aTreatment(), after)).toBeNull();
});
