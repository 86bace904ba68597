import { aCampaign, aFarm, aTreatment } from '../../../../test/support/builders';
import { localDataWith } from '../../../../test/support/localData';
import { readProductUses } from './productUses';

// The campaigns before it have no rows, and count all the same.
const campaigns = [aCampaign()];

function usesAfter(treatment) {
  const { db } = localDataWith({ farms: [aFarm()], campaigns, records: [treatment] });
  return readProductUses(db, ['ES-00000'], '2027-06-15').get('ES-00000');
}

test('a product of last campaign is in use', () => {
  expect(usesAfter(aTreatment({ date: '2026-01-01' }))).toMatchObject([
    { crop: 'soft-wheat', farmName: 'La Vega' },
  ]);
});

test('a product of the campaign before last is not', () => {
  expect(usesAfter(aTreatment({ date: '2025-12-31' }))).toBeUndefined();
});
