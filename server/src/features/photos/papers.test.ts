import { existsSync } from 'node:fs';

import { aCampaign, anIrrigation } from '../../../../test/support/builders';
import { aPaper, newPdf } from '../../../../test/support/papers';
import {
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

async function answerTo(member, change) {
  const [result] = await member.push(change);
  return result.reason ?? result.outcome;
}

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
