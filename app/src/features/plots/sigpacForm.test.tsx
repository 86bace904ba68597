import { districtEnclosures, districtMunicipality } from '../../../../dev/district/district';
import { aPlot } from '../../../../test/support/builders';
import { aRelease, installCatalogue } from '../../../../test/support/catalogue';
import { launch, openFarm, rowsOn, signedInPhone } from '../../../../test/support/phone/app';
import { countTaps, fill, see, tap, tapEach } from '../../../../test/support/phone/gestures';

const numbers = 'SIGPAC polygon/parcel/enclosure';
const neighbour = aPlot({ sigpacRef: '23:60:0:0:99:1:1' });
const grove = districtEnclosures.find(
  ({ sigpacRef, landUse }) => sigpacRef.startsWith('23:60:0:0:15:') && landUse === 'OV',
);
const groveNumbers = grove.sigpacRef.split(':').slice(4).join('/');

async function openWith(plots, { isOffline = false } = {}) {
  const phone = await signedInPhone();
  await installCatalogue(phone, aRelease({ municipalities: [districtMunicipality] }));
  if (isOffline) phone.network.goOffline();
  return openFarm({ plots }, phone);
}

async function chooseBarley() {
  await tap('Crop');
  await fill('Search', 'barley');
  await tap('Barley');
}

const newPlotOn = (phone) => rowsOn(phone, 'plots').find(({ id }) => id !== neighbour.id);

test('three numbers give a new plot its name, area, use, zone and outline', async () => {
  const phone = await openWith([neighbour]);
  await tapEach('See all', 'Add plot');

  const taps = await countTaps(async () => {
    await fill(numbers, groveNumbers);
    await see('In a nitrate-vulnerable zone.');
    await chooseBarley();
    await tap('Save');
  });

  expect(newPlotOn(phone)).toMatchObject({
    name: expect.stringMatching(/^Olive grove 15\/\d+$/),
    sigpacRef: grove.sigpacRef,
    landUse: 'OV',
    nitrateZone: true,
    plantings: [{ areaHa: grove.areaHa }],
  });
  expect(rowsOn(phone, 'outlines')).toMatchObject([{ sigpacRef: grove.sigpacRef }]);
  expect(taps).toBeLessThanOrEqual(5);
});

test('a parcel’s only enclosure is taken without a question', async () => {
  const parcelOf = ({ sigpacRef }) => sigpacRef.split(':').slice(0, 6).join(':');
  const lone = districtEnclosures.find(
    (one) =>
      one.sigpacRef.startsWith('23:60:0:0:15:') &&
      districtEnclosures.filter((other) => parcelOf(other) === parcelOf(one)).length === 1,
  );
  const phone = await openWith([neighbour]);
  await tapEach('See all', 'Add plot');

  await fill(numbers, lone.sigpacRef.split(':').slice(4, 6).join('/'));
  await see('In a nitrate-vulnerable zone.');
  await chooseBarley();
  await tap('Save');

  expect(newPlotOn(phone)).toMatchObject({ sigpacRef: lone.sigpacRef });
});

test('what SIGPAC filled goes when the numbers change, also in a draft', async () => {
  const phone = await openWith([neighbour]);
  await tapEach('See all', 'Add plot');
  await fill(numbers, groveNumbers);
  await see('In a nitrate-vulnerable zone.');

  launch(phone);
  await tapEach('La Vega', 'See all', 'Add plot');
  await fill(numbers, '99/2/1');
  await see(/SIGPAC has no such enclosure/);
  await chooseBarley();
  await fill('Area', '3');
  await tap('Save');

  expect(newPlotOn(phone)).toMatchObject({ landUse: null, sigpacAreaHa: null, nitrateZone: false });
  expect(rowsOn(phone, 'outlines')).toEqual([]);
});

test('with no signal, the municipality is found by name and the enclosure is asked for', async () => {
  const phone = await openWith([], { isOffline: true });
  await tap('Add plot');
  await fill(numbers, '12/45');
  await tap('Municipality');
  await fill('Search', 'mart');
  await tap('Martos');
  await chooseBarley();
  await fill('Area', '3');
  await tap('Save');
  await see(/The enclosure is missing/);

  await tapEach('Enclosure 1', 'Save');

  expect(rowsOn(phone, 'plots')).toMatchObject([
    { name: 'Plot 12/45', sigpacRef: '23:60:0:0:12:45:1' },
  ]);
});

test('a saved plot is given a reference on a phone with no list, and keeps its area', async () => {
  const phone = await openFarm({ plots: [aPlot({ sigpacRef: '', landUse: null })] });
  await tapEach('Soft wheat · 2.5 ha', 'Edit plot');
  await fill(numbers, groveNumbers);
  await tap('Municipality');
  await fill('Province no.', '23');
  await fill('Municipality no.', '60');
  await tap('Use this municipality');
  await see('In a nitrate-vulnerable zone.');
  await tap('Save');

  expect(await see(`Municipality 60 · SIGPAC ${groveNumbers}`)).toBeOnTheScreen();
  expect(rowsOn(phone, 'plots')).toMatchObject([
    { landUse: 'OV', nitrateZone: false, plantings: [{ areaHa: '2.5' }] },
  ]);
  expect(rowsOn(phone, 'outlines')).toHaveLength(1);
});
