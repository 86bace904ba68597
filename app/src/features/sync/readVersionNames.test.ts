import { aFarm } from '../../../../test/support/builders';
import { localDataWith } from '../../../../test/support/localData';
import { aPaper } from '../../../../test/support/papers';
import { aPurchase } from '../../../../test/support/stock';
import { factsOfVersion } from '../../describe/factsOfVersion';
import { spanish } from '../../reports/tables/reportTable';
import { readVersionNames } from './readVersionNames';
import { textOfChanges } from './textOfChanges';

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

test('the shared text of an unsent paper names its purchase', () => {
  const purchase = aPurchase({ supplier: 'Agro' });
  const { db } = localDataWith({ farms: [aFarm()], purchases: [purchase] });
  const body = aPaper({ subject: { table: 'purchases', id: purchase.id } });
  const change = { farmId: 'farm', table: 'papers', revision: 'first', baseRevision: null, body };

  expect(textOfChanges(db, [change], spanish)).toMatch(/Adjunto a: .*Agro/);
});
