import { findCommonPest, searchCommonPests } from './commonPests';

test('a pest is known by its list as well as its code', () => {
  expect(findCommonPest({ list: 'weeds', code: 148 })?.name.es).toBe('Vallico');
  expect(findCommonPest({ list: 'diseases', code: 148 })?.name.es).toBe('Oídio de la vid');
});

test.each(['mosca olivo', 'Olive fly', 'bactrocera'])('"%s" finds the olive fly', (text) => {
  expect(searchCommonPests(text).map((pest) => pest.name.en)).toEqual(['Olive fly']);
});
