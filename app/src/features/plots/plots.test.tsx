import { anIrrigation, aPlot } from '../../../../test/support/builders';
import { openFarm, rowsOn } from '../../../../test/support/phone/app';
import { fill, see, shownText, tap } from '../../../../test/support/phone/gestures';

async function editNorth(rows = {}) {
  const phone = await openFarm(rows);
  await tap('Soft wheat · 2.5 ha');
  await tap('Edit plot');
  return phone;
}

test('a long list keeps its tools folded above the plots', async () => {
  await openFarm({ plots: [...'ABCDEFGHIJ'].map((name) => aPlot({ id: name, name })) });
  await tap('See all');
  expect(shownText()).not.toContain('Import plots');

  await tap('Change crops, import and more');

  expect(await see('Import plots')).toBeOnTheScreen();
});

test('a farm with no records offers the next plot on its home', async () => {
  await openFarm();

  await tap('Add another plot');

  expect(await see('Plot name')).toBeOnTheScreen();
});

test('an area over the limit is refused', async () => {
  await editNorth();

  await fill('Area', '10001');
  await tap('Save');

  expect(await see('The area must be over 0 and at most 10,000 ha.')).toBeOnTheScreen();
});

test('an area that reads two ways is saved as the user says', async () => {
  const phone = await editNorth();

  await fill('Area', '1.500');
  await tap('1.5 ha');
  await tap('Save');

  expect(rowsOn(phone, 'plots')[0].plantings).toMatchObject([{ areaHa: '1.5' }]);
});

test('another plot’s name and a thousandfold area are saved only after a question', async () => {
  const south = aPlot({ id: 'south', name: 'South', planting: { areaHa: '4' } });
  const phone = await editNorth({ plots: [aPlot(), south] });

  await fill('Plot name', 'south');
  await fill('Area', '2500');
  await tap('Save');
  await see(/already has a plot called “South”.*would have 2,500.ha.*has 4.ha/s);
  await tap('Yes, save it');

  expect(rowsOn(phone, 'plots')[0].plantings).toMatchObject([{ areaHa: '2500' }]);
});

test('changing the crop starts a planting, and keeps the one before', async () => {
  const phone = await editNorth();

  await tap('Change crop');
  await tap('Crop');
  await fill('Search', 'barley');
  await tap('Barley');
  await fill('Area', '2');
  await tap('Save');

  expect(rowsOn(phone, 'plots')[0].plantings).toMatchObject([
    { crop: 'soft-wheat', areaHa: '2.5' },
    { crop: 'barley', areaHa: '2', from: '2027-06-15' },
  ]);
});

test('a plot with no records is deleted', async () => {
  const phone = await editNorth();

  await tap('Delete plot');
  await tap('Delete plot');

  expect(rowsOn(phone, 'plots')).toEqual([]);
});

test('a plot with records is archived', async () => {
  const phone = await editNorth({ records: [anIrrigation()] });

  await tap('Archive plot');
  await tap('Archive plot');

  expect(rowsOn(phone, 'plots')).toMatchObject([{ archived: true }]);
});
