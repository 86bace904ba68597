import { screen } from '@testing-library/react-native';

import { setRole } from '../../../server/src/database/queries/members';
import { anIrrigation } from '../../../test/support/builders';
import { launch, rowsOn } from '../../../test/support/phone/app';
import { see, tap } from '../../../test/support/phone/gestures';
import { launchOnFarm, linkedPhones, syncUnseen } from '../../../test/support/phone/journeys';
import { aPurchase } from '../../../test/support/stock';

const ownersRecord = '750 m³ · 300 m³/ha';

async function phoneOf(role, until = null, rows = { records: [anIrrigation()] }) {
  const { server, advisor: phone } = await linkedPhones(rows);
  setRole(server.db, 'farm', phone.user.id, role, until);
  await syncUnseen(phone);
  return phone;
}

test("a worker repeats the owner's record, but is not offered to change it", async () => {
  const phone = await phoneOf('worker');
  await launchOnFarm(phone);

  await tap(ownersRecord);
  await see('Someone else entered this. You can change only your own entries.');
  expect(screen.queryByText(/^(Edit|Delete)$/)).not.toBeOnTheScreen();
  await tap('Repeat');
  await tap('Save');

  await see('Saved in campaign 2027');
  expect(rowsOn(phone, 'records')).toHaveLength(2);
});

test('a guest has no messages and no way to write', async () => {
  await launchOnFarm(await phoneOf('guest', '2027-06-30'));

  await see('You are a guest until 30 Jun 2027. You can read and export.');
  expect(screen.queryByText('Messages')).not.toBeOnTheScreen();
  expect(screen.queryByLabelText('Add record')).not.toBeOnTheScreen();
  await tap(ownersRecord);
  expect(screen.queryByText(/^(Edit|Repeat|Delete)$/)).not.toBeOnTheScreen();
});

test('an advisor who is only a guest is offered no work for clients', async () => {
  launch(await phoneOf('guest', '2027-06-30'));

  await see('La Vega');
  expect(screen.queryByText('Recommend')).not.toBeOnTheScreen();
});

test("a guest is not told of the store's expired lots", async () => {
  const purchases = [aPurchase({ line: { expiry: '2027-06-01' } })];
  launch(await phoneOf('guest', '2027-06-30', { purchases }));

  await see('La Vega');
  await expect(screen.findByText('What changed for me')).rejects.toThrow();
});

test("a guest's phone stops showing the farm after their last day, with no signal", async () => {
  const phone = await phoneOf('guest', '2027-06-30');
  phone.network.goOffline();
  phone.clock.set('2027-07-01T12:00:00Z');

  launch(phone);

  await see('No access to this farm');
  expect(rowsOn(phone, 'records')).toEqual([]);
});
