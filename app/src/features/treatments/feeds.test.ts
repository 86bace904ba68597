import { nutrientsPerHectare } from '@notebook/domain/records/nutrients';
import { tankLoadsOf } from '@notebook/domain/treatments/tankLoads';
import { bodyOf } from '@notebook/domain/values/saved';

import { catalogueOf, openTreatment } from '../../../../test/support/assistant';
import { aFarm, aFertiliser, aPlot, aTreatment } from '../../../../test/support/builders';
import { aBook } from '../../../../test/support/checks';
import { localDataWith } from '../../../../test/support/localData';
import { startFeed, tankIn } from '../../assistant/feedDraft';
import { typedProduct } from '../../components/fertilisers/searchFertilisers';
import { readJob } from '../../database/queries/jobs';
import { readLastOfForm } from '../../database/queries/records';
import { saveRow } from '../../database/saveRow';
import { wordsIn } from '../../i18n/useWords';
import { destinationOf } from '../notebook-check/destinations';
import { questionsOn } from './passWarnings';

/** Adds a feed to 500 l of spray on 2.5 ha. */
function withFeed(fields, planting = {}) {
  const plots = [aPlot({ planting }), aPlot({ id: 'south', planting: { areaHa: '4' } })];
  const local = localDataWith({ farms: [aFarm()], plots, records: [aTreatment({ id: 'job' })] });
  const phone = { ...local, catalogue: catalogueOf() };
  const form = openTreatment(phone, { recordId: 'job' });
  form.type({ feeds: [{ ...startFeed(typedProduct('Foliar 20-10-5'), []), ...fields }] });
  return { phone, form };
}

test('a feed is saved as a foliar fertiliser on the treatment’s plots', () => {
  expect(withFeed({ dose: '3' }).form.parts()[1]).toMatchObject({
    type: 'fertiliser',
    method: 'foliar',
    date: '2027-06-01',
    plotIds: ['north'],
    areaHa: '2.5',
    dose: '3',
    doseUnit: 'kg/ha',
  });
});

test('2 % of 200 l/ha is 4 kg/ha, in the record, its nutrients and each tank', () => {
  const { form } = withFeed({ dose: '2', isShare: true });
  const [, feed] = form.parts();
  const loads = tankLoadsOf(tankIn(form.view), '400');

  expect(feed.dose).toBe('4');
  expect(nutrientsPerHectare(feed)).toEqual({ n: '0.8', p: '0.4', k: '0.2' });
  expect(loads.map(({ products }) => products[1].amount)).toEqual(['8', '2']);
});

test('a repeat keeps the share, and works out its dose from the new spray', () => {
  const { phone, form } = withFeed({ dose: '2', isShare: true });
  const repeat = openTreatment(phone, { repeatOf: form.save()[1] });
  repeat.type({ plotIds: ['south'], typedSpray: { per: 'hectare', litres: '300' } });

  expect(repeat.values.feeds).toMatchObject([{ dose: '2', isShare: true }]);
  expect(repeat.parts()[1]).toMatchObject({ dose: '6', areaHa: '4', date: '2027-06-15' });
});

test('an edit to a dose by the hectare equals one entered afresh', () => {
  const { phone, form } = withFeed({ dose: '2', isShare: true });
  const edit = openTreatment(phone, { recordId: form.save()[1] });
  edit.type({ feeds: [{ ...edit.values.feeds[0], isShare: false }] });

  expect(edit.parts()).toEqual(withFeed({ dose: '2' }).form.parts());
});

test('taking the feed out leaves an ordinary treatment', () => {
  const { phone, form } = withFeed({ dose: '3' });
  const edit = openTreatment(phone, { recordId: form.save()[0] });
  edit.type({ feeds: [] });
  edit.save();

  expect(readJob(phone.db, 'job').map(({ type, jobId }) => [type, jobId])).toEqual([
    ['treatment', undefined],
  ]);
});

test.each([
  ['no dose', {}],
  ['a liquid’s density', { dose: '3', doseUnit: 'l/ha' }],
  ['more than all of the spray', { dose: '101', isShare: true }],
  ['an impossible grade', { dose: '3', n: '99' }],
])('Save sends the user to the feed for %s', (_, fields) => {
  expect(withFeed(fields).form.obstacle().step).toMatchObject({ name: 'feed', feed: 0 });
});

describe('on an organic plot, a feed with nitrogen', () => {
  const ofClass = (materialClass) => withFeed({ dose: '3', materialClass }, { organic: true }).form;

  test('needs its class', () => {
    expect(ofClass(null).obstacle().step.name).toBe('feed');
  });

  test('is asked about only if it is mineral', () => {
    const questionsOf = (form) => questionsOn(form.parts(), form.view, wordsIn.en);

    expect(questionsOf(ofClass(14))).toMatchObject([{ code: 'mineral-nitrogen' }]);
    expect(questionsOf(ofClass(13))).toEqual([]);
  });
});

test('the next dressing starts as the last one was spread, and not as the feed was sprayed', () => {
  const { phone, form } = withFeed({ dose: '3' });
  saveRow(phone, 'records', { farmId: 'farm', body: bodyOf(aFertiliser({ date: '2027-03-01' })) });
  form.save();

  expect(readLastOfForm(phone.db, 'farm', 'fertiliser')).toMatchObject({
    date: '2027-03-01',
  });
});

test('a finding on a feed opens its pass, whose form keeps its share of the spray', () => {
  const { phone, form } = withFeed({ dose: '2', isShare: true });
  const [, recordId] = form.save();
  const book = aBook({ records: readJob(phone.db, recordId) });
  const entry = {
    subject: { table: 'records', body: book.records.find(({ id }) => id === recordId) },
    findings: [{ kind: 'gap', subject: 'fertiliser', detail: 'materialClass', rowId: recordId }],
  };

  expect(destinationOf(entry, { book, words: wordsIn.en })).toMatchObject({
    name: 'Treatment',
    params: { recordId, wanted: [{ name: 'materialClass' }] },
  });
});
