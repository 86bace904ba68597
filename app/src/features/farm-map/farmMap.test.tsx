import { act } from '@testing-library/react-native';

import { anIrrigation, aPlot } from '../../../../test/support/builders';
import { anOutline, aSquare, spot } from '../../../../test/support/outlines';
import { openFarm, rowsOn, signedInPhone } from '../../../../test/support/phone/app';
import { fill, see, shownText, tap, tapMap } from '../../../../test/support/phone/gestures';
import { startRecord } from '../../../../test/support/phone/journeys';

const farm = {
  plots: ['West', 'East', 'Garden'].map((name) => aPlot({ id: name.toLowerCase(), name })),
  outlines: [
    anOutline('west'),
    anOutline('east', aSquare(100, 0)),
    anOutline('garden', aSquare(100, 0)),
  ],
  records: [anIrrigation({ plotIds: ['west'] })],
};

async function openFarmAt(current) {
  return openFarm(farm, { ...(await signedInPhone()), location: { current } });
}

async function saveIrrigation(phone) {
  await fill('Water', '900');
  await tap('Save');
  await see('Saved in campaign 2027');
  return rowsOn(phone, 'records').at(-1).plotIds;
}

test('a tap on the map opens the plot’s page', async () => {
  await openFarm(farm);
  for (const name of ['Farm', 'Map']) await tap(name);

  await tapMap(spot(50, 50));

  expect(await see('Records of 2027')).toBeTruthy();
});

test('plots picked on the map, one from a shared enclosure, take one record', async () => {
  const phone = await openFarm(farm);
  for (const name of ['Farm', 'Map', 'Choose plots to record on']) await tap(name);

  await tapMap(spot(50, 50));
  await tapMap(spot(150, 50));
  for (const name of ['Garden', 'Record on 2 plots', 'Irrigation']) await tap(name);

  expect(await saveIrrigation(phone)).toEqual(['west', 'garden']);
});

test('the plot I am in joins one that was ticked while the phone looked', async () => {
  let answer;
  const phone = await openFarmAt(() => new Promise((resolve) => (answer = resolve)));
  await startRecord('Irrigation');

  await tap('Where I am');
  await tap('East');
  await act(async () => answer({ position: spot(50, 50), accuracyM: 5 }));

  expect(await saveIrrigation(phone)).toEqual(['east', 'west']);
});

test('from the track, the plot beside it is offered with its distance', async () => {
  const phone = await openFarmAt(async () => ({ position: spot(20, -11.5), accuracyM: 5 }));
  await startRecord('Irrigation');

  await tap('Where I am');
  await tap(/12\sm away/);

  expect(await saveIrrigation(phone)).toEqual(['west']);
});

test('a farm with no outlines is not asked where it is', async () => {
  await openFarm({ ...farm, outlines: [] });
  await startRecord('Irrigation');
  await see('Save');

  expect(shownText()).not.toContain('Where I am');
});
