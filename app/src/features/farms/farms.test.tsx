import { screen } from '@testing-library/react-native';

import { aFarm, aPlot } from '../../../../test/support/builders';
import { launch, openFarm, rowsOn, seed, signedInPhone } from '../../../../test/support/phone/app';
import { doubleTap, fill, see, tap } from '../../../../test/support/phone/gestures';

async function openFarmList(rows = {}) {
  const phone = await signedInPhone();
  seed(phone, rows);
  launch(phone);
  return phone;
}

async function startNewFarm() {
  const phone = await openFarmList();
  await tap('Add farm');
  await fill('Farm name', 'La Vega');
  return phone;
}

test('a farm that has never had an advisor offers no recommendations', async () => {
  await openFarm();

  await tap('Farm');

  await see('Who has access');
  expect(screen.queryByText('Recommendations')).not.toBeOnTheScreen();
});

test('a new farm starts with this year’s campaign', async () => {
  const phone = await startNewFarm();

  await tap('Save');

  expect(rowsOn(phone, 'campaigns')).toMatchObject([{ start: '2027-01-01', end: '2027-12-31' }]);
});

test('a new farm whose year starts in September gets that campaign', async () => {
  const phone = await startNewFarm();

  await tap('The farm’s year starts in');
  await tap('September');
  await tap('Save');

  expect(rowsOn(phone, 'campaigns')).toMatchObject([
    { year: 2027, start: '2026-09-01', end: '2027-08-31' },
  ]);
});

test('a NIF with the wrong control letter is refused', async () => {
  await startNewFarm();

  await fill('Holder’s NIF', '12345678A');
  await tap('Save');

  expect(await see(/^This NIF does not match its control letter/)).toBeOnTheScreen();
});

test('a double tap saves once', async () => {
  const phone = await startNewFarm();

  await doubleTap('Save');

  expect(rowsOn(phone, 'farms')).toHaveLength(1);
});

test('what was typed is offered back after the app is killed', async () => {
  launch(await startNewFarm());

  await see('Not saved yet: New farm');
  await tap('Continue');

  expect(screen.getByLabelText('Farm name')).toHaveDisplayValue('La Vega');
});

test('a saved form is not offered back', async () => {
  const phone = await startNewFarm();
  await tap('Save');

  launch(phone);
  await see('La Vega');

  expect(screen.queryByText(/^Not saved yet/)).not.toBeOnTheScreen();
});

test('a farm’s row names its crops, the largest first, and its area', async () => {
  const wheat = aPlot({ id: 'north', planting: { crop: 'soft-wheat', areaHa: '2.5' } });
  const barley = aPlot({ id: 'south', planting: { crop: 'barley', areaHa: '4' } });

  await openFarmList({ farms: [aFarm()], plots: [wheat, barley] });

  expect(await see('Barley, Soft wheat · 6.5 ha')).toBeOnTheScreen();
});

test('a search among many farms ignores accents', async () => {
  const others = Array.from({ length: 12 }, (_, index) =>
    aFarm({ id: `farm-${index}`, name: `Finca ${index}` }),
  );
  await openFarmList({ farms: [...others, aFarm({ name: 'Umbría' })] });

  await fill('Farm, holder, village or crop', 'umbria');

  expect(await see('Umbría')).toBeOnTheScreen();
  expect(screen.queryByText('Finca 0')).not.toBeOnTheScreen();
});
