import { act, screen, waitFor } from '@testing-library/react-native';

import { saved } from '../../../../test/support/builders';
import { anIncident } from '../../../../test/support/fieldBuilders';
import { openFarm, rowsOn, seed } from '../../../../test/support/phone/app';
import { fill, see, tap } from '../../../../test/support/phone/gestures';
import {
  launchOnFarm,
  linkedPhones,
  openFarmWithCatalogue,
  syncUnseen,
  threePlots,
} from '../../../../test/support/phone/journeys';
import { newPhoto } from '../../../../test/support/serverFarm';
import { wordsIn } from '../../i18n/useWords';

async function startIncident() {
  for (const name of ['Incidents', 'New incident', 'Disease', 'Severe']) await tap(name);
  await fill('Description', 'Rust on the flag leaf');
}

async function takePhoto(number = 1) {
  await tap('Take photo');
  await screen.findByLabelText(`Photo ${number}`);
  await waitFor(() => expect(screen.getByLabelText('Save')).toBeEnabled());
}

test('“Treat” links the treatment, and marks the incident treated', async () => {
  const phone = await openFarmWithCatalogue({ plots: threePlots(), incidents: [anIncident()] });

  for (const name of ['Incidents', 'Aphids on the ears', 'Treat', 'Sample 25 EC']) await tap(name);
  await fill('Dose', '1.5');
  await tap('Next');
  await tap('Save');

  expect(await see('Treated')).toBeOnTheScreen();
  expect(rowsOn(phone, 'records')).toMatchObject([
    { incidentId: rowsOn(phone, 'incidents')[0].id },
  ]);
});

test('a campaign’s incidents are shared as one text, the most severe first', async () => {
  const phone = await openFarm({
    incidents: [anIncident(), anIncident({ severity: 3, description: 'Hail' })],
  });

  await tap('Incidents');
  await tap('Share the campaign’s incidents');

  expect(phone.shareSheet.shareText.mock.lastCall[0]).toMatch(
    /^Incidents at La Vega, campaign 2027.*Hail.*Aphids/s,
  );
});

test('a share sheet that fails to open is said to', async () => {
  const phone = await openFarm({ incidents: [anIncident()] });
  phone.shareSheet.shareText.mockRejectedValue(new Error('No share sheet'));

  for (const name of ['Incidents', 'Aphids on the ears', 'Share']) await tap(name);

  expect(await see(wordsIn.en.t('common.failed'))).toBeOnTheScreen();
});

describe('photos', () => {
  test('one of 3000 × 4000 is kept at 1200 × 1600', async () => {
    const phone = await openFarm();
    await startIncident();

    await takePhoto();
    await tap('Save');

    expect(rowsOn(phone, 'photos')).toMatchObject([{ width: 1200, height: 1600 }]);
  });

  test('no seventh is offered', async () => {
    await openFarm();
    await startIncident();

    for (let number = 1; number <= 6; number += 1) await takePhoto(number);

    expect(screen.queryByLabelText('Take photo')).not.toBeOnTheScreen();
  });

  test('a picture that cannot be read does not take the earlier ones with it', async () => {
    const phone = await openFarm();
    const picture = { uri: 'file:///cache/1', width: 800, height: 600 };
    phone.camera.pickFromGallery.mockResolvedValue([picture, picture]);
    jest
      .spyOn(phone.camera, 'compress')
      .mockResolvedValueOnce({ ...picture, bytes: newPhoto().bytes })
      .mockRejectedValueOnce(new Error('Damaged'));
    await startIncident();

    await tap('Gallery');

    await see('The photo could not be added. Try again.');
    expect(screen.getByLabelText('Photo 1')).toBeOnTheScreen();
  });

  test('one that is removed while the next is compressed stays removed', async () => {
    const phone = await openFarm();
    await startIncident();
    await takePhoto();
    const next = { bytes: newPhoto().bytes, width: 800, height: 600 };
    let finish;
    jest
      .spyOn(phone.camera, 'compress')
      .mockReturnValue(new Promise((resolve) => (finish = resolve)));

    for (const name of ['Take photo', 'Photo 1', 'Remove photo']) await tap(name);
    await act(async () => finish(next));
    await waitFor(() => expect(screen.getByLabelText('Save')).toBeEnabled());
    await tap('Save');

    expect(rowsOn(phone, 'photos')).toMatchObject([{ width: 800 }]);
  });

  test('a denied camera falls back to the gallery', async () => {
    const phone = await openFarm();
    phone.camera.takePicture.mockResolvedValue('denied');
    await startIncident();

    await takePhoto();

    expect(phone.camera.pickFromGallery).toHaveBeenCalledWith(6);
  });

  test('a denied camera is explained, with a way to the phone’s settings', async () => {
    const phone = await openFarm();
    phone.camera.takePicture.mockResolvedValue('denied');
    phone.camera.pickFromGallery.mockResolvedValue([]);
    await startIncident();

    await tap('Take photo');
    await tap('Open settings');

    expect(phone.links.openPhoneSettings).toHaveBeenCalled();
  });

  test('after a kill behind the camera, the draft comes back with its photo', async () => {
    const phone = await openFarm();
    phone.camera.takePicture.mockReturnValue(new Promise(() => undefined));
    phone.camera.takePending.mockResolvedValue([
      { uri: 'file:///cache/1', width: 800, height: 600 },
    ]);
    await startIncident();
    await tap('Take photo');

    await launchOnFarm(phone);
    await tap('Continue');

    expect(await screen.findByLabelText('Photo 1')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Rust on the flag leaf')).toBeOnTheScreen();
  });

  test('another phone downloads one when it is first looked at', async () => {
    const { farmer, advisor } = await linkedPhones({ incidents: [anIncident({ id: 'aphids' })] });
    const { bytes, sha256, change } = newPhoto('aphids');
    await farmer.photoFiles.write(bytes);
    seed(farmer, { photos: [saved({ ...change.body, subjectTable: 'incidents' })] });
    await syncUnseen(farmer);
    await syncUnseen(advisor);
    expect(advisor.photoFiles.uriOf(sha256)).toBeNull();

    await launchOnFarm(advisor);
    await tap('Incidents');
    await tap('Aphids on the ears');

    await waitFor(() => expect(advisor.photoFiles.uriOf(sha256)).not.toBeNull());
  });
});
