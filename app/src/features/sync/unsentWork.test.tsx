import { waitFor } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';

import {
  aCampaign,
  aMachine,
  anIrrigation,
  aPerson,
  aPlot,
  aTreatment,
  saved,
} from '../../../../test/support/builders';
import { aRecipe } from '../../../../test/support/fertigation';
import { aMessage } from '../../../../test/support/fieldBuilders';
import { launch, rowsOn, seed } from '../../../../test/support/phone/app';
import { see, shownText, tap } from '../../../../test/support/phone/gestures';
import {
  launchOnFarm,
  linkedPhones,
  sharedFileOf,
  syncUnseen,
} from '../../../../test/support/phone/journeys';
import { newPhoto } from '../../../../test/support/serverFarm';
import { openLocalData } from '../../database/localData';
import { updateRow } from '../../database/saveRow';
import { wordsIn } from '../../i18n/useWords';

async function addPhoto(phone) {
  const photo = newPhoto('record');
  await phone.photoFiles.write(photo.bytes);
  seed(phone, { photos: [saved(photo.change.body)] });
  return photo;
}

/** As a proxy with a low limit does. */
function refusePhotos({ network }) {
  const fetch = network.fetch.bind(network);
  const page = { ok: false, status: 413, text: async () => '<h1>Too Large</h1>' };
  return jest
    .spyOn(network, 'fetch')
    .mockImplementation(async (url, init) => (url.includes('/photos/') ? page : fetch(url, init)));
}

async function unlink({ server, user }) {
  const owner = await server.signIn('farmer@example.com');
  await owner.delete(`/farms/farm/advisors/${user.id}`);
}

test('a record explains its photo that is too large, and is synced only once that goes', async () => {
  const { farmer } = await linkedPhones({ records: [anIrrigation({ id: 'record' })] });
  await addPhoto(farmer);
  const proxy = refusePhotos(farmer);
  await launchOnFarm(farmer);
  await see(/^1 change could not be sent/);
  expect(shownText()).toMatch(/1 waiting to send.*Not sent yet/);

  await tap(/^750 m³/);
  expect(shownText()).toMatch(/Not sent yet.*Photo 1 has not been sent.*larger than the server/);
  proxy.mockRestore();
  await tap('Try again');

  expect(await see('Synced')).toBeOnTheScreen();
});

describe('an unlinked advisor', () => {
  /** With a treatment that was saved twice, and its photo. */
  async function unlinkWithUnsentWork() {
    const { advisor } = await linkedPhones({
      plots: [aPlot({ name: 'El Llano' }), aPlot({ id: 'other', name: 'La Umbría' })],
      people: [aPerson({ id: 'luis', name: 'Luis', taxId: '12345678Z' })],
      machines: [aMachine({ id: 'sprayer', name: 'Hardi' })],
    });
    const local = openLocalData(advisor, advisor.user.id);
    seed(advisor, {
      records: [aTreatment({ id: 'record', applicatorId: 'luis', machineId: 'sprayer' })],
    });
    updateRow(local, 'records', rowsOn(advisor, 'records')[0], { notes: 'Windy' });
    const photo = await addPhoto(advisor);
    await unlink(advisor);
    await syncUnseen(advisor);
    return { advisor, db: local.db, photo };
  }

  test('shares the last version with its farm, plot, crew and photo', async () => {
    const { advisor, photo } = await unlinkWithUnsentWork();
    launch(advisor);

    await tap('Review');
    await tap('Share all');
    const [text] = advisor.shareSheet.shareText.mock.lastCall;
    expect(text).toMatch(/^La Vega.*El Llano.*Applicator: Luis.*Hardi.*Windy/s);
    expect(text.match(/Luis/g)).toHaveLength(1);
    await tap('Share file 1');

    expect((await sharedFileOf(advisor)).content).toEqual(photo.bytes);
  });

  test('keeps only the names that the work cites', async () => {
    const { db } = await unlinkWithUnsentWork();

    const kept = JSON.stringify(db.all(sql`SELECT * FROM farm_syncs`));

    expect(kept).toMatch('Luis');
    expect(kept).not.toMatch(/La Umbría|12345678Z/);
  });

  test('is given one count by the status, the notice and the sign-out warning', async () => {
    const { advisor } = await unlinkWithUnsentWork();
    launch(advisor);

    await tap('Settings');
    expect(shownText()).toMatch(/2 changes could not be sent.*2 waiting to send/);
    await tap('Sign out');

    expect(await see(/^2 changes have not been sent/)).toBeOnTheScreen();
  });

  test('leaves no photo file or name behind by discarding it all', async () => {
    const { advisor, db, photo } = await unlinkWithUnsentWork();
    launch(advisor);

    await tap('Review');
    await tap('Discard all');
    expect(shownText()).toMatch('Discard 2 changes?');
    await tap('Discard');

    await waitFor(() => expect(advisor.photoFiles.uriOf(photo.sha256)).toBeNull());
    expect(JSON.stringify(db.all(sql`SELECT * FROM farm_syncs`))).not.toMatch('Luis');
  });

  test('can share a photo whose record was sent, but not its file', async () => {
    const { advisor } = await linkedPhones({ records: [anIrrigation({ id: 'record' })] });
    const photo = await addPhoto(advisor);
    refusePhotos(advisor);
    await syncUnseen(advisor);
    await unlink(advisor);
    await syncUnseen(advisor);
    launch(advisor);

    await tap('Review');
    await tap('Share');

    expect((await sharedFileOf(advisor)).content).toEqual(photo.bytes);
  });
});

test('a record over the quota waits with its reason', async () => {
  const { server, farmer } = await linkedPhones();
  server.settings.quotas.changes = 1;
  seed(farmer, { records: [anIrrigation()] });

  launch(farmer);
  await tap('Review');

  await see(/has reached its limit on this server/);
  expect(rowsOn(farmer, 'records')).toHaveLength(1);
});

async function reviewRefused(rows) {
  const { server, farmer } = await linkedPhones();
  server.settings.quotas.changes = 1;
  seed(farmer, rows);
  launch(farmer);
  await tap('Review');
  await see(/has reached its limit on this server/);
}

test.each([
  ['recipe', { recipes: [aRecipe()] }, wordsIn.en.t('fertigation.recipeName')],
  ['campaign', { campaigns: [aCampaign({ year: 2028 })] }, wordsIn.en.t('campaigns.start')],
])('“Edit” on a refused %s opens its form', async (_, rows, label) => {
  await reviewRefused(rows);

  await tap('Edit');

  expect(await see(label)).toBeOnTheScreen();
});

test('a refused row that has no form is offered no “Edit”', async () => {
  await reviewRefused({ messages: [aMessage()] });

  expect(shownText()).not.toMatch('Edit');
});

test('a photo over the quota is explained, and not as a fault of the server', async () => {
  const { server, farmer } = await linkedPhones();
  server.settings.quotas.photoBytes = 1;
  const { bytes, change } = newPhoto();
  await farmer.photoFiles.write(bytes);
  seed(farmer, { photos: [saved(change.body)] });

  launch(farmer);

  await see(/no room for more photos/);
  expect(shownText()).not.toMatch('Server fault');
});
