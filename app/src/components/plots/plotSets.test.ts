import { aPlot } from '../../../../test/support/builders';
import { wordsIn } from '../../i18n/useWords';
import { errorsInGroup, setsOfGroups, withSetToggled } from './plotSets';

const plotsWith = (...ids) => ids.map((id) => aPlot({ id }));
const river = { id: 'river', name: 'Río', plotIds: ['a', 'b', 'gone'] };

test('a group ticks only those of its plots that are on offer', () => {
  expect(setsOfGroups([river], plotsWith('a', 'b', 'c', 'd'), wordsIn.en)).toMatchObject([
    { label: 'Río (2)', plotIds: ['a', 'b'] },
  ]);
});

test('a group with no plot on offer is not shown', () => {
  expect(setsOfGroups([river], plotsWith('c', 'd', 'e', 'f'), wordsIn.en)).toEqual([]);
});

test('a farm with three plots is shown no group', () => {
  expect(setsOfGroups([river], plotsWith('a', 'b', 'c'), wordsIn.en)).toEqual([]);
});

test('a tap completes a set, a second clears it, and other plots stay', () => {
  const once = withSetToggled(['c', 'a'], ['a', 'b']);

  expect([once, withSetToggled(once, ['a', 'b'])]).toEqual([['c', 'a', 'b'], ['c']]);
});

test.each([
  [{ name: ' ', plotIds: ['a', 'b'] }, ['name']],
  [{ name: 'rio ', plotIds: ['a', 'b'] }, ['name']],
  [{ name: 'Hill', plotIds: ['a'] }, ['plotIds']],
  [{ name: 'Hill', plotIds: ['a', 'b'] }, []],
])('the group %j has errors in %j', (values, names) => {
  expect(Object.keys(errorsInGroup(values, [river], wordsIn.en))).toEqual(names);
});
