import { readdirSync } from 'node:fs';

import { aProduct, aRelease } from '../../../../test/support/catalogue';
import { temporaryFolder } from '../../../../test/support/testServer';
import { isKeptDatabase } from './keptDatabase';
import { listOffers } from './listOffers';
import { writeRelease } from './releaseFiles';

const products = [
  aProduct({
    regNo: '1',
    name: 'Azufre 80',
    substances: ['Azufre'],
    use: { crop: 'wine-grape', organic: 'allowed', pest: 'Oídio de la vid' },
  }),
  aProduct({ regNo: '2', name: 'Expiring', expiry: '2027-06-30', use: { crop: 'wine-grape' } }),
  aProduct({ regNo: '3', name: 'Withdrawn', status: 'withdrawn', use: { crop: 'wine-grape' } }),
  aProduct({ regNo: '4', name: 'Under glass', use: { crop: 'wine-grape', setting: 'greenhouse' } }),
];
const vineyard = { crop: 'wine grape', greenhouse: false, organic: false, date: '2027-06-01' };

function ask(question) {
  const folder = temporaryFolder();
  writeRelease(folder, aRelease({ products }));
  return listOffers(folder, { ...vineyard, ...question });
}

test('a line has the number, the name and the substances', () => {
  expect(ask({ organic: true })).toEqual(['1\tAzufre 80\tAzufre']);
});

test('with a pest, it lists what is against it, and the label’s name for it', () => {
  expect(ask({ pest: 'oidio' })).toEqual(['1\tAzufre 80\tAzufre\tOídio de la vid']);
});

test.each([
  [{}, ['1', '2']],
  [{ crop: ' WINE  Grape' }, ['1', '2']],
  [{ greenhouse: true }, ['1', '2', '4']],
  [{ date: '2027-07-01' }, ['1']],
])('for %j it lists the products %j', (question, numbers) => {
  expect(ask(question).map((line) => line.split('\t')[0])).toEqual(numbers);
});

test.each([
  [{ crop: '101' }, '"101" can mean'],
  [{ crop: 'tomat' }, 'No crop is called "tomat". Try "Tomato"'],
  [{ pest: 'repilo' }, 'has a pest called "repilo"'],
  [{ date: '01/06/2027' }, '"01/06/2027" is not a day'],
])('for %j it says what is wrong', (question, message) => {
  expect(() => ask(question)).toThrow(message);
});

test('says how to get a release when there is none', () => {
  expect(() => listOffers(temporaryFolder(), vineyard)).toThrow('npm run catalogue:import');
});

test('a second search answers alike from the database that the first one kept', () => {
  const folder = temporaryFolder();
  writeRelease(folder, aRelease({ products }));
  const first = listOffers(folder, vineyard);

  expect(readdirSync(folder).filter(isKeptDatabase)).toHaveLength(1);
  expect(listOffers(folder, vineyard)).toEqual(first);
});

test('a release that is imported again replaces the kept database', () => {
  const folder = temporaryFolder();
  writeRelease(folder, aRelease({ products }));
  listOffers(folder, vineyard);
  writeRelease(folder, aRelease({ products: products.slice(0, 1) }));

  expect(listOffers(folder, vineyard)).toEqual(['1\tAzufre 80\tAzufre']);
  expect(readdirSync(folder).filter(isKeptDatabase)).toHaveLength(1);
});
