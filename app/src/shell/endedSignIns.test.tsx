import { screen } from '@testing-library/react-native';

import { aCampaign, aFarm, anIrrigation, aPlot, saved } from '../../../test/support/builders';
import { launch, rowsOn, seed, signedInPhone } from '../../../test/support/phone/app';
import { fillPhone } from '../../../test/support/phone/disk';
import { see, tap } from '../../../test/support/phone/gestures';
import { signInAt, syncUnseen } from '../../../test/support/phone/journeys';
import { newPhoto } from '../../../test/support/serverFarm';
import { createAccountStore } from '../api/account';
import { openLocalData } from '../database/localData';
import { writeDraft } from '../database/queries/drafts';

const unsent = { records: [anIrrigation({ notes: 'Only on this phone' })] };

/** A synced phone with its app not running, and the same account's sign-in on another. */
async function twoPhones() {
  const phone = await signedInPhone();
  seed(phone, { farms: [aFarm()], campaigns: [aCampaign()], plots: [aPlot()] });
  await syncUnseen(phone);
  return { phone, server: phone.server, other: await phone.server.signIn(phone.user.email) };
}

test('"Sign out other phones" locks the notebook, and keeps its work for the next sign-in', async () => {
  const { phone, server, other } = await twoPhones();
  seed(phone, unsent);
  await other.post('/auth/sign-out-others');

  launch(phone);

  await see(/^This phone was signed out from another/);
  expect(screen.queryByText('La Vega')).not.toBeOnTheScreen();
  await signInAt(server, phone.user.email);
  await see('La Vega');
  expect(rowsOn(phone, 'records')).toHaveLength(1);
});

describe('after "Delete account" on another phone', () => {
  test('a notebook with nothing unsent is erased', async () => {
    const { phone, other } = await twoPhones();
    await other.delete('/me');

    launch(phone);

    await see(/its notebook has been erased/);
    expect(rowsOn(phone, 'farms')).toEqual([]);
  });

  test('unsent work can be shared, also after a restart, and goes only on a yes', async () => {
    const { phone, other } = await twoPhones();
    const photo = newPhoto();
    await phone.photoFiles.write(photo.bytes);
    seed(phone, { ...unsent, photos: [saved(photo.change.body)] });
    await other.delete('/me');
    launch(phone);
    await see('This account was deleted');
    phone.network.goOffline();
    launch(phone);

    await tap('Share unsent work');
    await tap('Share file 1');

    expect(phone.shareSheet.shareText.mock.lastCall[0]).toMatch(/La Vega.*Only on this phone/s);
    expect(phone.shareSheet.shareFile.mock.lastCall[0].content).toBe(photo.bytes);
    await tap('Erase this notebook');
    expect(rowsOn(phone, 'records')).toHaveLength(1);
    await tap('Erase');
    await see(/its notebook has been erased/);
    expect(rowsOn(phone, 'records')).toEqual([]);
  });

  test('another account on the phone keeps its notebook, and a photo that both have', async () => {
    const { phone, server, other } = await twoPhones();
    const photo = newPhoto();
    await phone.photoFiles.write(photo.bytes);
    seed(phone, { photos: [saved(photo.change.body)] });
    await syncUnseen(phone);
    const neighbour = { ...phone, user: { id: 'neighbour' } };
    seed(neighbour, { farms: [aFarm()], photos: [saved(photo.change.body)] });
    const home = { serverUrl: server.url };
    createAccountStore(phone).setState(({ homes }) => ({ homes: { ...homes, neighbour: home } }));
    await other.delete('/me');

    launch(phone);

    await see(/its notebook has been erased/);
    expect(rowsOn(neighbour, 'farms')).toHaveLength(1);
    expect(phone.photoFiles.uriOf(photo.sha256)).not.toBeNull();
  });

  test('a full phone waits for a yes, since it may hold a draft that it could not write', async () => {
    const { phone, other } = await twoPhones();
    await other.delete('/me');
    fillPhone(phone, { failingTables: [] });

    launch(phone);

    await tap('Erase this notebook');
    expect(rowsOn(phone, 'farms')).toHaveLength(1);
  });

  test('a draft alone also waits for a yes', async () => {
    const { phone, other } = await twoPhones();
    const draft = {
      key: 'key',
      farmId: 'farm',
      route: { name: 'Form' },
      title: 'Harvest',
      values: {},
    };
    writeDraft(openLocalData(phone, phone.user.id).db, draft);
    await other.delete('/me');

    launch(phone);

    await see('Forms that were never saved will go too: Harvest.');
    expect(rowsOn(phone, 'farms')).toHaveLength(1);
  });
});

test.each([
  ['an expired sign-in', ({ server }) => server.clock.advance({ days: 181 })],
  [
    'a restore that undid a deletion',
    async ({ server, other }) => {
      const backup = await server.backUp();
      await other.delete('/me');
      await server.restore(backup);
    },
  ],
])('%s neither locks nor erases', async (_what, happen) => {
  const phones = await twoPhones();
  await happen(phones);

  launch(phones.phone);

  await see('Sign in');
  expect(await see('La Vega')).toBeOnTheScreen();
});
