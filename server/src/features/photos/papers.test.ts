import { existsSync } from 'node:fs';

import { aCampaign, anIrrigation } from '../../../../test/support/builders';
import { aPaper, newPdf } from '../../../../test/support/papers';
import {
  answerTo,
  creationOf,
  deletionOf,
  editOf,
  newPhoto,
  startServerWithEveryRole,
} from '../../../../test/support/serverFarm';
import { photoPathOf } from './photoFiles';

async function startWithPaper(fields = {}) {
  const farm = await startServerWithEveryRole();
  const paper = creationOf('papers', aPaper(fields));
  const pdf = newPdf();
  await farm.owner.push(paper, pdf.change);
  await farm.owner.put(pdf.url, pdf.bytes);
  return { ...farm, paper, pdf };
}

const edited = (change, fields) => ({ ...editOf(change), body: { ...change.body, ...fields } });

test('a PDF reaches a guest byte for byte, as a download and never as a page', async () => {
  const { guest, pdf } = await startWithPaper();

  const { body, headers } = await guest.get(pdf.url);

  expect(body.equals(pdf.bytes)).toBe(true);
  expect(headers).toMatchObject({
    'content-type': 'application/pdf',
    'content-disposition': 'attachment',
    'content-security-policy': "sandbox; default-src 'none'",
    'x-content-type-options': 'nosniff',
  });
});

test.each([
  ['a PDF under a picture’s row', newPdf, { width: 800, height: 600 }],
  ['a picture under a PDF’s row', newPhoto, { pdfName: 'F-18' }],
])('%s is refused', async (_what, newFile, fields) => {
  const { owner } = await startWithPaper();
  const { change, sha256, url, bytes } = newFile();
  const body = { subjectTable: 'papers', subjectId: 'paper', sha256, ...fields };
  await owner.push({ ...change, body });

  expect((await owner.put(url, bytes)).body.error.code).toBe('unsupported-type');
});

test('a record takes no PDF', async () => {
  const { owner } = await startWithPaper();
  await owner.push(creationOf('records', anIrrigation({ id: 'record' })));
  const { change } = newPdf('record');

  const [result] = await owner.push({
    ...change,
    body: { ...change.body, subjectTable: 'records' },
  });

  expect(result.outcome).toBe('refused');
});

test('a deleted paper’s file is no longer served', async () => {
  const { owner, paper, pdf } = await startWithPaper();

  await owner.push(deletionOf(paper));

  expect((await owner.get(pdf.url)).status).toBe(404);
});

test('a paper’s file is purged with its farm', async () => {
  const { server, owner, pdf } = await startWithPaper();
  const isKept = () => existsSync(photoPathOf(server.dataDir, 'farm', pdf.sha256));
  await owner.delete('/farms/farm');
  const wasKept = isKept();

  server.clock.advance({ days: 30 });
  await server.runJobs();

  expect([wasKept, isKept()]).toEqual([true, false]);
});

const changes = {
  'delete it': ({ paper }) => deletionOf(paper),
  'take a file off it': ({ paper, pdf }) => edited(paper, { removedPhotoIds: [pdf.change.rowId] }),
  'delete its file’s row': ({ pdf }) => deletionOf(pdf.change),
  'move it to another year': ({ paper }) => edited(paper, { date: '2027-06-01' }),
  'rename it': ({ paper }) => edited(paper, { title: 'Receipt' }),
  'add a file to it': () => newPdf().change,
  'add another': () => creationOf('papers', aPaper({ id: 'late', date: '2026-06-01' })),
};

test.each([
  ['delete it', 'not-allowed'],
  ['take a file off it', 'not-allowed'],
  ['delete its file’s row', 'not-allowed'],
  ['add a file to it', 'not-allowed'],
  ['add another', 'applied'],
])('with the owner’s paper, a worker’s try to %s is %s', async (what, answer) => {
  const farm = await startWithPaper();

  expect(await answerTo(farm.worker, changes[what](farm))).toBe(answer);
});

test.each([
  ['delete it', 'campaign-closed'],
  ['take a file off it', 'campaign-closed'],
  ['delete its file’s row', 'campaign-closed'],
  ['move it to another year', 'campaign-closed'],
  ['rename it', 'applied'],
  ['add a file to it', 'applied'],
  ['add another', 'applied'],
])('with a closed campaign’s paper, a try to %s is %s', async (what, answer) => {
  const farm = await startWithPaper({ date: '2026-06-01' });
  await farm.owner.push(creationOf('campaigns', aCampaign({ year: 2026, status: 'closed' })));

  expect(await answerTo(farm.owner, changes[what](farm))).toBe(answer);
});

test.each([
  ['invoice', 403],
  ['card', 403],
  ['contract', 403],
  ['other', 403],
  ['label', 200],
  ['inspection', 200],
])('a worker who asks for the file of the owner’s %s gets %i', async (kind, status) => {
  const { worker, pdf } = await startWithPaper({ kind });

  expect((await worker.get(pdf.url)).status).toBe(status);
});

test('a worker opens the invoice that they added, and so does the owner', async () => {
  const { worker, owner } = await startServerWithEveryRole();
  const { change, url, bytes } = newPdf();
  await worker.push(creationOf('papers', aPaper({ kind: 'invoice' })), change);
  await worker.put(url, bytes);

  expect([(await worker.get(url)).status, (await owner.get(url)).status]).toEqual([200, 200]);
});

function labelNaming({ sha256 }) {
  const { change } = newPdf('label');
  return [
    creationOf('papers', aPaper({ id: 'label', kind: 'label' })),
    { ...change, body: { ...change.body, sha256 } },
  ];
}

test.each([
  ['worker', 403],
  ['owner', 200],
])('once the %s files an invoice’s file as a label, a worker gets %i', async (who, status) => {
  const farm = await startWithPaper({ kind: 'invoice' });

  await farm[who].push(...labelNaming(farm.pdf));

  expect((await farm.worker.get(farm.pdf.url)).status).toBe(status);
});

test('a deleted file stays closed to a worker who names it in a paper of their own', async () => {
  const { owner, worker, pdf } = await startWithPaper({ kind: 'invoice' });
  await owner.push(deletionOf(pdf.change));

  await worker.push(...labelNaming(pdf));

  expect((await worker.get(pdf.url)).status).toBe(403);
});
