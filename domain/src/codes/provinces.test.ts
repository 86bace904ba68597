import { findProvince, findProvinceByName, provinces } from './provinces';

test('there are 52 provinces, each with its own number', () => {
  expect(new Set(provinces.map((province) => province.number)).size).toBe(52);
});

test("Valladolid's region has the INE's code, not the cadastre's", () => {
  expect(findProvince(47)).toEqual({ number: 47, name: 'Valladolid', regionCode: '07' });
});

test.each([
  [' JAEN', 23],
  ['Alacant/Alicante', 3],
  ['Coruña (A)', 15],
  ['Rioja, La', 26],
  ['Bizkaia', 48],
  ['Andalucía', undefined],
])('“%s” names the province %s', (name, number) => {
  expect(findProvinceByName(name)?.number).toBe(number);
});
