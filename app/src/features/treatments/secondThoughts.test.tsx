import { screen } from '@testing-library/react-native';

import { aMachine, aPlot, aTreatment } from '../../../../test/support/builders';
import { rowsOn } from '../../../../test/support/phone/app';
import {
  fill,
  goBack,
  pickDay,
  shownText,
  tap,
  tapEach,
} from '../../../../test/support/phone/gestures';
import {
  openFarmWithCatalogue,
  startRecord,
  typeDose,
} from '../../../../test/support/phone/journeys';
import { wordsIn } from '../../i18n/useWords';

test('going back as far as the search does not cost what was typed for the product', async () => {
  const phone = await openFarmWithCatalogue();
  await startRecord('Treatment');
  await tap('Sample 25 EC');
  await fill('Dose', '1.5');

  await goBack();
  await tapEach('Go on with Sample 25 EC', 'Next', 'Save');

  expect(rowsOn(phone, 'records')[0].lines).toMatchObject([{ doseValue: '1.5' }]);
});

test('a repeat left with no plot asks for one, and takes its area at the same spray rate', async () => {
  const phone = await openFarmWithCatalogue({
    plots: [aPlot(), aPlot({ id: 'hill', name: 'Hill', planting: { areaHa: '2' } })],
    records: [aTreatment({ areaHa: '2.5', tankVolumeL: '500' })],
  });
  await tapEach(/^Sample 25 EC · /, 'Repeat', 'North', 'North');
  await goBack();

  await tap('Save');
  expect(shownText()).toMatch('Step 1 of 5 · Plots');
  await tapEach('Hill', 'Next', 'Save');

  expect(rowsOn(phone, 'records')).toContainEqual(
    expect.objectContaining({ plotIds: ['hill'], areaHa: '2', tankVolumeL: '400' }),
  );
});

test('on a farm of one plot, last season’s application is judged by last season’s count', async () => {
  const phone = await openFarmWithCatalogue({
    records: [aTreatment({ date: '2027-03-01' }), aTreatment()],
  });
  await startRecord('Treatment');
  expect(shownText()).toMatch('15 Jun 2027');

  await pickDay('Date', '2026-05-10');
  await tap('Sample 25 EC');
  await fill('Dose', '1.5');
  await tapEach('Next', 'Save', 'Yes, save it');

  expect(rowsOn(phone, 'records').map(({ date }) => date)).toContain('2026-05-10');
});

test('a treatment that recorded no tank keeps its loads when the sprayer’s capacity changes', async () => {
  await openFarmWithCatalogue({
    machines: [aMachine({ tankCapacityL: '200' })],
    records: [aTreatment({ machineId: 'sprayer', tankVolumeL: '500' })],
  });

  await tapEach('Farm', 'People and machines', 'Boom sprayer');
  await fill('Tank capacity', '100');
  await tap('Save');
  await goBack();
  await tapEach('Records', /^Sample 25 EC · /);

  expect(shownText()).toMatch('2 full tanks');
});

test('a slip in the weather is asked about, and a wind that is corrected leaves no confirmation', async () => {
  const confirmation = {
    warning: 'strong-wind',
    userId: 'farmer',
    userName: 'Farmer',
    confirmedAt: '2027-06-01T08:00:00.000Z',
  };
  const phone = await openFarmWithCatalogue({
    records: [aTreatment({ windSpeed: '5', confirmations: [confirmation] })],
  });
  await tapEach(/^Sample 25 EC · /, 'Edit');

  await fill('Wind', '2');
  await fill('Temperature', '350');
  await tapEach('Save', wordsIn.en.t('slips.agree'));

  expect(rowsOn(phone, 'records')).toMatchObject([{ windSpeed: '2', confirmations: [] }]);
});

test('after a late treatment, the next one’s first step offers that day', async () => {
  await openFarmWithCatalogue();
  await typeDose('1.5');
  await tap('Next');
  await pickDay('Date', '2027-05-10');
  await tap('Save');

  await startRecord('Treatment');
  await tap(wordsIn.en.t('records.useLateDay', { day: '10 May 2027' }));

  expect(screen.getByLabelText('Date')).toHaveAccessibilityValue({ text: '10 May 2027' });
});
