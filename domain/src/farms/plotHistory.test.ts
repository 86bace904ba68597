import { aCampaign, aPlot } from '../../../test/support/builders';
import { calendarOf } from './calendar';
import { startPlanting } from './plotChanges';
import { historyOfPlot, openDayOf } from './plotHistory';

const barley = startPlanting(aPlot(), '2026-11-10', { crop: 'barley' }, []);
const plot = startPlanting(barley, '2027-10-01', { crop: 'vetch' }, []);

function openDaysWith(status) {
  const calendar = calendarOf('farm', [aCampaign({ year: 2026, status }), aCampaign()]);
  return historyOfPlot(plot).map((entry) => openDayOf(plot, entry, calendar, '2027-06-15'));
}

test('the first crop has no start that the user did not give', () => {
  expect(historyOfPlot(plot).map(({ start }) => start)).toEqual([null, '2026-11-10', '2027-10-01']);
});

test('each entry is edited on its day nearest to today', () => {
  expect(openDaysWith('open')).toEqual(['2026-11-09', '2027-06-15', '2027-10-01']);
});

test('an entry that ended in a closed campaign has no day to be edited on', () => {
  expect(openDaysWith('closed')).toEqual([null, '2027-06-15', '2027-10-01']);
});
