import { mostBytesPerPhoto } from '@notebook/domain/api/photos';
import { screen, waitFor } from '@testing-library/react-native';

import { setRole } from '../../../../server/src/database/queries/members';
import { aPerson, saved } from '../../../../test/support/builders';
import { aPaper, newPdf } from '../../../../test/support/papers';
import { openFarm, rowsOn, seed } from '../../../../test/support/phone/app';
import { see, tap, tapEach } from '../../../../test/support/phone/gestures';
import {
  launchOnFarm,
  linkedPhones,
  sharedFileOf,
  syncUnseen,
} from '../../../../test/support/phone/journeys';
import { anAnalysis } from '../../../../test/support/recordBuilders';

async function save() {
  await waitFor(() => expect(screen.getByLabelText('Save')).toBeEnabled());
  await tap('Save');
}

function offerFile(phone, bytes, size = bytes.length) {
  phone.documentPicker.pick.mockResolvedValue({
    name: 'Sigfito.pdf',
    size,
    read: async () => bytes,
  });
}

test('the folder takes a PDF after refusing no file, one too large and one that is no PDF', async () => {
  const phone = await openFarm();
  await tapEach('Farm', 'Papers', 'Add a paper', 'What it is', 'Empty-container receipt');
  await save();
  await see('Add a photo or a PDF.');

  offerFile(phone, newPdf().bytes, mostBytesPerPhoto + 1);
  await tap('PDF');
  await see(/is over 5 MB/);
  offerFile(phone, Buffer.from('<html>'));
  await tap('PDF');
  await see(/is not a PDF/);
  offerFile(phone, newPdf().bytes);
  await tap('PDF');
  await see('Sigfito');
  await save();

  expect(await see('Empty-container receipts')).toBeOnTheScreen();
  expect(rowsOn(phone, 'photos')).toMatchObject([{ pdfName: 'Sigfito' }]);
});

test('a card photographed just before a kill is saved with its person', async () => {
  const cards = [{ level: 'basic', expiry: '2031-02-01' }];
  const phone = await openFarm({ people: [aPerson({ cards })] });
  phone.camera.takePicture.mockReturnValue(new Promise(() => undefined));
  phone.camera.takePending.mockResolvedValue([{ uri: 'file:///cache/1', width: 800, height: 600 }]);
  await tapEach('Farm', /^People and machines$/, 'Tractor driver', 'Take photo');

  await launchOnFarm(phone);
  await tap('Continue');
  await screen.findByLabelText('Photo 1');
  await save();

  expect(rowsOn(phone, 'papers')).toMatchObject([
    { kind: 'card', validUntil: '2031-02-01', subject: { table: 'people', id: 'applicator' } },
  ]);
});

test('another phone fetches a PDF when it is opened, and shares it under its name', async () => {
  const { farmer, advisor } = await linkedPhones({ papers: [aPaper({ title: 'Lease' })] });
  const { bytes, change } = newPdf();
  await farmer.photoFiles.write(bytes);
  seed(farmer, { photos: [saved(change.body)] });
  await syncUnseen(farmer);
  await syncUnseen(advisor);

  await launchOnFarm(advisor);
  await tapEach('Farm', 'Papers', 'Lease', 'F-17');

  const { name, mimeType, content } = await sharedFileOf(advisor);
  expect([name, mimeType, bytes.equals(content)]).toEqual(['F-17.pdf', 'application/pdf', true]);
});

test('a worker is told why the owner’s paper does not open', async () => {
  const { server, advisor: worker } = await linkedPhones({
    papers: [aPaper({ title: 'Lease' })],
    photos: [saved(newPdf().change.body)],
  });
  setRole(server.db, 'farm', worker.user.id, 'worker', null);
  await syncUnseen(worker);

  await launchOnFarm(worker);
  await tapEach('Farm', 'Papers', 'Lease');

  await see(/As a worker, you can open the papers that you added/);
  expect(screen.queryByText('Open or share')).not.toBeOnTheScreen();
});

test('an analysis takes its report from its page', async () => {
  const phone = await openFarm({ records: [anAnalysis({ id: 'soil' })] });

  await tapEach(/Analysis/, 'Attach the report', 'Take photo');
  await screen.findByLabelText('Photo 1');
  await save();

  expect(await see(/1\sphoto$/)).toBeOnTheScreen();
  expect(rowsOn(phone, 'papers')).toMatchObject([{ kind: 'analysis', subject: { id: 'soil' } }]);
});
