import { screen } from '@testing-library/react-native';

import { aMachine, aPerson, aTreatment } from '../../../../test/support/builders';
import { openFarm, rowsOn, seed, signedInPhone } from '../../../../test/support/phone/app';
import { fill, pickDay, see, tap } from '../../../../test/support/phone/gestures';
import { openLocalData } from '../../database/localData';
import { deleteRow } from '../../database/saveRow';

async function openCrew(rows = {}, given?) {
  const phone = await openFarm(rows, given);
  await tap('Farm');
  await tap('People and machines');
  return phone;
}

test('a person is saved with their card', async () => {
  const phone = await openCrew();

  await tap('Add person');
  await fill('Full name or company', 'Tractor driver');
  await tap('Add card');
  await tap('Qualified');
  await pickDay('Valid until', '2030-03-01');
  await tap('Add');
  await see('Valid until 1 Mar 2030');
  await tap('Save');

  expect(rowsOn(phone, 'people')[0].cards).toEqual([{ level: 'qualified', expiry: '2030-03-01' }]);
});

test('a machine’s inspections are kept in order of date', async () => {
  const phone = await openCrew({ machines: [aMachine({ inspections: ['2027-02-01'] })] });

  await tap('Boom sprayer');
  await pickDay('Add an inspection', '2024-02-01');
  await tap('Save');

  expect(rowsOn(phone, 'machines')[0].inspections).toEqual(['2024-02-01', '2027-02-01']);
});

test('an inspection that has not come yet is asked about', async () => {
  await openCrew({ machines: [aMachine()] });

  await tap('Boom sprayer');
  await pickDay('Add an inspection', '2030-02-01');
  await tap('Save');

  expect(await see('1 Feb 2030 has not come yet.')).toBeOnTheScreen();
});

test('a person whom a record names cannot be deleted', async () => {
  const person = aPerson({ name: 'Tractor driver' });
  await openCrew({ people: [person], records: [aTreatment({ applicatorId: person.id })] });

  await tap('Tractor driver');
  await tap('Delete');

  expect(await see('Tractor driver must stay')).toBeOnTheScreen();
});

test('a deleted person whom a record names is archived, and can be used again', async () => {
  const records = [aTreatment({ applicatorId: 'applicator' })];
  const phone = await signedInPhone();
  seed(phone, { people: [aPerson()] });
  deleteRow(openLocalData(phone, phone.user.id), 'people', rowsOn(phone, 'people')[0]);
  await openCrew({ records }, phone);

  await tap('Archived');
  await tap('Save and use again');

  expect(await see('Tractor driver')).toBeOnTheScreen();
  expect(screen.queryByText('Archived')).not.toBeOnTheScreen();
});
