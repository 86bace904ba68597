import { aFarm, aPlot, aTreatment } from '../../../../test/support/builders';
import { localDataWith } from '../../../../test/support/localData';
import { replaceMembers } from '../../database/queries/members';
import { readUnsignedIds } from '../../database/queries/reviews';
import { selectRows } from '../../database/readRows';
import { createReviewer } from '../../review/reviewer';
import { signingAs } from './signTreatment';

const signer = { name: 'Ana', taxId: '12345678Z', ropoNumber: '1', signedOn: '2027-06-15' };

function twoUnsigned() {
  const records = [aTreatment({ id: 'one' }), aTreatment({ id: 'two' })];
  const local = localDataWith({ farms: [aFarm()], plots: [aPlot()], records });
  replaceMembers(local.db, 'farm', [{ userId: 'farmer', displayName: 'Ana', role: 'advisor' }]);
  const reviewNext = createReviewer(local, 'test');
  while (reviewNext());
  return local;
}

test('a treatment leaves the list as it is signed, before any review', () => {
  const local = twoUnsigned();

  signingAs(local, signer)('one');

  expect(readUnsignedIds(local.db, undefined)).toEqual(['two']);
});

test('signing again after a stop signs each treatment once', () => {
  const local = twoUnsigned();
  signingAs(local, signer)('one');

  ['one', 'two'].forEach(signingAs(local, signer));

  const signed = selectRows(local.db, 'signatures').map(({ treatmentId }) => treatmentId);
  expect(signed.sort()).toEqual(['one', 'two']);
});
