import { aTreatment } from '../support/builders';
import { openFarm } from '../support/phone/app';
import { fill, pickDay, see, tap } from '../support/phone/gestures';
import { startRecord } from '../support/phone/journeys';

test('a harvest on 10 June, after 21 safety days from 1 June, raises a warning', async () => {
  await openFarm({ records: [aTreatment({ date: '2027-06-01', line: { safetyDays: 21 } })] });
  await startRecord('Harvest');

  await pickDay('Date', '2027-06-10');
  await fill('Amount harvested', '9000');
  await tap('Save');

  expect(await see('Safety interval not over')).toBeOnTheScreen();
  expect(await see(/Sample 25 EC was applied on 1 Jun 2027.*from 22 Jun 2027/)).toBeOnTheScreen();
});
