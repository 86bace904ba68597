import { screen } from '@testing-library/react-native';

import { aMachine, aPlot, aTreatment } from '../../../../test/support/builders';
import { aProduct } from '../../../../test/support/catalogue';
import { openFarm, rowsOn } from '../../../../test/support/phone/app';
import { fill, goBack, see, shownText, tap } from '../../../../test/support/phone/gestures';
import {
  advisorProfile,
  launchOnFarm,
  openFarmWithCatalogue,
  startRecord,
  threePlots,
  typeDose,
} from '../../../../test/support/phone/journeys';
import { wordsIn } from '../../i18n/useWords';

async function finish() {
  await tap('Next');
  await tap('Save');
  await see('Saved in campaign 2027');
}

test('reads decimal commas in Spanish', async () => {
  await openFarmWithCatalogue({}, { language: 'es' });
  await tap(wordsIn.es.t('records.add'));
  await tap('Tratamiento');
  await tap('Sample 25 EC');

  await fill('Dosis', '1,5');

  expect(await see('3,75 l')).toBeOnTheScreen();
});

test('shows what goes in each tank', async () => {
  await openFarmWithCatalogue({
    products: [aProduct({ measure: 'kg', use: { unit: '%', doseMin: 0.2, doseMax: 0.4 } })],
    plots: [aPlot({ planting: { areaHa: '7.3' } })],
    machines: [aMachine({ tankCapacityL: '2000' })],
  });

  await typeDose('0.3');
  await fill('Spray per hectare', '800');
  await tap('Next');

  expect(shownText()).toMatch(/17.52.kg.*2 full tanks.*6.kg.*Last tank.*1,840.l.*5.52.kg/);
});

test('asks no spray volume for dispensers', async () => {
  await openFarmWithCatalogue({
    products: [aProduct({ use: { unit: 'units/ha', doseMin: 500, doseMax: 500 } })],
    plots: [aPlot({ planting: { areaHa: '2' } })],
  });

  await typeDose('500');

  expect(await see('1,000 units')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Spray per hectare')).not.toBeOnTheScreen();
});

test('picks 40 plots of one crop in one tap', async () => {
  const plots = Array.from({ length: 40 }, (_, index) =>
    aPlot({ id: `plot-${index}`, planting: { areaHa: '0.35' } }),
  );
  const phone = await openFarmWithCatalogue({ plots });

  await startRecord('Treatment');
  await tap('Soft wheat: all 40');
  await tap('Next');
  await tap('Sample 25 EC');
  await fill('Dose', '1.5');
  await finish();

  expect(rowsOn(phone, 'records')).toMatchObject([
    { areaHa: '14', lines: [{ totalProduct: '21' }] },
  ]);
});

test('blocks a cycle’s third application where two are allowed, before asking for a dose', async () => {
  await openFarmWithCatalogue({ records: [aTreatment({ date: '2026-11-14' }), aTreatment()] });
  await startRecord('Treatment');

  await tap('Sample 25 EC');

  expect(await see(/allows 2 per crop cycle, already reached on North/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Next')).not.toBeOnTheScreen();
});

test('asks for a safety interval that the register does not give, showing its words', async () => {
  const use = { safetyDays: null, label: { safetyInterval: 'HASTA BBCH 69' } };
  const phone = await openFarmWithCatalogue({ products: [aProduct({ use })] });
  await typeDose('1.5');

  await tap('Next');
  expect(await see(/label says: “HASTA BBCH 69”/)).toBeOnTheScreen();
  await tap('The label gives none');
  await finish();

  expect(rowsOn(phone, 'records')).toMatchObject([{ lines: [{ safetyDays: null }] }]);
});

test('keeps who confirmed a warning', async () => {
  const phone = await openFarmWithCatalogue();
  await typeDose('1.5');
  await tap('Next');

  await fill('Wind', '5');
  await tap('Save');
  await tap('Save anyway');

  expect(rowsOn(phone, 'records')[0].confirmations).toMatchObject([
    { warning: 'strong-wind', userId: phone.user.id },
  ]);
});

test('going back takes one step, and keeps what was chosen', async () => {
  await openFarmWithCatalogue({ plots: threePlots() });
  await startRecord('Treatment');
  await tap('South');
  await tap('Next');

  await goBack();

  expect(await see('Step 1 of 5 · Plots')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /South/ })).toBeChecked();
});

test('offers the draft back after the app is killed', async () => {
  const phone = await openFarmWithCatalogue();
  await typeDose('1.5');

  await launchOnFarm(phone);
  await tap('Continue');

  expect(await see('3.75 l')).toBeOnTheScreen();
});

async function startOutsideDose(unit) {
  await openFarm();
  await startRecord('More');
  await tap('Treatment outside the catalogue');

  await tap('Emergency authorisation');
  await fill('Product name', 'Rescue 5');
  await tap('Pest');
  await fill('Search', 'Locust swarm');
  await tap('Use “Locust swarm”');
  await tap('Next');
  await tap('Unit of the dose');
  await tap(unit);
}

test('a dose by the tonne asks how many tonnes were treated', async () => {
  await startOutsideDose('l/t');

  await fill('Dose', '2');
  await fill('Amount treated', '3');

  expect(await see('6 l')).toBeOnTheScreen();
});

test('a treatment outside the catalogue says so, and starts its safety interval', async () => {
  await startOutsideDose('l/ha');

  await fill('Dose', '1');
  await fill('Safety interval', '10');
  await finish();

  expect(await see('Outside the catalogue')).toBeOnTheScreen();
  expect(await see('Harvest from 25 June')).toBeOnTheScreen();
});

test('an advisor who keeps the farm signs in the last step, from its own account', async () => {
  await openFarmWithCatalogue({}, advisorProfile);
  await typeDose('1.5');

  for (const name of ['Next', 'Sign as advisor', 'Save', /^Sample 25 EC · /]) await tap(name);

  expect(await see('Signed from the farm’s own account')).toBeOnTheScreen();
  expect(await see(/^As Advisor\sROPO 010000001AS/)).toBeOnTheScreen();
});

test('an edit says when it would leave a signed treatment unsigned', async () => {
  await openFarmWithCatalogue({}, advisorProfile);
  await typeDose('1.5');
  for (const name of ['Next', 'Sign as advisor', 'Save', /^Sample 25 EC · /, 'Edit'])
    await tap(name);
  expect(screen.queryByText('Adjusted, so not signed')).not.toBeOnTheScreen();

  await tap('Sample 25 EC');
  await fill('Dose', '1.2');
  await tap('Next');

  expect(await see(/differ from what was signed/)).toBeOnTheScreen();
});
