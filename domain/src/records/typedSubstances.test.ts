import { substanceNamesIn } from './typedSubstances';

test.each([
  'Folpet + azufre',
  'Folpet, azufre',
  'Folpet y azufre',
  'Folpet/azufre',
  'Folpet 30% azufre 20%',
])('"%s" names two substances', (typed) => {
  expect(substanceNamesIn(typed)).toEqual(['Folpet', 'azufre']);
});

test.each([
  'Glifosato 36% (sal isopropilamina) [SL] P/V',
  'Glifosato 360 g/l',
  'Glifosato 360g/L',
  '35,5 % Glifosato',
])('strength and formulation are left out of "%s"', (typed) => {
  expect(substanceNamesIn(typed)).toEqual(['Glifosato']);
});

test.each(['2,4-D', 'Lambda-cihalotrin', 'Bacillus subtilis, cepa QST 713'])(
  '"%s" stays whole',
  (typed) => {
    expect(substanceNamesIn(typed)).toEqual([typed]);
  },
);

test.each(['', ' ', '?', '50 % WG'])('"%s" names none', (typed) => {
  expect(substanceNamesIn(typed)).toEqual([]);
});
