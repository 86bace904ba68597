import { barleyThenLettuce } from '../../../test/support/barleyThenLettuce';
import {
  aCampaign,
  aFarm,
  aFertiliser,
  aFertiliserPlan,
  aHarvest,
  anIrrigation,
  aNotebook,
  aPlot,
} from '../../../test/support/builders';
import { anAnalysis } from '../../../test/support/recordBuilders';
import { changePlotFrom, startPlanting } from '../farms/plotChanges';
import { campaignBookOf } from '../notebook/campaignBook';
import { checkNotebook } from './checkNotebook';

function foundIn(year, rows) {
  const notebook = aNotebook({ farm: aFarm({ schemes: ['integrated', 'organic'] }), ...rows });
  return checkNotebook(campaignBookOf(notebook, aCampaign({ year }))).map((found) =>
    found.kind === 'gap' ? found.detail : found.finding.code,
  );
}

const irrigatedWheat = aPlot({ planting: { irrigated: true } });
const aSample = (date) => anAnalysis({ date, material: 'produce', kind: 'residues' });

describe('the fertiliser plan', () => {
  const october = aFertiliserPlan({ date: '2026-10-15' });
  const dressedOn = (date, plot = irrigatedWheat) => ({
    plots: [plot],
    records: [october, aFertiliser({ date })],
  });

  test('of October still counts in February', () => {
    expect(foundIn(2027, dressedOn('2027-02-10'))).not.toContain('fertiliserPlan');
  });

  test('does not count for next autumn’s crop', () => {
    expect(foundIn(2027, dressedOn('2027-11-05'))).toContain('fertiliserPlan');
  });

  test('counts for a dressing between it and the sowing', () => {
    const sunflower = aPlot({ planting: { crop: 'sunflower', irrigated: true } });
    const sown = startPlanting(sunflower, '2026-11-10', { crop: 'soft-wheat' }, []);

    expect(foundIn(2026, dressedOn('2026-11-05', sown))).not.toContain('fertiliserPlan');
  });

  test('of the barley does not count for the lettuce after it', () => {
    const { plots, records } = barleyThenLettuce();
    const withOnePlan = records.filter(({ date }) => date !== '2027-06-25');

    expect(foundIn(2027, { plots, records })).not.toContain('fertiliserPlan');
    expect(foundIn(2027, { plots, records: withOnePlan })).toContain('fertiliserPlan');
  });
});

describe('water', () => {
  test('given in November counts for the wheat cut in June', () => {
    const records = [anIrrigation({ date: '2026-11-20' }), aHarvest()];

    expect(foundIn(2027, { plots: [irrigatedWheat], records })).not.toContain('irrigation');
  });

  test('given to the barley does not count for the lettuce', () => {
    const { plots, records } = barleyThenLettuce();

    expect(
      foundIn(2027, { plots, records: [...records, anIrrigation({ date: '2027-04-01' })] }),
    ).toContain('irrigation');
  });
});

describe('a residue sample of olives', () => {
  const plots = [aPlot({ planting: { crop: 'oil-olive' } })];

  test('taken in December stands for those picked in January', () => {
    const records = [aSample('2026-12-20'), aHarvest({ date: '2027-01-03' })];

    expect(foundIn(2027, { plots, records })).not.toContain('residueAnalysis');
  });

  test('taken in January does not stand for next autumn’s', () => {
    const records = [aSample('2027-01-02'), aHarvest({ date: '2027-11-20' })];

    expect(foundIn(2027, { plots, records })).toContain('residueAnalysis');
  });
});

test('a plot’s details are those of the campaign that is checked', () => {
  const plots = [startPlanting(aPlot(), '2027-03-01', { crop: 'oil-olive' }, [])];

  expect(foundIn(2026, { plots })).not.toContain('variety');
  expect(foundIn(2027, { plots })).toContain('variety');
});

test('a campaign’s first crop is asked for its details too', () => {
  const plots = [startPlanting(irrigatedWheat, '2027-07-01', { irrigationSystem: 'drip' }, [])];

  expect(foundIn(2027, { plots })).toContain('irrigationSystem');
});

describe.each([
  ['too-much-manure', { nitrateZone: true }],
  ['too-much-organic-manure', { organic: true }],
])('%s, for 200 kg N/ha in June,', (code, change) => {
  const records = [aFertiliser({ materialClass: 3, dose: '20', doseUnit: 't/ha', n: '1' })];
  const since = (day) => ({ plots: [changePlotFrom(aPlot(), day, change, [])], records });

  test('is found where the limit has held since May', () => {
    expect(foundIn(2027, since('2027-05-01'))).toContain(code);
  });

  test('is not found where it has held since September', () => {
    expect(foundIn(2027, since('2027-09-01'))).not.toContain(code);
  });
});
