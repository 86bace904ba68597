import { sql } from 'drizzle-orm';

import { buildCatalogueDatabase } from '../../server/src/features/catalogue/catalogueDatabase';
import { aUse } from '../../test/support/builders';
import { aProduct, aRelease } from '../../test/support/catalogue';
import { pestsSettledBy, usesOffered } from './productOffer';
import { pestCalled } from './searchPests';
import { searchProducts } from './searchProducts';
import { openShelf } from './shelf';

const aphids = 'Áfidos, pulgones, Aphididae';
const earAphid = 'Pulgón de la espiga, Sitobion avenae';
const oatAphid = 'Pulgón de la avena, Rhopalosiphum padi';
const rust = 'Roya amarilla, Puccinia striiformis';
const mould = 'Botrytis spp.';
const grasses = 'Gramíneas anuales';

const pestTree = [
  { pest: aphids, place: '6.2' },
  { pest: earAphid, place: '6.2.1' },
  { pest: oatAphid, place: '6.2.10' },
  { pest: rust, place: '8.62' },
  { pest: mould, place: '8.7' },
  { pest: grasses, place: '1.2' },
  { pest: 'Vallico, Lolium rigidum', place: '1.2.9', pestCode: { list: 'weeds', code: 148 } },
].map((placed) => ({ pestCode: null, ...placed }));

const products = Object.entries({
  Group: [aphids],
  Ear: [earAphid],
  Species: [earAphid, oatAphid],
  Cobre: [rust, mould],
  Wide: [rust, aphids],
  Royal: [grasses],
}).map(([name, pests]) =>
  aProduct({ regNo: name, name, uses: pests.map((pest) => aUse({ pest })) }),
);

const wheat = { crop: 'soft-wheat', setting: 'open-air', organic: false };
const openDatabase = () => buildCatalogueDatabase(aRelease({ products, pestTree }));
const shelf = openShelf(openDatabase(), wheat);

function search(text, ticked = [], within = shelf) {
  const pests = ticked.map((name) => pestCalled(within, name));
  return searchProducts(within, { day: '2027-06-01', text, pests });
}

const namesIn = ({ offers }) => offers.map(({ product }) => product.name);
const offerOf = (name, { offers }) => offers.find(({ product }) => product.name === name);

test.each(['pulgón', 'PULGONES', 'aphids'])('"%s" finds every aphid', (text) => {
  expect(search(text).pests.map(({ name }) => name)).toEqual([aphids, earAphid, oatAphid]);
});

test.each([
  ['puccinia', ['Cobre', 'Wide']],
  ['rust', ['Cobre', 'Wide']],
  ['botritis', ['Cobre']],
  ['cobre roya', ['Cobre']],
])('"%s" finds %j', (text, names) => {
  expect(namesIn(search(text))).toEqual(names);
});

test('a label that names the pest comes before one that names its group', () => {
  expect(namesIn(search('sitobion'))).toEqual(['Ear', 'Species', 'Group', 'Wide']);
});

test('a use against one species does not reach its sister', () => {
  expect(namesIn(search('', [oatAphid]))).toEqual(['Species', 'Group', 'Wide']);
});

test.each(['vallico', 'Lolium', 'ryegrass'])(
  '"%s", which no label names, finds its group',
  (text) => {
    expect(namesIn(search(text))).toEqual(['Royal']);
  },
);

test('a product called as typed comes before those against such a pest, and settles none', () => {
  const found = search('roya');

  expect(namesIn(found)).toEqual(['Royal', 'Cobre', 'Wide']);
  expect(found.offers.map(pestsSettledBy)).toEqual([[], [rust], [rust]]);
});

test('with several pests ticked, what covers them all comes first', () => {
  const found = search('', [rust, oatAphid]);

  expect(namesIn(found)).toEqual(['Wide', 'Cobre', 'Species', 'Group']);
  expect(pestsSettledBy(found.offers[0])).toEqual([rust, aphids]);
});

test('the text that found a ticked pest hides nothing that is against another', () => {
  expect(namesIn(search('roya', [rust, oatAphid]))).toEqual(namesIn(search('', [rust, oatAphid])));
});

test('a ticked group leaves the pest open where a label names several of its members', () => {
  expect(pestsSettledBy(offerOf('Species', search('', [aphids])))).toEqual([]);
});

test('a name is found even if the product is not against the ticked pest', () => {
  expect(search('cobre', [aphids]).offers).toMatchObject([{ targets: [[]] }]);
});

test('an offer’s figures are those of the pest that was asked for', () => {
  const uses = usesOffered(shelf, offerOf('Cobre', search('botrytis')));

  expect(uses.map(({ pest }) => pest)).toEqual([mould]);
});

test.each([
  ['Aphids', aphids],
  ['pulgón', aphids],
  ['Yellow rust', rust],
  ['Pulgón de la', undefined],
  ['Daños de granizo', undefined],
])('what a trap or an incident calls "%s" is plainly %s', (text, name) => {
  expect(pestCalled(shelf, text)?.name).toBe(name);
});

test('a file built before the tree of pests finds them by name alone', () => {
  const db = openDatabase();
  db.run(sql`DROP TABLE pest_tree`);

  expect(namesIn(search('sitobion', [], openShelf(db, wheat)))).toEqual(['Ear', 'Species']);
});
