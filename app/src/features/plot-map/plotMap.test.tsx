import { cropName } from '@notebook/domain/crops/crops';
import { stateOn } from '@notebook/domain/farms/plotStates';
import { act, screen, waitFor } from '@testing-library/react-native';

import { districtCentre, districtEnclosures } from '../../../../dev/district/district';
import { aCampaign, aFarm, aPlot } from '../../../../test/support/builders';
import { launch, openFarm, rowsOn, signedInPhone } from '../../../../test/support/phone/app';
import { fill, goBack, see, seeMap, tap, tapMap } from '../../../../test/support/phone/gestures';
import { createTestMap } from '../../../../test/support/testMap';
import { startTestServer } from '../../../../test/support/testServer';

const inPolygon = (polygon) =>
  districtEnclosures.filter(({ sigpacRef }) => sigpacRef.startsWith(`23:60:0:0:${polygon}:`));
const groves = inPolygon(12).filter(({ landUse }) => landUse === 'OV');
const [grove, otherGrove] = groves;
const vulnerable = inPolygon(15).find(({ landUse }) => landUse === 'TA');

async function openMap(rows = {}, phone?) {
  const used = await openFarm({ plots: [], ...rows }, phone);
  used.location.current.mockResolvedValue({ position: districtCentre, accuracyM: 5 });
  await tap('Add from map');
  await tap('Go to where I am');
  return used;
}

test('a second tap unticks a field, and a road is ticked only on request', async () => {
  await openMap();
  await tapMap(grove.centre);
  await see(/^1 field/);
  await tapMap(grove.centre);
  await see('Tap each of your fields.');

  await tapMap(districtEnclosures.find(({ landUse }) => landUse === 'CA').centre);
  await tap('Tick it anyway');

  expect(await see(/^1 field/)).toBeOnTheScreen();
});

test('ticks and taps outlast a lost signal and a killed app', async () => {
  const phone = await openMap({ farms: [aFarm({ schemes: ['organic'] })] });
  await tapMap(grove.centre);
  await see(/^1 field/);
  phone.network.goOffline();
  await tapMap(otherGrove.centre);
  await see('1 tap is waiting for SIGPAC');

  launch(phone);
  await tap('La Vega');
  await tap(/Not saved yet/);
  await see('1 tap is waiting for SIGPAC');
  await act(async () => phone.network.goOnline());
  await see(/^2 fields/);
  await tap('Review and add');
  await tap('Add 2 plots');
  await see('2 plots added');

  const organic = rowsOn(phone, 'plots').map(({ plantings }) => plantings[0].organic);
  expect(organic).toEqual([true, true]);
});

test('zones that SIGPAC does not give are asked before anything is added', async () => {
  const percentInZone = () => Promise.reject(new Error('No answer'));
  const server = await startTestServer({ map: { percentInZone } });
  const phone = await openMap({}, await signedInPhone({ server }));
  await tapMap(grove.centre);
  await see(/^1 field/);
  await tap('Review and add');
  await tap('Add 1 plot');
  await see('This is needed.');

  await tap('Yes');
  await tap('Partly');
  await tap(/^Olive grove 12/);
  await fill('Plot name', 'El Llano');
  await tap('Done');
  await see('El Llano');
  await goBack();
  await tap('Review and add');
  await tap('Add 1 plot');
  await see('1 plot added');

  expect(rowsOn(phone, 'plots')).toMatchObject([
    { name: 'El Llano', sigpacRef: grove.sigpacRef, nitrateZone: true, protectedZone: 'partly' },
  ]);
});

test('a field found by its parcel that is already a plot shows as that plot', async () => {
  await openFarm({ plots: [aPlot({ sigpacRef: grove.sigpacRef })] });
  await tap('See all');
  await tap('Add from map');
  await tap('Find polygon and parcel');
  await fill('Polygon', '12');
  await fill('Parcel', grove.sigpacRef.split(':')[5]);
  await tap('Go there');
  await see('Tap each of your fields.');

  await tapMap(grove.centre);

  await see('This is already your plot North.');
  expect((await seeMap()).shapes()).toContainEqual(expect.objectContaining({ label: 'North' }));
});

test('the parcel search keeps the aggregate and zone of the last one', async () => {
  const district = createTestMap({ now: () => new Date('2027-06-15') });
  const inZone = { ...(await district.enclosure(grove.sigpacRef)), sigpacRef: '23:60:0:2:12:45:1' };
  const server = await startTestServer({ map: { enclosuresOfParcel: async () => [inZone] } });
  const plots = [aPlot({ sigpacRef: grove.sigpacRef })];
  await openFarm({ plots }, await signedInPhone({ server }));
  await tap('See all');
  await tap('Add from map');
  await tap('Find polygon and parcel');
  await fill('Polygon', '12');
  await fill('Parcel', '45');
  await tap('Go there');
  await see('Tap each of your fields.');

  await tap('Find polygon and parcel');

  expect(await screen.findByLabelText('Zone')).toHaveDisplayValue('2');
});

