import { aFarm } from '../../../../test/support/builders';
import { foundBy } from '../../../../test/support/checks';
import { farmDetails } from './farmDetails';

const whole = { holderName: 'The holder', address: 'Lane 1', town: 'Martos', province: 23 };
const foundWith = (fields) => foundBy(farmDetails, { farm: aFarm({ ...whole, ...fields }) });

test('a farm with its holder, NIF and address lacks nothing', () => {
  expect(foundWith({})).toEqual([]);
});

test('the holder’s name is asked for', () => {
  expect(foundWith({ holderName: '' })).toEqual(['holderName']);
});

test('the holder’s NIF is asked for', () => {
  expect(foundWith({ holderTaxId: '' })).toEqual(['taxId']);
});

test.each([
  ['address', { address: '' }],
  ['town', { town: '' }],
  ['province', { province: null }],
])('a missing %s is asked for by its own name', (detail, blank) => {
  expect(foundWith(blank)).toEqual([detail]);
});
