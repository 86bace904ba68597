import { aUse } from '../../test/support/builders';
import { aProduct, openCatalogue } from '../../test/support/catalogue';
import { searchProducts } from './searchProducts';

const wheatField = { crop: 'soft-wheat', setting: 'open-air', organic: false, day: '2027-06-01' };

function search(products, text = '') {
  const numbered = products.map((fields, index) => aProduct({ regNo: `N${index}`, ...fields }));
  return searchProducts(openCatalogue(numbered), { ...wheatField, text });
}

const namesFound = (products, text) => search(products, text).map((offer) => offer.name);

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
