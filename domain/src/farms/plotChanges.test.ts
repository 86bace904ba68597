import { aCampaign, aPlot } from '../../../test/support/builders';
import { plotShape } from './plot';
import {
  changePlotFrom,
  correctPlot,
  moveChange,
  startPlanting,
  takeBackChange,
} from './plotChanges';
import { isHeldIn, stateOn, statesOf } from './plotStates';

const closed2026 = aCampaign({ year: 2026, status: 'closed' });
const wheat = aPlot({ sigpacRef: '37:70:0:0:503:51:1' });
const rotated = startPlanting(wheat, '2027-11-10', { crop: 'barley' }, []);

/** One fact on a day of 2026, of 2027 and of 2028. */
function overTheYears(plot, fact) {
  return [2026, 2027, 2028].map((year) => stateOn(plot, `${year}-06-01`).facts[fact]);
}

test('a corrected area holds for every crop that had it', () => {
  const plot = correctPlot(rotated, '2027-06-01', { areaHa: '2' }, []);

  expect(overTheYears(plot, 'areaHa')).toEqual(['2', '2', '2']);
});

test('a corrected crop holds only for its own planting', () => {
  const resown = startPlanting(wheat, '2027-11-10', {}, []);
  const plot = correctPlot(resown, '2028-01-08', { crop: 'durum-wheat' }, []);

  expect(overTheYears(plot, 'crop')).toEqual(['soft-wheat', 'soft-wheat', 'durum-wheat']);
});

test.each([
  ['areaHa', '2.5', '1'],
  ['crop', 'soft-wheat', 'sunflower'],
  ['sigpacRef', '37:70:0:0:503:51:1', '37:70:0:0:503:52:1'],
])('a correction of %s stops at a closed campaign', (fact, before, after) => {
  const plot = correctPlot(wheat, '2027-06-01', { [fact]: after }, [closed2026]);

  expect(overTheYears(plot, fact)).toEqual([before, after, after]);
});

test('a correction in a reopened year stops at the closed one after it', () => {
  const plot = correctPlot(wheat, '2026-06-01', { areaHa: '1' }, [aCampaign({ status: 'closed' })]);

  expect(overTheYears(plot, 'areaHa')).toEqual(['1', '2.5', '2.5']);
});

test('a correction that changes nothing leaves the plot as it was', () => {
  expect(correctPlot(wheat, '2027-06-01', { areaHa: '2.5' }, [closed2026])).toEqual(wheat);
});

test('a dated change reaches the crops already planned after it', () => {
  const plot = changePlotFrom(rotated, '2027-03-01', { organic: true }, []);

  expect(overTheYears(plot, 'organic')).toEqual([false, true, true]);
});

test('a dated change ends where the fact changes again', () => {
  const later = changePlotFrom(wheat, '2028-01-01', { areaHa: '4' }, []);
  const plot = changePlotFrom(later, '2027-01-01', { areaHa: '3' }, []);

  expect(overTheYears(plot, 'areaHa')).toEqual(['2.5', '3', '4']);
});

test('a crop can start before the day that the plot was added', () => {
  const added = aPlot({ planting: { from: '2027-01-01' } });
  const plot = plotShape.assert(startPlanting(added, '2026-11-10', { crop: 'barley' }, []));

  expect(overTheYears(plot, 'crop')).toEqual(['soft-wheat', 'barley', 'barley']);
});

test('removing a planting leaves the plot as it was before, but for its retired number', () => {
  expect(takeBackChange(rotated, '2027-11-10', [])).toEqual({ ...wheat, retiredNumber: 1 });
});

test('a removed planting’s number is not given to the next', () => {
  const removed = takeBackChange(rotated, '2027-11-10', []);

  expect(startPlanting(removed, '2028-11-10', { crop: 'oats' }, [])).toMatchObject({
    retiredNumber: null,
    plantings: [{}, { number: 2 }],
  });
});

test('a planting keeps its number when another is put before it', () => {
  const plot = startPlanting(rotated, '2027-03-01', { crop: 'sunflower' }, []);

  expect(statesOf(plot).map(({ number }) => number)).toEqual([0, 2, 1]);
});

test('a plot that is given up was still held in the years before', () => {
  const plot = changePlotFrom(wheat, '2027-06-01', { archived: true }, []);

  expect([2026, 2027, 2028].map((year) => isHeldIn(plot, aCampaign({ year })))).toEqual([
    true,
    true,
    false,
  ]);
});

test('a crop entered late takes over a variety that was filled in for the crop before', () => {
  const named = correctPlot(wheat, '2027-06-01', { variety: 'Artur Nick' }, [closed2026]);
  const plot = startPlanting(named, '2026-11-10', { crop: 'barley', variety: 'Planet' }, []);

  expect(overTheYears(plot, 'variety')).toEqual(['', 'Planet', 'Planet']);
});

test('a removed planting takes its variety with it', () => {
  const named = changePlotFrom(rotated, '2028-01-01', { variety: 'Planet' }, []);

  expect(takeBackChange(named, '2027-11-10', []).plantings).toEqual(wheat.plantings);
});

test('a crop from before the first one’s known sowing ends at that sowing', () => {
  const sown = { ...wheat, firstPlantedOn: '2026-11-10' };
  const plot = startPlanting(sown, '2026-04-01', { crop: 'sunflower' }, []);

  expect(plot).toMatchObject({
    firstPlantedOn: '2026-04-01',
    plantings: [
      { crop: 'sunflower' },
      { crop: 'soft-wheat', from: '2026-11-10', continues: false },
    ],
  });
});

test('a moved planting keeps its number, and the change that it passes keeps its day', () => {
  const shrunk = changePlotFrom(rotated, '2027-10-15', { areaHa: '2' }, []);
  const plot = moveChange(shrunk, '2027-11-10', '2027-10-01', []);

  expect(statesOf(plot)).toMatchObject([
    { facts: { crop: 'soft-wheat', areaHa: '2.5' } },
    { from: '2027-10-01', number: 1, facts: { crop: 'barley', areaHa: '2.5' } },
    { from: '2027-10-15', number: 2, facts: { crop: 'barley', areaHa: '2' } },
  ]);
});

test('a moved change still ends where it was undone', () => {
  const larger = changePlotFrom(wheat, '2027-07-01', { areaHa: '3' }, []);
  const undone = changePlotFrom(larger, '2028-01-01', { areaHa: '2.5' }, []);
  const plot = moveChange(undone, '2027-07-01', '2027-03-01', []);

  expect(overTheYears(plot, 'areaHa')).toEqual(['2.5', '3', '2.5']);
});

test('a change that is moved to the day of a sowing joins it', () => {
  const shrunk = changePlotFrom(rotated, '2027-10-15', { areaHa: '2' }, []);

  expect(moveChange(shrunk, '2027-10-15', '2027-11-10', []).plantings).toEqual(
    startPlanting(wheat, '2027-11-10', { crop: 'barley', areaHa: '2' }, []).plantings,
  );
});

test('a planting that is moved earlier does not get the variety of the crop before', () => {
  const named = changePlotFrom(rotated, '2027-01-01', { variety: 'Artur Nick' }, []);
  const plot = moveChange(named, '2027-11-10', '2026-11-10', []);

  expect(overTheYears(plot, 'variety')).toEqual(['', '', '']);
});
