import { bodyOf } from '@notebook/domain/values/saved';

import { aCampaign, aFertiliser, anIrrigation, aTreatment } from '../../../test/support/builders';
import { localDataWith, saveRows } from '../../../test/support/localData';
import { ClosedCampaignError } from '../errors/ClosedCampaignError';
import { nameOfSubject, readDrafts, writeDraft } from './queries/drafts';
import { readJob } from './queries/jobs';
import { noPhotoEdits, readEntryPhotos } from './queries/photos';
import { readFarmRows, readRow } from './readRows';
import { deleteJob, saveJob, savePart } from './saveJob';

const water = (fields = {}) => bodyOf(anIrrigation(fields));
const salt = (product, fields = {}) => bodyOf(aFertiliser({ product, ...fields }));
const photo = { sha256: 'a'.repeat(64), width: 800, height: 600 };

function save(local, id, parts, photos = {}) {
  const baseRevision = readRow(local.db, 'records', id)?.revision;
  const edit = { farmId: 'farm', id, baseRevision, parts };
  return saveJob(local, { ...edit, photos: { ...noPhotoEdits, ...photos } });
}

const idsOf = (rows) => rows.map(({ id }) => id);

test('any part of a job reads all of it, in the order saved', () => {
  const local = localDataWith({ records: [aTreatment()] });

  const ids = save(local, undefined, [water(), salt('Urea'), salt('Potash')]);

  expect(idsOf(readJob(local.db, ids[2]))).toEqual(ids);
});

test('an edit keeps the row of each part that stays, and deletes the others', () => {
  const local = localDataWith();
  const [waterId, ureaId, potashId] = save(local, undefined, [
    water(),
    salt('Urea'),
    salt('Potash'),
  ]);

  const ids = save(local, ureaId, [water(), salt('Potash', { dose: '7' })]);

  expect(ids).toEqual([waterId, potashId]);
  expect(idsOf(readJob(local.db, ureaId))).toEqual(ids);
});

test('an ordinary record becomes a job by an edit, and is ordinary again once it is alone', () => {
  const local = localDataWith();
  const [id] = save(local, undefined, [salt('Urea')]);

  const [, ureaId] = save(local, id, [water(), salt('Urea')]);
  expect(ureaId).toBe(id);
  expect(readJob(local.db, id)).toHaveLength(2);

  save(local, id, [salt('Urea')]);
  expect(readJob(local.db, id).map(bodyOf)).toStrictEqual([salt('Urea')]);
});

test('a photo stays when an edit removes the part that held it, until it is taken off', () => {
  const local = localDataWith();
  const [, id] = save(local, undefined, [water(), salt('Urea'), salt('Potash')], {
    added: [photo],
  });

  save(local, id, [salt('Urea'), salt('Potash')]);
  const kept = readEntryPhotos(local.db, 'farm', id);
  expect(kept).toMatchObject([photo]);

  save(local, id, [salt('Potash'), salt('Urea')], { removedIds: idsOf(kept) });
  expect(readEntryPhotos(local.db, 'farm', id)).toEqual([]);
});

test('a part that is edited alone, over the first part’s revision, stays in its job', () => {
  const local = localDataWith();
  const [sprayId, id] = save(local, undefined, [bodyOf(aTreatment()), salt('Urea')]);
  const baseRevision = readRow(local.db, 'records', sprayId).revision;

  const body = salt('Urea', { supplier: 'Co-op' });
  savePart(local, { farmId: 'farm', id, baseRevision, body, photos: noPhotoEdits });

  expect(readJob(local.db, id)).toMatchObject([
    { id: sprayId },
    { id, jobId: sprayId, supplier: 'Co-op' },
  ]);
});

test.each([
  ['an ordinary record', [water()]],
  ['a job', [water(), salt('Urea')]],
])('an unfinished edit of %s goes when that is deleted', (_, parts) => {
  const local = localDataWith();
  const [id] = save(local, undefined, parts);
  const subject = nameOfSubject({ table: 'records', id, part: 'irrigation' });
  const draft = {
    key: 'key',
    farmId: 'farm',
    route: { name: 'RecordForm' },
    title: '',
    values: {},
  };
  writeDraft(local.db, { ...draft, subject });

  deleteJob(local, readRow(local.db, 'records', id));

  expect(readDrafts(local.db, 'farm', '2027-06-15')).toEqual([]);
});

describe('a job with a part in a closed campaign', () => {
  const december = water({ date: '2026-12-28' });
  const january = water({ date: '2027-01-01' });

  function acrossNewYear() {
    const local = localDataWith();
    const ids = save(local, undefined, [december, january]);
    saveRows(local, { campaigns: [aCampaign({ year: 2026, status: 'closed' })] });
    return { local, id: ids[1], closed: readRow(local.db, 'records', ids[0]) };
  }

  test.each([
    ['repeats', [december]],
    ['leaves out', []],
  ])('keeps that part as it is through an edit that %s it', (_, repeated) => {
    const { local, id, closed } = acrossNewYear();

    save(local, id, [...repeated, { ...january, m3: '9' }]);

    expect(readJob(local.db, id)).toEqual([closed, expect.objectContaining({ id, m3: '9' })]);
  });

  test('refuses the whole of an edit that changes that part', () => {
    const { local, id } = acrossNewYear();
    const before = readJob(local.db, id);

    const parts = [january, december].map((part) => ({ ...part, m3: '9' }));

    expect(() => save(local, id, parts)).toThrow(ClosedCampaignError);
    expect(readJob(local.db, id)).toEqual(before);
  });

  test('loses only its other parts when it is deleted', () => {
    const { local, closed } = acrossNewYear();

    deleteJob(local, closed);

    expect(readFarmRows(local.db, 'records', 'farm')).toEqual([closed]);
  });
});
