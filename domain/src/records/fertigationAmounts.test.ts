import { aCampaign, aFertiliser, aPlot } from '../../../test/support/builders';
import { carryAlong } from '../notebook/followPlots';
import { doseFrom, totalOfDressing } from './fertigationAmounts';
import { partIn } from './recordParts';

describe('a foliar feed typed by the litre of a spray that it does not hold', () => {
  const feed = aFertiliser({
    dose: '1.5',
    areaHa: '2.5',
    typedAmount: { value: '3', per: 'litre' },
  });

  test('comes to its dose over its area', () => {
    expect(totalOfDressing(feed)).toBe('3.75');
  });

  test('keeps its dose on a corrected area, as the spray does', () => {
    const plots = { before: [aPlot()], after: [aPlot({ planting: { areaHa: '4' } })] };

    expect(carryAlong(feed, plots)).toEqual({ ...feed, areaHa: '4' });
  });
});

test('a total is shared whole between two campaigns, though its dose was rounded', () => {
  const typedAmount = { value: '1000', per: 'total' };
  const range = aFertiliser({
    date: '2026-12-28',
    endDate: '2027-01-06',
    areaHa: '3',
    dose: '333.333',
    typedAmount,
  });

  expect([2026, 2027].map((year) => totalOfDressing(partIn(aCampaign({ year }), range)))).toEqual([
    '400',
    '600',
  ]);
});

test('a campaign’s share of a worked-out dose is not rounded before it is shown', () => {
  const typedAmount = { value: '300', per: 'total' };
  const range = aFertiliser({
    date: '2026-12-27',
    endDate: '2027-01-05',
    areaHa: '0.23',
    typedAmount,
  });

  const { dose } = partIn(aCampaign(), { ...range, dose: doseFrom(typedAmount, range) });

  expect(Number(dose)).toBeCloseTo(150 / 0.23, 9);
});
