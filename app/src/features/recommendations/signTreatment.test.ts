import { aFarm, aPlot, aTreatment } from '../../../../test/support/builders';
import { localDataWith } from '../../../../test/support/localData';
import { replaceMembers } from '../../database/queries/members';
import {
  countIncomplete,
  countUnsigned,
  readFirstUnsignedIds,
  readUnsignedIds,
} from '../../database/queries/reviews';
import { selectRows } from '../../database/readRows';
import { createReviewer } from '../../review/reviewer';
import { signingAs } from './signTreatment';

const signer = { name: 'Ana', taxId: '12345678Z', ropoNumber: '1', signedOn: '2027-06-15' };

function twoUnsigned(fields = {}) {
  const records = ['one', 'two'].map((id) => aTreatment({ id, ...fields }));
  const local = localDataWith({ farms: [aFarm()], plots: [aPlot()], records });
  replaceMembers(local.db, 'farm', [{ userId: 'farmer', displayName: 'Ana', role: 'advisor' }]);
  const reviewNext = createReviewer(local, 'test');
  while (reviewNext());
  return local;
}

test('a treatment leaves the list as it is signed, before any review', () => {
  const local = twoUnsigned();

  signingAs(local, signer)('one');

  expect(readUnsignedIds(local.db, undefined)).toEqual([['two']]);
});

test('a pass is one treatment to sign', () => {
  const { db } = twoUnsigned({ jobId: 'one' });

  expect(countUnsigned(db)).toBe(1);
  expect(readUnsignedIds(db, undefined)).toEqual([['one', 'two']]);
});

test('a pass is one incomplete record', () => {
  const { db } = twoUnsigned({ jobId: 'one', efficacy: null });

  expect(countIncomplete(db).find(({ table }) => table === 'records').count).toBe(1);
});

test('signing again after a stop signs each treatment once', () => {
  const local = twoUnsigned();
  signingAs(local, signer)('one');

  ['one', 'two'].forEach(signingAs(local, signer));

  const signed = selectRows(local.db, 'signatures').map(({ treatmentId }) => treatmentId);
  expect(signed.sort()).toEqual(['one', 'two']);
});

test('the list goes by the farms’ names, from its first page', () => {
  const names = { a: 'Zaragozá', b: 'Bou', c: 'Álvaro' };
  const ids = Object.keys(names);
  const local = localDataWith({
    farms: ids.map((id) => aFarm({ id, farmId: id, name: names[id] })),
    plots: ids.map((id) => aPlot({ id: `plot-${id}`, farmId: id })),
    records: ids.map((id) => aTreatment({ id: `of-${id}`, farmId: id, plotIds: [`plot-${id}`] })),
  });
  for (const id of ids)
    replaceMembers(local.db, id, [{ userId: 'farmer', displayName: 'Ana', role: 'advisor' }]);
  const reviewNext = createReviewer(local, 'test');
  while (reviewNext());

  expect(readFirstUnsignedIds(local.db, undefined, [], 2)).toEqual([['of-c'], ['of-b']]);
});
