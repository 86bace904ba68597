import { aFarm, aPlot } from '../../../test/support/builders';
import { aMessage } from '../../../test/support/fieldBuilders';
import { localDataWith, saveRows } from '../../../test/support/localData';
import { dropFarm } from './dropFarm';
import { readPlots } from './queries/farms';

function watchPlots(farmId) {
  const local = localDataWith({ farms: [aFarm()], plots: [aPlot()] });
  const read = jest.fn(() => readPlots(local.db, 'farm').map(({ name }) => name));
  const plotNames = local.changes.remember(farmId, read);
  plotNames();
  return { local, read, plotNames };
}

test('a query sees a write to a table that it read', () => {
  const { local, plotNames } = watchPlots('farm');
  saveRows(local, { plots: [aPlot({ id: 'south', name: 'South' })] });

  expect(plotNames()).toEqual(['North', 'South']);
});

test('a query does not read again after a write to another table', () => {
  const { local, read, plotNames } = watchPlots('farm');
  saveRows(local, { messages: [aMessage()] });
  plotNames();

  expect(read).toHaveBeenCalledTimes(1);
});

test('a query of one farm does not read again after a write to another farm', () => {
  const { local, read, plotNames } = watchPlots('farm');
  saveRows(local, { plots: [aPlot({ id: 'far', farmId: 'other' })] });
  plotNames();

  expect(read).toHaveBeenCalledTimes(1);
});

test('a query of all farms reads again after a write to any', () => {
  const { local, read, plotNames } = watchPlots(null);
  saveRows(local, { plots: [aPlot({ id: 'far', farmId: 'other' })] });
  plotNames();

  expect(read).toHaveBeenCalledTimes(2);
});

test('a query of one farm sees a write that names no farm', () => {
  const { local, plotNames } = watchPlots('farm');
  dropFarm(local.db, 'farm');

  expect(plotNames()).toEqual([]);
});

test('many saves in one go are announced once', async () => {
  const local = localDataWith();
  await Promise.resolve();
  const listener = jest.fn();
  local.changes.subscribe(listener);

  saveRows(local, { messages: [aMessage(), aMessage(), aMessage()] });
  await Promise.resolve();

  expect(listener).toHaveBeenCalledTimes(1);
});
