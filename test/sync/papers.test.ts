import { lacksPapers } from '@notebook/domain/records/productLine';
import { bodyOf } from '@notebook/domain/values/saved';

import { readPapers } from '../../app/src/database/queries/papers';
import { noPhotoEdits } from '../../app/src/database/queries/photos';
import { attachPaper, savePaper } from '../../app/src/database/savePaper';
import { deleteRow, updateRow } from '../../app/src/database/saveRow';
import { aProductLine, aTreatment } from '../support/builders';
import { aPaper, newPdf } from '../support/papers';
import { aPurchase } from '../support/stock';
import { startSharedFarm } from './faultyPhone';

const papersOn = ({ db }) => readPapers(db, 'farm');

async function pickPdf(phone) {
  const { bytes, url } = newPdf();
  const sha256 = await phone.photoFiles.write(bytes);
  return { bytes, url, photos: { ...noPhotoEdits, added: [{ sha256, pdfName: 'F-17' }] } };
}

async function buyWithInvoice(phone) {
  const id = phone.save('purchases', aPurchase());
  const pdf = await pickPdf(phone);
  attachPaper(phone.local, 'farm', { table: 'purchases', id }, pdf.photos);
  await phone.sync();
  return pdf;
}

test('an invoice reaches the other phone, on its purchase’s day', async () => {
  const { farmer, advisor } = await startSharedFarm();

  await buyWithInvoice(farmer);
  await advisor.sync();

  expect(papersOn(advisor)).toMatchObject([
    { kind: 'invoice', day: '2027-05-01', files: [{ pdfName: 'F-17' }] },
  ]);
});

test('an invoice follows its purchase’s corrected date', async () => {
  const { farmer } = await startSharedFarm();
  await buyWithInvoice(farmer);

  updateRow(farmer.local, 'purchases', farmer.rows('purchases')[0], { date: '2026-12-30' });

  expect(papersOn(farmer)).toMatchObject([{ day: '2026-12-30' }]);
});

test('an invoice outlives its deleted purchase', async () => {
  const { farmer } = await startSharedFarm();
  await buyWithInvoice(farmer);

  deleteRow(farmer.local, 'purchases', farmer.rows('purchases')[0]);

  expect(papersOn(farmer)).toMatchObject([{ attachedTo: null, files: [{ pdfName: 'F-17' }] }]);
});

test('two phones that each add a file to one paper end with both', async () => {
  const { farmer, advisor } = await startSharedFarm();
  await buyWithInvoice(farmer);
  await advisor.sync();

  for (const phone of [farmer, advisor]) {
    const [paper] = phone.rows('papers');
    const { photos } = await pickPdf(phone);
    const edit = { id: paper.id, baseRevision: paper.revision, body: bodyOf(paper), photos };
    savePaper(phone.local, { farmId: 'farm', ...edit });
  }
  for (const phone of [farmer, advisor, farmer]) await phone.sync();

  const settled = [{ syncState: 'synced', files: [{}, {}, {}] }];
  expect([farmer, advisor].map(papersOn)).toMatchObject([settled, settled]);
});

test('a phone brings back a paper that a restore lost, with its PDF', async () => {
  const { server, farmer } = await startSharedFarm();
  const backup = await server.backUp();
  const { url, bytes } = await buyWithInvoice(farmer);

  await server.restore(backup);
  await farmer.signIn();
  await farmer.sync();

  const owner = await server.signIn(farmer.user.email);
  expect((await owner.get(url)).body.equals(bytes)).toBe(true);
});

test('a label answers the check for its own product only', async () => {
  const { farmer } = await startSharedFarm();
  const origin = { kind: 'outside', reason: 'emergency-authorisation' };
  const lines = ['Blue', 'Green'].map((productName) => aProductLine({ productName, origin }));
  const id = farmer.save('records', aTreatment({ lines }));
  const body = bodyOf(aPaper({ kind: 'label', subject: { table: 'records', id } }));

  const { photos } = await pickPdf(farmer);
  savePaper(farmer.local, { farmId: 'farm', body, photos, labelOf: 'Green' });

  expect(farmer.rows('records')[0].lines.map(lacksPapers)).toEqual([true, false]);
});
