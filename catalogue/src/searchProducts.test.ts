import { aUse } from '../../test/support/builders';
import { aProduct, openCatalogue } from '../../test/support/catalogue';
import { nameFound } from './productOffer';
import { searchProducts } from './searchProducts';
import { openShelf } from './shelf';

const wheatField = { crop: 'soft-wheat', setting: 'open-air', organic: false };

function search(products, text = '', { growing, ...filters } = {}) {
  const numbered = products.map((fields, index) => aProduct({ regNo: `N${index}`, ...fields }));
  const shelf = openShelf(
    openCatalogue(numbered),
    growing === null ? null : { ...wheatField, ...growing },
  );
  const { offers } = searchProducts(shelf, { day: '2027-06-01', text, ...filters });
  return offers.map((offer) => ({ ...offer.product, ...offer }));
}

const namesFound = (...question) => search(...question).map((offer) => offer.name);

test('lists each product that has a use on the plot once, by name', () => {
  const products = [
    { name: 'Zeta', uses: [aUse({ crop: 'wheat' }), aUse({ crop: 'soft-wheat' })] },
    { name: 'For barley', uses: [aUse({ crop: 'barley' })] },
    { name: 'Under glass', uses: [aUse({ setting: 'greenhouse' })] },
    { name: 'Ámbar' },
  ];

  expect(namesFound(products)).toEqual(['Ámbar', 'Zeta']);
});

test.each([
  ['CAÑON', { name: 'Cañón Forte' }],
  ['  forte   canon ', { name: 'Cañón Forte' }],
  ['espiga', { otherNames: ['Espiga Plus'] }],
  ['es-00448', { regNo: 'ES-00448' }],
  ['ES00448', { regNo: 'ES-00448' }],
  ['25.509', { regNo: '25509' }],
  ['lambda-cihalotrín', { substances: ['LAMBDA CIHALOTRIN'] }],
  ['2,4-D', { substances: ['2,4-D ACIDO'] }],
  ['%', { name: 'Cobre 50 %' }],
  ['_', { name: 'Cobre_50' }],
  ["d'or", { name: "Cuivre d'Or" }],
])('typing "%s" finds only %j', (text, fields) => {
  expect(search([{ name: 'Other' }, fields], text)).toMatchObject([fields]);
});

test('a name that starts with the text comes before one that only holds it', () => {
  const products = [{ name: 'Azul', substances: ['Cobre'] }, { name: 'Cobre 50' }];

  expect(namesFound(products, 'cob')).toEqual(['Cobre 50', 'Azul']);
});

test('withdrawn and expired products come last, each with its status', () => {
  const products = [
    { name: 'A', status: 'withdrawn' },
    { name: 'B', expiry: '2027-05-31' },
    { name: 'C' },
  ];

  expect(search(products)).toMatchObject([
    { name: 'C', availability: 'authorised' },
    { name: 'A', availability: 'withdrawn' },
    { name: 'B', availability: 'expired' },
  ]);
});

test('a page of text pasted into the search finds nothing', () => {
  expect(search([{ name: 'Cobre' }], 'word '.repeat(5000))).toEqual([]);
});

test('with no crop, every product is found', () => {
  const products = [{ name: 'A' }, { name: 'B', use: { crop: 'olive' } }];

  expect(namesFound(products, '', { growing: null })).toEqual(['A', 'B']);
});

test('with no crop, a product that has no use left is still found', () => {
  const products = [{ name: 'Cobre', status: 'withdrawn', uses: [] }];

  expect(namesFound(products, 'cobre', { growing: null })).toEqual(['Cobre']);
});

test('a kind keeps the products that are of it, among others', () => {
  const products = [
    { name: 'A', kinds: ['herbicide'] },
    { name: 'B', kinds: ['insecticide', 'fungicide'] },
  ];

  expect(namesFound(products, '', { kind: 'fungicide' })).toEqual(['B']);
});

const withIntervals = [[null], [14], [3, 21], [7], ['not-applicable']].map((intervals, index) => ({
  name: 'ABCDE'[index],
  uses: intervals.map((safetyDays) => aUse({ safetyDays, pest: `pest${safetyDays}` })),
}));

test('by safety interval, a product goes by its longest, and an unknown one comes last', () => {
  expect(namesFound(withIntervals, '', { order: 'interval' })).toEqual(['E', 'D', 'B', 'C', 'A']);
});

test.each([
  ['', '2027-06-07', ['E']],
  ['', '2027-06-08', ['D', 'E']],
  ['pest3', '2027-06-04', ['C']],
])('sprayed on 1 June against "%s", a harvest on %s allows %j', (text, harvestBy, names) => {
  const offers = search(withIntervals, text, { harvestBy });

  expect(offers.slice(0, names.length).map(({ name }) => name)).toEqual(names);
  expect(offers.filter(({ delaysHarvest }) => !delaysHarvest)).toHaveLength(names.length);
});

test.each([
  ['segador', undefined, 'Segador Top Plus'],
  ['segador top', undefined, 'Segador Top'],
  ['glifosato', undefined, 'Herbal'],
  ['glifosato 36', undefined, 'Glifosato 36'],
  ['glif', undefined, 'Herbal'],
  ['', 'Segador Top', 'Segador Top'],
  ['herb', 'Segador Top', 'Herbal'],
])('typing "%s", with %s used before, leads with %s', (text, usual, name) => {
  const otherNames = ['Glifosato 36', 'Segador Top Plus', 'Segador Top'];
  const [offer] = search([{ name: 'Herbal', otherNames, substances: ['GLIFOSATO'] }], text);

  expect(nameFound(offer, usual)).toBe(name);
});

test.each([
  ['other-crop', [{ crop: 'barley' }], {}],
  ['other-crop', [{ exceptCrops: ['soft-wheat'] }], {}],
  ['not-organic', [{}], { organic: true }],
  ['only-greenhouse', [{ setting: 'greenhouse' }], {}],
  ['only-open-air', [{ setting: 'open-air' }], { setting: 'mixed' }],
  ['not-together', [{ setting: 'open-air' }, { setting: 'greenhouse' }], { setting: 'mixed' }],
])('a product asked for by name says %s, with the uses %j on %j', (availability, uses, growing) => {
  const products = [{ name: 'Cobre', uses: uses.map((use) => aUse(use)) }];

  expect(search(products, 'cobre', { growing })).toMatchObject([{ availability }]);
});

test('a product withdrawn after the day is offered', () => {
  const products = [{ status: 'withdrawn', withdrawnOn: '2027-06-02' }];

  expect(search(products)).toMatchObject([{ availability: 'authorised' }]);
});

test('a whole trade name comes before one that only has its words', () => {
  const products = [
    { name: 'A', otherNames: ['Segador 360 Top'] },
    { name: 'B', otherNames: ['Segador Top'] },
  ];

  expect(namesFound(products, 'segador top')).toEqual(['B', 'A']);
});

test('what is in the store comes before the recent products, unless it cannot be chosen', () => {
  const products = [
    { name: 'Alfa' },
    { name: 'Beta' },
    { name: 'Gamma', regNo: 'ES-00448' },
    { name: 'Delta', status: 'withdrawn' },
  ];

  expect(
    namesFound(products, '', { recent: ['N1'], inStore: ['00448', 'N3'] }).slice(0, 3),
  ).toEqual(['Gamma', 'Beta', 'Alfa']);
});
