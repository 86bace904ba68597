import { aMachine, aPerson, aPlot, aTreatment } from '../../../../test/support/builders';
import { openFarm, rowsOn, seed, signedInPhone } from '../../../../test/support/phone/app';
import { see, tap } from '../../../../test/support/phone/gestures';
import { openLocalData } from '../../database/localData';
import { deleteRow } from '../../database/saveRow';

test('an edit keeps a treatment’s deleted plot, applicator and machine', async () => {
  const phone = await signedInPhone();
  const rows = { plots: [aPlot()], people: [aPerson()], machines: [aMachine()] };
  seed(phone, rows);
  for (const table of Object.keys(rows))
    deleteRow(openLocalData(phone, phone.user.id), table, rowsOn(phone, table)[0]);
  const cited = { plotIds: ['north'], applicatorId: 'applicator', machineId: 'sprayer' };
  await openFarm({ plots: [], records: [aTreatment(cited)] }, phone);
  await see('Archived');

  for (const label of ['Treatment · North', 'Edit', 'More details', 'Good', 'Save'])
    await tap(label);

  expect(rowsOn(phone, 'records')).toMatchObject([{ ...cited, efficacy: 'good' }]);
});
