import { aUse } from '../../../test/support/builders';
import { wordsIn } from '../i18n/useWords';
import { applicationText, furtherLimitsOf, mostApplicationsText } from './limitFacts';
import { doseRangeText } from './limitWords';

const plain = (text) => text.replaceAll('\u00a0', ' ');

test.each([
  [null, 1.875, 'hasta 1,875 l/ha'],
  [1.875, 1.875, '1,875 l/ha'],
  [1, 2, '1–2 l/ha'],
  [null, null, 'Ver la etiqueta'],
])('a dose from %s to %s reads "%s"', (doseMin, doseMax, text) => {
  expect(plain(doseRangeText({ doseMin, doseMax, unit: 'l/ha' }, wordsIn.es))).toBe(text);
});

test.each([
  [0, 0, 'No. 1 of 2 per crop cycle'],
  [1, 1, 'No. 2 of 2 per crop cycle'],
  [1, 0, 'No. 1 of 2 per crop cycle · 1 is recorded later'],
  [2, 2, 'None left of 2 per crop cycle'],
])('with %s other applications, %s of them earlier, a job is "%s"', (used, before, text) => {
  expect(plain(applicationText({ per: 'cycle', most: 2, used, before }, wordsIn.en))).toBe(text);
});

test.each([
  [{ maxApps: 3 }, 'At most 3 per crop cycle'],
  [
    { maxApps: 4, maxAppsPerCycle: 2, maxAppsPerYear: 4 },
    'At most 2 per crop cycle · At most 4 per year',
  ],
  [{ maxApps: null }, 'See the label'],
])('away from any plot, the counts %j read "%s"', (counts, text) => {
  expect(plain(mostApplicationsText(aUse(counts), wordsIn.en))).toBe(text);
});

describe('the further limits', () => {
  const shownOf = (use) =>
    furtherLimitsOf(aUse(use), wordsIn.en)
      .filter(({ value }) => value !== '')
      .map(({ label, value }) => plain(`${label}: ${value}`));

  test('of a label that states none take no room', () => {
    expect(shownOf({})).toEqual([]);
  });

  test('are a line each', () => {
    const sharedCount = { substances: ['Folpet'], maxApps: 3, per: null };
    const totals = { maxPerSeasonHa: 5, seasonOfCap: 'year', maxCopperPerYear: 4, sharedCount };

    expect(
      shownOf({
        stageMin: 91,
        stageMax: 7,
        everyYears: 2,
        volumeMaxLHa: 400,
        sulphurOilGapDays: 21,
        ...totals,
      }),
    ).toEqual([
      'When: BBCH 91–07 · Once in 2 years',
      'Spray per hectare: up to 400 l/ha',
      'Most in all: 5 l/ha per year',
      'Most copper: 4 kg/ha per year',
      'Applications with Folpet: 3 per crop cycle',
      'Between sulphur and oil: 21 days',
    ]);
  });
});
