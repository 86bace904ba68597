import { checkNotebook, isBreach } from '@notebook/domain/checks/checkNotebook';

import { catalogueOf, openRecommendation, openTreatment } from '../../../../test/support/assistant';
import {
  aCampaign,
  aFarm,
  aHarvest,
  aPlot,
  aProductLine,
  aTreatment,
  aUse,
} from '../../../../test/support/builders';
import { aProduct } from '../../../../test/support/catalogue';
import { brokenByAnother } from '../../../../test/support/labelLimits';
import { localDataWith, saveRows } from '../../../../test/support/localData';
import { draftOfLine } from '../../assistant/lineDraft';
import { verdictOn } from '../../assistant/mixView';
import { readCampaignBook } from '../../database/queries/campaignBooks';
import { countBreaches } from '../../database/queries/reviews';
import { readRow } from '../../database/readRows';
import { deleteRow } from '../../database/saveRow';
import { describeFinding } from '../../describe/findingWords';
import { wordsIn } from '../../i18n/useWords';
import { readBreachesOf } from '../../review/partialBooks';
import { createReviewer } from '../../review/reviewer';

/** A phone that reviews after each record. */
function phoneWith(records, plots = [aPlot(), aPlot({ id: 'south' })]) {
  const local = localDataWith({ farms: [aFarm()], campaigns: [aCampaign()], plots });
  const { db } = local;
  const reviewNext = createReviewer(local, '1');

  function breaches() {
    while (reviewNext());
    const codesOf = (found) => found.map(({ finding }) => finding.code);
    return {
      inCheck: codesOf(
        checkNotebook(readCampaignBook(db, 'farm', aCampaign().id)).filter(isBreach),
      ),
      onPage: codesOf(readBreachesOf(db, 'farm', 'job')),
      inWorkList: countBreaches(db)[0]?.count ?? 0,
    };
  }

  for (const record of records) {
    saveRows(local, { records: [record] });
    while (reviewNext());
  }
  return { db, local, breaches };
}

const everywhere = (...codes) => ({ inCheck: codes, onPage: codes, inWorkList: codes.length });

describe.each(brokenByAnother)('$code', ({ code, job, cause }) => {
  test('shows everywhere once its cause is entered late, and goes when that is deleted', () => {
    const { db, local, breaches } = phoneWith([job, cause]);
    expect(breaches()).toEqual(everywhere(code));

    deleteRow(local, 'records', readRow(db, 'records', 'cause'));
    expect(breaches()).toEqual(everywhere());
  });

  test('is asked of an edit that brings it about, and of no other', () => {
    function askedOnMovingFrom(plotId) {
      const edit = openTreatment(phoneWith([cause, { ...job, plotIds: [plotId] }]), {
        recordId: 'job',
      });
      edit.type({ plotIds: ['north'], efficacy: 'good' });
      return edit.view.judge(edit.body()).warnings;
    }

    expect(askedOnMovingFrom('south')).toMatchObject([{ code }]);
    expect(askedOnMovingFrom('north')).toEqual([]);
  });

  test('is said of a recommendation, in both languages and with the label’s words', () => {
    const advice = openRecommendation(phoneWith([cause]), 'farm');
    advice.type({ date: job.date, plotIds: job.plotIds, lines: job.lines.map(draftOfLine) });
    const [warning] = verdictOn(advice.view).warnings;

    expect(warning.code).toBe(code);
    for (const words of [wordsIn.en, wordsIn.es]) {
      const { text } = describeFinding(warning, words);
      expect(text).toContain(warning.quote);
      expect(text).not.toMatch(/\{\{|undefined/);
    }
  });
});

test('a harvest entered late clears a treatment of the stubble', () => {
  const job = aTreatment({ id: 'job', line: { use: { beforeCrop: true } } });
  const plots = [aPlot({ firstPlantedOn: '2027-01-10' })];

  expect(phoneWith([job], plots).breaches()).toEqual(everywhere('crop-standing'));
  expect(phoneWith([job, aHarvest({ date: '2027-05-30' })], plots).breaches()).toEqual(
    everywhere(),
  );
});

test('a job on part of two plots is not added to a later one on one of them', () => {
  const line = { use: { maxPerSeasonHa: 2 } };
  const earlier = aTreatment({ date: '2027-03-01', plotIds: ['north', 'south'] });

  expect(phoneWith([earlier, aTreatment({ id: 'job', line })]).breaches()).toEqual(everywhere());
});

test('a second full dose of a split one is a breach', () => {
  const line = { use: { doseMax: 1.5, splitDose: true, fullDoseOnce: true } };
  const records = [aTreatment({ id: 'job', line }), aTreatment({ date: '2027-03-01', line })];

  expect(phoneWith(records).breaches()).toEqual(everywhere('full-dose-repeated'));
});

test('too little spray is a breach', () => {
  const job = aTreatment({ id: 'job', line: { use: { volumeMinLHa: 500 } } });

  expect(phoneWith([job]).breaches()).toEqual(everywhere('spray-volume'));
});

describe('an old record with one product twice', () => {
  const twice = (line) =>
    aTreatment({ id: 'job', lines: [aProductLine(line), aProductLine(line)] });

  test('is a breach only if the doses add up to too much', () => {
    expect(phoneWith([twice({})]).breaches()).toEqual(everywhere('doses-add-up'));
    expect(phoneWith([twice({ doseValue: '1', totalProduct: '2.5' })]).breaches()).toEqual(
      everywhere(),
    );
  });

  test('can still be given its efficacy', () => {
    expect(openTreatment(phoneWith([twice({})]), { recordId: 'job' }).obstacle()).toBeNull();
  });
});

test('a repeat from wheat on barley takes the use for barley', () => {
  const plots = [aPlot(), aPlot({ id: 'south', planting: { crop: 'barley' } })];
  const catalogue = catalogueOf([
    aProduct({ uses: [aUse(), aUse({ crop: 'barley', safetyDays: 35 })] }),
  ]);
  const repeat = openTreatment(
    { ...phoneWith([aTreatment({ id: 'job' })], plots), catalogue },
    { repeatOf: 'job' },
  );
  repeat.type({ plotIds: ['south'] });

  expect(repeat.obstacle()).toBeNull();
  expect(repeat.body().lines).toMatchObject([
    { safetyDays: 35, origin: { use: { crop: 'barley' } } },
  ]);
});
