import { aFarm } from '../../../../test/support/builders';
import { localDataWith } from '../../../../test/support/localData';
import { aPaper } from '../../../../test/support/papers';
import { aPurchase } from '../../../../test/support/stock';
import { factsOfVersion } from '../../describe/factsOfVersion';
import { spanish } from '../../reports/tables/reportTable';
import { readVersionNames } from './readVersionNames';

test('two versions of a paper that differ only in their purchase name both', () => {
  const purchases = ['Agro', 'Abonos'].map((supplier) => aPurchase({ supplier }));
  const { db } = localDataWith({ farms: [aFarm()], purchases });
  const versions = purchases.map(({ id }) => ({
    table: 'papers',
    body: aPaper({ subject: { table: 'purchases', id } }),
  }));

  const facts = versions.map((one) => factsOfVersion(one, spanish, readVersionNames(db, 'farm')));

  expect(JSON.stringify(facts)).toMatch(/Adjunto a.*Agro.*Adjunto a.*Abonos/);
});
