import { waitFor } from '@testing-library/react-native';

import { linkAdvisor } from '../../../../server/src/database/queries/members';
import { anIrrigation } from '../../../../test/support/builders';
import { aMessage } from '../../../../test/support/fieldBuilders';
import { launch, seed, signedInPhone } from '../../../../test/support/phone/app';
import { see, shownText, tap } from '../../../../test/support/phone/gestures';
import { linkedPhones, syncUnseen } from '../../../../test/support/phone/journeys';
import { openLocalData } from '../../database/localData';
import { readOutbox } from '../../database/queries/outbox';

async function launchAfterRestore(phone, backup) {
  await phone.server.restore(backup);
  const { token } = await phone.server.signIn(phone.user.email);
  await phone.tokenStore.write(`${phone.user.id} ${token}`);
  launch(phone);
}

/** The advisor was linked, and saved a record, after the backup. */
async function launchWithLostLink() {
  const { server } = await linkedPhones();
  const phone = await signedInPhone({ server, email: 'second@example.com', role: 'advisor' });
  const backup = await server.backUp();
  linkAdvisor(server.db, 'farm', phone.user.id);
  await syncUnseen(phone);
  seed(phone, { records: [anIrrigation({ id: 'record' })] });
  await syncUnseen(phone);

  await launchAfterRestore(phone, backup);
  await see(/^Your link to La Vega was lost/);

  const { db } = openLocalData(phone, phone.user.id);
  return { keptIds: () => readOutbox(db, 'farm').map(({ rowId }) => rowId) };
}

test('a link that a restore lost is explained, and its history is not called unsent', async () => {
  await launchWithLostLink();

  expect(shownText()).toMatch(/Ask its owner for a new code.*keeps what the server lost/s);
  expect(shownText()).not.toMatch(/could not be sent|waiting to send|deleted|no longer linked/);
});

test('the copy stays if the user thinks better of discarding it', async () => {
  const { keptIds } = await launchWithLostLink();

  await tap('Discard the copy');
  await see(/^It may be the only copy/);
  await tap('Cancel');

  expect(keptIds()).toContain('record');
});

test('discarding the copy removes it, and the notice with it', async () => {
  const { keptIds } = await launchWithLostLink();

  await tap('Discard the copy');
  await tap('Discard');

  await waitFor(() => expect(shownText()).not.toMatch('La Vega'));
  expect(keptIds()).toEqual([]);
});

test('a message that waits for its author’s phone is listed with their name and its words', async () => {
  const { server, farmer, advisor } = await linkedPhones();
  const backup = await server.backUp();
  seed(farmer, { messages: [aMessage({ text: 'Which dose?' })] });
  for (const phone of [farmer, advisor]) await syncUnseen(phone);
  await launchAfterRestore(advisor, backup);

  await tap('Review');

  expect(shownText()).toMatch(/Message.*Farmer.*Which dose\?.*Made by someone else/s);
});
