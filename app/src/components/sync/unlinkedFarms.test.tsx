import { screen } from '@testing-library/react-native';

import { launch, seed, signedInPhone } from '../../../../test/support/phone/app';
import { see, tap } from '../../../../test/support/phone/gestures';
import { clientFarms, syncUnseen } from '../../../../test/support/phone/journeys';
import { openLocalData } from '../../database/localData';
import { loseFarm } from '../../sync/lostFarms';

test('farms that are lost together have one notice, which one tap dismisses', async () => {
  const phone = await signedInPhone();
  seed(phone, clientFarms([{}, {}]));
  await syncUnseen(phone);
  phone.network.goOffline();
  const local = openLocalData(phone, phone.user.id);
  for (const farmId of ['client-1', 'client-2']) loseFarm({ ...phone, local }, farmId);
  launch(phone);
  await see('You no longer have access to 2 farms');

  await tap('Got it');

  expect(screen.queryByText(/access to/)).not.toBeOnTheScreen();
});
