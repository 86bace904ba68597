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
  ['street', { address: '' }],
  ['town', { town: '' }],
  ['province', { province: null }],
])('an address is not whole without its %s', (_name, blank) => {
  expect(foundWith(blank)).toEqual(['address']);
});
