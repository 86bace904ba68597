import { screen } from '@testing-library/react-native';

import { aPlot, aTreatment } from '../../../../test/support/builders';
import { openFarm, rowsOn, seed } from '../../../../test/support/phone/app';
import { fill, see, tap } from '../../../../test/support/phone/gestures';
import { launchOnFarm, linkedPhones, syncUnseen } from '../../../../test/support/phone/journeys';

test('one answer fills in the efficacy of every treatment that lacks it', async () => {
  const phone = await openFarm({
    records: ['2027-03-01', '2027-06-01'].map((date) =>
      aTreatment({ date, applicatorId: 'gone', machineId: 'gone' }),
    ),
  });
  await tap('Check');
  await see('2 treatments have no efficacy');

  for (const name of ['Fill in all at once', 'Good', 'Apply to all 2']) await tap(name);

  expect(rowsOn(phone, 'records').map(({ efficacy }) => efficacy)).toEqual(['good', 'good']);
});

test('a missing detail is one tap from its field, and leaves the list once filled in', async () => {
  await openFarm({ plots: [aPlot({ landUse: 'TA' })] });
  await tap('Check');
  await see('1 plot has no SIGPAC reference');

  await tap('North');
  await fill('SIGPAC reference', '37:70:0:0:503:51:1');
  await tap('Save');

  expect(await see('2 details missing')).toBeOnTheScreen();
  expect(screen.queryByText(/no SIGPAC reference/)).toBeNull();
});

test('two offline phones each make the last application, and the breach shows on the later record', async () => {
  const { farmer, advisor } = await linkedPhones({ records: [aTreatment({ date: '2027-03-01' })] });
  seed(advisor, { records: [aTreatment({ date: '2027-05-01' })] });
  seed(farmer, { records: [aTreatment({ date: '2027-06-01', line: { doseValue: '1.9' } })] });
  await syncUnseen(advisor);

  await launchOnFarm(farmer);
  await tap('Sample 25 EC · 1.9 l/ha');

  expect(await see('No applications left')).toBeOnTheScreen();
});
