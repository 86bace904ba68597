import { aUse } from '../../../test/support/builders';
import { wordsIn } from '../i18n/useWords';
import { countsText, dosesText, intervalsText } from './offerWords';

test.each([
  [[{}, {}], '1–2\u00a0l/ha'],
  [[{}, { doseMax: 3 }], '1–3\u00a0l/ha, by use'],
  [[{}, { unit: '%' }], 'Dose by use'],
  [[{ doseMin: null, doseMax: null }], 'Dose: see the label'],
])('the doses of %j read "%s"', (uses, text) => {
  expect(
    dosesText(
      uses.map((use) => aUse(use)),
      wordsIn.en,
    ),
  ).toBe(text);
});

test.each([
  [[7, 7], 'Safety interval: 7 days'],
  [[7, 3], 'Safety interval: 3–7 days'],
  [[7, 'not-applicable'], 'Safety interval: up to 7 days'],
  [['not-applicable'], 'Safety interval: not applicable'],
  [[3, null], 'Safety interval: see the label'],
])('the intervals %j read "%s"', (intervals, text) => {
  expect(
    intervalsText(
      intervals.map((safetyDays) => aUse({ safetyDays })),
      wordsIn.en,
    ),
  ).toBe(text);
});

test.each([
  [[1], '1 application left'],
  [[3, 1], '1–3 applications left'],
  [[3, null], ''],
])('the counts %j read "%s"', (counts, text) => {
  expect(countsText('left', counts, wordsIn.en)).toBe(text);
});
