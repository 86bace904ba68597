import { anIrrigation, aPlot, saved } from '../support/builders';
import { rowsOn } from '../support/phone/app';
import { countTaps, fill, see, shownText, tap } from '../support/phone/gestures';
import { openFarmWithCatalogue, startRecord, threePlots } from '../support/phone/journeys';

const plotsNamed = (letters) => [...letters].map((name) => aPlot({ id: name.toLowerCase(), name }));
const plots = plotsNamed('ABCDE');
const river = saved({ name: 'River', plotIds: ['a', 'c', 'd'] });

test('an irrigation of a group takes the 5 taps of one plot', async () => {
  const records = [anIrrigation({ plotIds: ['b'] })];
  const phone = await openFarmWithCatalogue({ plots, plot_groups: [river], records });

  const taps = await countTaps(async () => {
    await startRecord('Irrigation');
    await tap('River (3)');
    await fill('Water', '900');
    await tap('Save');
    await see('Saved in campaign 2027');
  });

  expect(taps).toBe(5);
  expect(rowsOn(phone, 'records').at(-1).plotIds).toEqual(river.plotIds);
});

test('the plots ticked for a treatment become a group in 2 taps', async () => {
  const phone = await openFarmWithCatalogue({ plots: plotsNamed('ABCDEFG') });
  await startRecord('Treatment');
  for (const name of ['A', 'C']) await tap(name);

  const taps = await countTaps(async () => {
    await tap('New group');
    await fill('Name of the group', 'River');
    await tap('Save');
    await see('River (2)');
  });

  expect(taps).toBe(2);
  expect(rowsOn(phone, 'plot_groups')).toMatchObject([{ plotIds: ['a', 'c'] }]);
});

test('the plot list renames, changes and removes a group', async () => {
  const phone = await openFarmWithCatalogue({ plots, plot_groups: [river] });

  for (const name of ['See all', 'River', 'D']) await tap(name);
  await fill('Name of the group', 'Valley');
  await tap('Save');
  expect(rowsOn(phone, 'plot_groups')).toMatchObject([{ name: 'Valley', plotIds: ['a', 'c'] }]);

  for (const name of ['Valley', 'Remove group', 'Remove group']) await tap(name);
  expect(rowsOn(phone, 'plot_groups')).toEqual([]);
});

test('a farm with three plots hears nothing of groups', async () => {
  await openFarmWithCatalogue({ plots: threePlots() });
  await startRecord('Treatment');
  await see('Next');

  expect(shownText()).not.toMatch(/group/i);
});
