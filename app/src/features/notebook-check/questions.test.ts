import {
  aCampaign,
  aFarm,
  aFertiliser,
  aMachine,
  aPlot,
  aProductLine,
  aTreatment,
} from '../../../../test/support/builders';
import { localDataWith } from '../../../../test/support/localData';
import { readCampaignBook } from '../../database/queries/campaignBooks';
import { readRow } from '../../database/readRows';
import { checkPartsOf } from './checkParts';
import { questionsOf, saveAnswers } from './questions';
import { sectionsOf } from './sections';

/** The records after "Fill in all at once" on their section. Answers go by the question's detail and topic. */
function afterAnswering(records, answers) {
  const machines = [aMachine({ tankCapacityL: '800' })];
  const local = localDataWith({
    farms: [aFarm()],
    campaigns: [aCampaign()],
    plots: [aPlot()],
    machines,
    records,
  });
  const book = readCampaignBook(local.db, 'farm', 'farm-2027');
  const { inSight, siexOnly } = checkPartsOf(book, new Map());
  const section = sectionsOf([...inSight, ...siexOnly], book).find(
    ({ key }) => key === records[0].type,
  );

  saveAnswers(local, questionsOf(section), answers);
  return records.map(({ id }) => readRow(local.db, 'records', id));
}

test('several answers go to each record that lacks them, and overwrite nothing', () => {
  const records = [aTreatment(), aTreatment({ efficacy: 'poor' })];

  expect(afterAnswering(records, { efficacy: 'good', justification: 'threshold' })).toMatchObject([
    { efficacy: 'good', justification: 'threshold', applicatorId: null },
    { efficacy: 'poor', justification: 'threshold', applicatorId: null },
  ]);
});

test('a pest’s code goes only to the products that were used against that pest', () => {
  const code = { list: 'pests', code: 1 };
  const lines = [aProductLine({ pest: 'rust' }), aProductLine({ pest: 'aphids' })];

  const [mixed] = afterAnswering([aTreatment({ lines }), aTreatment()], {
    'pestCode aphids': code,
  });

  expect(mixed.lines).toMatchObject([
    { pest: 'rust', pestCode: null },
    { pest: 'aphids', pestCode: code },
  ]);
});

test('the papers of one product do not stand for another’s', () => {
  const origin = { kind: 'outside', reason: 'withdrawn-since' };
  const records = ['Blue', 'Blue', 'Red'].map((productName) =>
    aTreatment({ line: { productName, origin } }),
  );

  const after = afterAnswering(records, { 'papers Blue': true });

  expect(after.map(({ lines }) => lines[0].origin.keepsPapers)).toEqual([true, true, undefined]);
});

test('a class of material is asked for each fertiliser, and may be the list’s code 0', () => {
  const records = ['Urea', 'Urea', 'Compost'].map((product) => aFertiliser({ product }));

  const after = afterAnswering(records, { 'materialClass Urea': 0 });

  expect(after.map(({ materialClass }) => materialClass)).toEqual([0, 0, null]);
});

test('a treatment that is given a machine takes its tank, as it would in the assistant', () => {
  const records = [aTreatment({ tankCapacityL: null }), aTreatment()];

  expect(afterAnswering(records, { machineId: 'sprayer' })[0].tankCapacityL).toBe('800');
});

test('a product’s second pest is asked about, and takes its code', () => {
  const code = { list: 'diseases', code: 7 };
  const line = { otherTargets: [{ pest: 'rust', pestCode: null }] };

  const [first] = afterAnswering([aTreatment({ line }), aTreatment({ line })], {
    'pestCode rust': code,
  });

  expect(first.lines).toMatchObject([{ pestCode: null, otherTargets: [{ pestCode: code }] }]);
});

test('one pass over two crops is asked nothing, since its own form fills both', () => {
  const pass = [aTreatment({ jobId: 'pass' }), aTreatment({ jobId: 'pass' })];

  expect(afterAnswering(pass, { efficacy: 'good' })).toMatchObject([
    { efficacy: null },
    { efficacy: null },
  ]);
});
