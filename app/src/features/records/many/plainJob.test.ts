import { aFarm, aPlot } from '../../../../../test/support/builders';
import { localDataWith } from '../../../../../test/support/localData';
import { reviewClient } from '../../../components/many/reviewClient';
import { wordsIn } from '../../../i18n/useWords';
import { startValues } from '../model/recordValues';
import { checkOf, fertiliserJob, sharedErrorsOf } from './plainJob';

const today = '2027-06-15';
const blank = startValues(fertiliserJob.model, { today, farm: null, plotIds: [] });
const urea = { ...blank, product: 'Urea', n: '46', dose: '200', method: 'broadcast' };

function review(own) {
  const { db } = localDataWith({ farms: [aFarm()], plots: [aPlot()] });
  return reviewClient(db, 'farm', own, {
    type: 'fertiliser',
    growing: { crop: 'soft-wheat', setting: 'open-air', organic: false },
    date: today,
    today,
    language: 'en',
    figures: fertiliserJob.figures(wordsIn.en),
    shared: urea,
    check: checkOf(fertiliserJob),
  });
}

const refusedIn = (values) =>
  Object.entries(sharedErrorsOf(fertiliserJob, values, wordsIn.en))
    .filter(([, error]) => error)
    .map(([name]) => name);

test('a whole fertiliser needs no plots to go on to its clients', () => {
  expect(refusedIn(urea)).toEqual([]);
});

test('a missing dose is refused before any client is ticked', () => {
  expect(refusedIn({ ...urea, dose: null })).toEqual(['dose']);
});

test('a fertiliser keeps its dose on each client’s area', () => {
  expect(review({ date: '2027-06-01' }).parts).toMatchObject([
    { body: { date: '2027-06-01', plotIds: ['north'], areaHa: '2.5', dose: '200' } },
  ]);
});

test('an area larger than the client’s plots holds them back', () => {
  expect(review({ areaHa: '9' })).toMatchObject({ parts: [], blocks: [{ code: 'refused' }] });
});
