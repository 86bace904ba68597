import { campaignIdOf } from '@notebook/domain/farms/campaign';
import { unzipSync } from 'fflate';

import {
  aFarm,
  aFertiliser,
  aHarvest,
  aPlanting,
  aPlot,
  aTreatment,
  saved,
} from '../../../../../test/support/builders';
import { localDataWith } from '../../../../../test/support/localData';
import { tablesOfPdf } from '../../../../../test/support/pdf';
import { createTestShareSheet } from '../../../../../test/support/phone/shareSheet';
import { createMemoryPhotoFiles } from '../../../../../test/support/phone/storage';
import { aPurchase } from '../../../../../test/support/stock';
import { ApiError } from '../../../api/client';
import { runInSlices } from '../../../forms/runInSlices';
import { packOf } from './pack';
import { pagesOf } from './packPapers';
import { readPackSources } from './readPackSources';
import { sharePack } from './sharePack';

const campaignId = campaignIdOf('farm', 2027);

function aPacker(rows = {}, fields = {}) {
  const local = localDataWith({ farms: [aFarm()], plots: [aPlot()], ...rows });
  return {
    local,
    api: { bytes: jest.fn() },
    photoFiles: createMemoryPhotoFiles(),
    printer: { printToPdf: jest.fn(async () => Buffer.from('%PDF')) },
    shareSheet: createTestShareSheet(),
    runSteps: (steps) => runInSlices(local, steps, (step) => step()),
    ...fields,
  };
}

/** With a contract for each of those files. */
function share(packer, sha256s = [], harvestId = null) {
  const papers = sha256s.map((sha256) =>
    saved({
      kind: 'contract',
      title: '../Poda',
      day: '2027-03-01',
      attachedTo: null,
      files: [{ farmId: 'farm', sha256, pdfName: 'a.pdf' }],
    }),
  );
  const sources = readPackSources(packer.local.db, 'farm', campaignId, harvestId);
  return sharePack(packer, packOf({ ...sources, papers }, {}));
}

const filesIn = ({ shareSheet }) => unzipSync(shareSheet.shareFile.mock.lastCall[0].content);
const indexOf = ({ printer }) => tablesOfPdf(printer.printToPdf.mock.lastCall[0]);

test('a pack has the notebook, the workbook, the store, the papers and an index', async () => {
  const packer = aPacker({ purchases: [aPurchase()], records: [aTreatment()] });
  const sha256 = await packer.photoFiles.write(Buffer.from('%PDF-contract'));

  await share(packer, [sha256, sha256]);

  expect(Object.keys(filesIn(packer))).toEqual([
    'la-vega-2027-cuaderno.pdf',
    'la-vega-2027-cuaderno.xlsx',
    'la-vega-2027-almacen.pdf',
    expect.stringMatching(/^documentos\/contratos[\w-]*\/001-2027-03-01-poda\.pdf$/),
    expect.stringMatching(/\/002-2027-03-01-poda\.pdf$/),
    '00-indice.pdf',
  ]);
});

test('a lot’s pack has its trace, and a notebook for each campaign that its cycle reached', async () => {
  const ticket = aHarvest({ date: '2027-06-10', lot: 'A/1' });
  const plots = [aPlot({ plantings: [aPlanting(), aPlanting({ from: '2026-11-10' })] })];
  const packer = aPacker({ plots, records: [aFertiliser({ date: '2026-11-12' }), ticket] });

  await share(packer, [], ticket.id);

  expect(Object.keys(filesIn(packer)).filter((name) => name.endsWith('.pdf'))).toEqual([
    'trazabilidad-a-1.pdf',
    'la-vega-2026-cuaderno-parcial.pdf',
    'la-vega-2027-cuaderno-parcial.pdf',
    '00-indice.pdf',
  ]);
});

test('a file that this phone lacks is fetched, and one that the server lacks is listed', async () => {
  const packer = aPacker();
  const bytes = Buffer.from('%PDF-elsewhere');
  packer.api.bytes.mockRejectedValueOnce(new ApiError('not-found', '')).mockResolvedValue(bytes);

  const absent = await share(packer, ['0'.repeat(64), await createMemoryPhotoFiles().write(bytes)]);

  expect(absent).toBe(1);
  expect(indexOf(packer)).toMatchObject({
    'Archivos que no se han podido incluir': [{ Archivo: expect.stringContaining('001-') }],
    'Documentos incluidos': [{ Archivo: expect.stringContaining('002-') }],
  });
});

test('with no signal the server is asked once, and the phone’s own files still go in', async () => {
  const packer = aPacker();
  packer.api.bytes.mockRejectedValue(new ApiError('offline', ''));
  const held = await packer.photoFiles.write(Buffer.from('%PDF-here'));

  const absent = await share(packer, ['0'.repeat(64), '1'.repeat(64), held]);

  expect([absent, packer.api.bytes.mock.calls.length]).toEqual([2, 1]);
});

test('a worker’s pack lists others’ papers and leaves them out, even those on the phone', async () => {
  const packer = aPacker();
  const local = { ...packer.local, userId: 'worker', roleOn: () => 'worker' };
  const held = await packer.photoFiles.write(Buffer.from('%PDF-here'));

  const absent = await share({ ...packer, local }, [held, '0'.repeat(64)]);

  expect([absent, packer.api.bytes.mock.calls]).toEqual([0, []]);
  expect(Object.keys(filesIn(packer)).join()).not.toMatch(/documentos/);
  expect(indexOf(packer)['Documentos reservados']).toHaveLength(2);
});

test('the files of a paper of twelve pages sort in their order', () => {
  const paper = { kind: 'contract', title: 'Poda', day: '2027-03-01', files: Array(12).fill({}) };

  const paths = pagesOf([paper]).map(({ path }) => path);

  expect([...paths].sort()).toEqual(paths);
});

test('a stopped pack is deleted, and not shared', async () => {
  const packer = aPacker({}, { runSteps: async () => ({ done: 0, stopped: true }) });

  await share(packer);

  expect(packer.shareSheet.discard).toHaveBeenCalled();
  expect(packer.shareSheet.shareFile).not.toHaveBeenCalled();
});

test('of 300 MB of papers, each is on the disk before the next is read', async () => {
  const paper = new Uint8Array(5_000_000);
  const bytes = { read: 0, written: 0, mostHeld: 0 };
  async function read() {
    bytes.read += paper.length;
    bytes.mostHeld = Math.max(bytes.mostHeld, bytes.read - bytes.written);
    return paper;
  }
  const file = { write: ({ length }) => (bytes.written += length), share: jest.fn() };
  const services = { photoFiles: { uriOf: String, read }, shareSheet: { startFile: () => file } };

  await share(
    aPacker({}, services),
    Array.from({ length: 60 }, (_, place) => `file-${place}`),
  );

  expect(bytes.written).toBeGreaterThan(300_000_000);
  expect(bytes.mostHeld).toBeLessThanOrEqual(paper.length);
}, 120_000);
