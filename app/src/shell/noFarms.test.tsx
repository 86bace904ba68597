import { aFarm } from '../../../test/support/builders';
import { launch, seed, signedInPhone } from '../../../test/support/phone/app';
import { see, shownText, tap } from '../../../test/support/phone/gestures';
import { syncUnseen } from '../../../test/support/phone/journeys';

async function secondPhone() {
  const first = await signedInPhone();
  seed(first, { farms: [aFarm()] });
  await syncUnseen(first);
  return signedInPhone({ server: first.server });
}

test('a new phone does not ask for a first farm while it fetches the account’s', async () => {
  launch(await secondPhone());
  const atFirst = shownText();
  await see('La Vega');

  expect(atFirst).toMatch('Looking for your farms');
  expect(atFirst).not.toMatch('Add your first farm');
});

test('a new phone with no connection says so, and lets a farm be added', async () => {
  const phone = await secondPhone();
  phone.network.goOffline();

  launch(phone);
  await see('No connection');

  expect(shownText()).toMatch(/Your farms could not be fetched.*Add farm/);
  expect(shownText()).not.toMatch('Add your first farm');
});

test('an empty list offers the deleted farm back', async () => {
  const phone = await secondPhone();
  await (await phone.server.signIn(phone.user.email)).delete('/farms/farm');
  launch(phone);
  await see(/La Vega|Add your first farm/);
  expect(shownText()).not.toMatch('Add your first farm');

  await tap('Bring back');

  expect(await see(/No plots yet/)).toBeOnTheScreen();
});
