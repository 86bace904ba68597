import { launch, signedInPhone } from '../support/phone/app';
import { fill, see, tap } from '../support/phone/gestures';

test('a plot made on a new farm appears on Farm home', async () => {
  launch(await signedInPhone());
  await tap('Add farm');
  await fill('Farm name', 'La Vega');
  await tap('Save');
  await tap('La Vega');

  await tap('Add plot');
  await fill('Plot name', 'North');
  await fill('Area', '2.5');
  await tap('Crop');
  await fill('Search', 'wheat');
  await tap('Soft wheat');
  await tap('Save');

  expect(await see('North')).toBeOnTheScreen();
  expect(await see('Soft wheat · 2.5 ha')).toBeOnTheScreen();
});