test('one tap gets the outlines, and only ticked differences are taken', async () => {
  const planting = { from: '2026-01-01', areaHa: '99' };
  const phone = await openFarm({
    campaigns: [aCampaign({ year: 2026, status: 'closed' }), aCampaign()],
    plots: [
      aPlot({ sigpacRef: vulnerable.sigpacRef, landUse: null, sigpacAreaHa: null, planting }),
      aPlot({ id: 'south', name: 'South', sigpacRef: '23:60:0:0:12:9999:1' }),
    ],
  });
  await tap('See all');
  await tap('Get outlines from SIGPAC');
  await see('1 plot now has its outline.');
  await see('SIGPAC has no 23:60:0:0:12:9999:1');
  await tap('Make 1 change');

  const factsOn = (day) =>
    stateOn(
      rowsOn(phone, 'plots').find(({ name }) => name === 'North'),
      day,
    ).facts;
  await waitFor(() =>
    expect(factsOn('2027-06-15')).toMatchObject({ areaHa: '99', landUse: 'TA', nitrateZone: true }),
  );
  expect(factsOn('2026-12-31')).toMatchObject({ landUse: null, nitrateZone: false });
});

test('a plot with no reference is found on the map', async () => {
  const phone = await openFarm({ plots: [aPlot({ sigpacRef: '' })] });
  await tap('See all');
  await tap('North');
  await tap('Find this plot on the map');
  await tapMap(grove.centre);
  await see(/Olive grove/);
  await tap('This is it');
  await see('1 plot now has its outline.');

  expect(rowsOn(phone, 'plots')).toMatchObject([
    { sigpacRef: grove.sigpacRef, plantings: [{ areaHa: '2.5', crop: 'soft-wheat' }] },
  ]);
  expect(rowsOn(phone, 'outlines')).toHaveLength(1);
});

test('zones that failed while getting outlines can be asked for again', async () => {
  const district = createTestMap({ now: () => new Date('2027-06-15') });
  const percentInZone = jest.fn().mockRejectedValue(new Error('No answer'));
  const server = await startTestServer({ map: { percentInZone } });
  await openFarm(
    { plots: [aPlot({ sigpacRef: vulnerable.sigpacRef })] },
    await signedInPhone({ server }),
  );
  await tap('See all');
  await tap(/^Get outlines/);
  await see(/did not give the zones of North/);

  percentInZone.mockImplementation(district.percentInZone);
  await tap('Try again');

  expect(await see(/[Nn]itrate/)).toBeOnTheScreen();
});

test('outlines go on from the batch that SIGPAC failed, which is named as the cause', async () => {
  const wanted = districtEnclosures.slice(0, 25);
  const district = createTestMap({ now: () => new Date('2027-06-15') });
  const enclosure = jest.fn(async (sigpacRef) => {
    if (sigpacRef === wanted[24].sigpacRef) throw new Error('No answer');
    return district.enclosure(sigpacRef);
  });
  const server = await startTestServer({ map: { enclosure } });
  const plots = wanted.map(({ sigpacRef }, index) =>
    aPlot({ id: `plot-${index + 10}`, name: `Plot ${index + 10}`, sigpacRef }),
  );
  const phone = await openFarm({ plots }, await signedInPhone({ server }));
  await tap('See all');
  await tap('Get outlines from SIGPAC');
  await see('SIGPAC is not answering just now. Try again later.');
  expect(rowsOn(phone, 'outlines')).toHaveLength(20);

  enclosure.mockImplementation(district.enclosure);
  await tap('Try again');

  await see(/^25 plots now have/);
  expect(rowsOn(phone, 'outlines')).toHaveLength(25);
});

test('the review takes a crop that is not listed', async () => {
  const phone = await openMap();
  await tapMap(vulnerable.centre);
  await see(/^1 field/);
  await tap('Review and add');
  await tap('Another…');
  await fill('Search', 'Kernza');
  await tap('Other crop');
  await tap('Nearest group');
  await tap(cropName('winter-cereals', 'en'));
  await tap('Done');
  await see(/^Kernza · /);
  await tap('Add 1 plot');
  await see('1 plot added');

  expect(rowsOn(phone, 'plots')).toMatchObject([
    { plantings: [{ crop: 'winter-cereals', otherCropName: 'Kernza' }] },
  ]);
});
