import { aPlanting, aPlot } from '../../../test/support/builders';
import { bodyOf } from '../values/saved';
import { plantingOn, plotAreaShape, plotShape } from './plot';

const wheat = aPlanting({ from: '2026-01-01', crop: 'soft-wheat' });
const barley = aPlanting({ from: '2026-11-01', crop: 'barley' });

test('last year keeps its crop after a rotation', () => {
  expect(plantingOn(aPlot({ plantings: [wheat, barley] }), '2026-10-31').crop).toBe('soft-wheat');
});

test('a planting counts from its first day', () => {
  expect(plantingOn(aPlot({ plantings: [wheat, barley] }), '2026-11-01').crop).toBe('barley');
});

test('work from before the plot was entered falls to its first planting', () => {
  expect(plantingOn(aPlot({ plantings: [wheat, barley] }), '2025-06-01').crop).toBe('soft-wheat');
});

test('plantings out of order are refused', () => {
  const plot = bodyOf(aPlot({ plantings: [barley, wheat] }));

  expect(() => plotShape.assert(plot)).toThrow('plantings-out-of-order');
});

test.each([
  ['0', false],
  ['0.01', true],
  ['10000', true],
  ['10000.01', false],
])('an area of %s ha is allowed: %p', (area, allowed) => {
  expect(plotAreaShape.allows(area)).toBe(allowed);
});
