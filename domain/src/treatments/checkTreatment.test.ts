import { aCampaign, aNotebook, aTreatment } from '../../../test/support/builders';
import { checkSavedTreatment, findingsAdded } from './checkTreatment';
import { historyOf } from './surroundings';

function verdictsOf(farm) {
  const history = historyOf(aNotebook(farm));
  return farm.records.map((treatment) => checkSavedTreatment(treatment, history));
}

test('of three saved applications where two are allowed, only the last is at fault', () => {
  const records = ['2027-05-01', '2027-03-01', '2027-04-01'].map((date) => aTreatment({ date }));

  expect(verdictsOf({ records }).map(({ blocks }) => blocks.length)).toEqual([1, 0, 0]);
});

test('of one job saved twice, only the copy that is yet to be sent is warned about', () => {
  const records = [aTreatment({ serial: null }), aTreatment({ serial: 7 })];

  expect(verdictsOf({ records }).map(({ warnings }) => warnings.length)).toEqual([1, 0]);
});

test('closing its campaign is no fault of a saved treatment', () => {
  const farm = { records: [aTreatment()], campaigns: [aCampaign({ status: 'closed' })] };

  expect(verdictsOf(farm)).toEqual([{ blocks: [], warnings: [] }]);
});

test('an edit that takes a wrong dose further out is a new finding', () => {
  const [before, after] = ['3', '4'].map(
    (doseValue) => verdictsOf({ records: [aTreatment({ line: { doseValue } })] })[0].blocks,
  );

  expect(findingsAdded(before, [...before, ...after])).toMatchObject([{ doseValue: '4' }]);
});
