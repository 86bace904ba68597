import { aFarm, aGrazing, aPlot, aTreatment } from '../../../../test/support/builders';
import { databaseWith } from '../../../../test/support/pulledRows';
import { wordsIn } from '../../i18n/useWords';
import { findNewWarnings } from './findNewWarnings';

test('cattle that go in on day 5 of 15 raise a warning with the safe date', () => {
  const records = [aTreatment({ date: '2027-06-10', line: { grazingDays: 15 } })];
  const db = databaseWith({ farms: [aFarm()], plots: [aPlot()], records });
  const saving = { farmId: 'farm', body: aGrazing({ date: '2027-06-15' }), edited: null };

  expect(findNewWarnings(db, saving, wordsIn.en).toAsk).toMatchObject([
    { text: expect.stringMatching(/Livestock may go in from 25.Jun.2027/) },
  ]);
});
