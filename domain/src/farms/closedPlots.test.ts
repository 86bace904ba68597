import { aCampaign, aPlot } from '../../../test/support/builders';
import { closedCampaignChangedBy } from './closedPlots';
import { correctPlot, startPlanting } from './plotChanges';

const campaigns = [aCampaign({ year: 2026, status: 'closed' }), aCampaign()];
const plot = aPlot();
const addedIn2027 = aPlot({ planting: { from: '2027-01-01' } });

function changedYear(before, after, { isCited = false } = {}) {
  return closedCampaignChangedBy({ before, after }, campaigns, () => isCited)?.year;
}

test.each([
  ['another area', aPlot({ planting: { areaHa: '1' } })],
  ['another SIGPAC reference', aPlot({ sigpacRef: '37:70:0:0:503:51:1' })],
  ['archiving it for all time', aPlot({ archived: true })],
  ['a sowing inside it', startPlanting(plot, '2026-11-10', {}, [])],
  ['deleting it', null],
])('%s changes a closed campaign', (_edit, after) => {
  expect(changedYear(plot, after)).toBe(2026);
});

test.each([
  ['another name', aPlot({ name: 'Northern' })],
  ['a sowing after it', startPlanting(plot, '2027-01-01', { crop: 'barley' }, [])],
  [
    'a correction that stops at it',
    correctPlot(plot, '2027-06-01', { nitrateZone: true }, [campaigns[0]]),
  ],
])('%s leaves a closed campaign alone', (_edit, after) => {
  expect(changedYear(plot, after)).toBeUndefined();
});

test('a plot that was added after a campaign closed can be deleted', () => {
  expect(changedYear(addedIn2027, null)).toBeUndefined();
});

test('a later plot that a closed campaign’s records cite cannot', () => {
  expect(changedYear(addedIn2027, null, { isCited: true })).toBe(2026);
});
