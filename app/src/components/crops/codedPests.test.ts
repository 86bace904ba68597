import { codedPestsIn } from './codedPests';

const listed = new Map([
  ['Barrenillo raro', { list: 'pests', code: 998 }],
  ['Pulgones, Aphididae', { list: 'pests', code: 93 }],
]);

test('the catalogue’s coded pests are offered after the common ones, each code once', () => {
  const labels = codedPestsIn('field', listed, 'en').map(({ label }) => label);
  expect([labels[0], labels.at(-1)]).toEqual(['Aphids', 'Barrenillo raro']);
  expect(labels).not.toContain('Pulgones, Aphididae');
});

test.each([
  ['store', ['pests', 'diseases']],
  ['produce', ['pests', 'diseases', 'regulators']],
])('only the lists that SIEX takes are offered for a %s treatment', (place, lists) => {
  const offered = codedPestsIn(place, listed, 'en').map(({ code }) => code.list);
  expect([...new Set(offered)]).toEqual(lists);
});
