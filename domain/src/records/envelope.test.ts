import { plotIdsIn, plotsOf, sharesPlot } from './envelope';

const on = (...plotIds) => ({ plotIds });

test('two jobs share a plot if any one is in both', () => {
  expect(sharesPlot(on('north', 'south'), on('south', 'east'))).toBe(true);
  expect(sharesPlot(on('north'), on('south'))).toBe(false);
});

test('a record’s plots come in the farm’s order, without those that are gone', () => {
  const plots = [{ id: 'east' }, { id: 'north' }, { id: 'south' }];

  expect(plotsOf(on('south', 'gone', 'east'), plots)).toEqual([{ id: 'east' }, { id: 'south' }]);
});

test('a plot that several records cite is listed once', () => {
  expect(plotIdsIn([on('north', 'south'), on('north')])).toEqual(['north', 'south']);
});
