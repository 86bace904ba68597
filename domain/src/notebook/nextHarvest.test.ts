import { aHarvest, aPlot, aTreatment } from '../../../test/support/builders';
import { nextHarvestOf } from './nextHarvest';

function plotOf(first, next, from) {
  const plot = aPlot({ planting: first });
  const [planting] = plot.plantings;
  return { ...plot, plantings: [planting, { ...planting, crop: next, from, continues: false }] };
}

const greenhouse = plotOf({ crop: 'aubergine', cover: 'greenhouse' }, 'watermelon', '2027-03-01');

const nextAfter = (treatment, plot, ...days) =>
  nextHarvestOf(
    aTreatment(treatment),
    [plot],
    days.map((date) => aHarvest({ date })),
  );

test('it is the first picking of the treated crop from that day on', () => {
  const days = ['2027-02-10', '2027-01-25', '2027-01-10'];

  expect(nextAfter({ date: '2027-01-14' }, greenhouse, ...days)).toBe('2027-01-25');
});

test('the harvest of the crop that follows is not the treated one’s', () => {
  expect(nextAfter({ date: '2027-01-14' }, greenhouse, '2027-05-25')).toBeUndefined();
});

test('the following crop’s harvest counts while the interval is not over', () => {
  const treatment = { date: '2027-02-20', line: { safetyDays: 120 } };

  expect(nextAfter(treatment, greenhouse, '2027-05-25')).toBe('2027-05-25');
});

test('a treatment on stubble is for the crop that is sown next', () => {
  const field = plotOf({ crop: 'barley' }, 'sunflower', '2027-04-15');

  expect(nextAfter({ date: '2027-04-01' }, field, '2027-09-10')).toBe('2027-09-10');
});
