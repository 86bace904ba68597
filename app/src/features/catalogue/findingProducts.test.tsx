import { screen } from '@testing-library/react-native';

import { aPlot, aProductLine, aTreatment, aUse } from '../../../../test/support/builders';
import { aProduct, aRelease, installCatalogue } from '../../../../test/support/catalogue';
import { anIncident, aTrap } from '../../../../test/support/fieldBuilders';
import { launch, signedInPhone } from '../../../../test/support/phone/app';
import {
  fill,
  goBack,
  pickDay,
  see,
  shownText,
  tap,
} from '../../../../test/support/phone/gestures';
import { openFarmWithCatalogue, startRecord } from '../../../../test/support/phone/journeys';

const products = [
  aProduct({
    name: 'Doble',
    otherNames: ['Segador'],
    kinds: ['fungicide'],
    sheetUrl: 'https://example.com/sheet',
    uses: [
      aUse({ pest: 'Pulgones, Aphididae' }),
      aUse({
        pest: 'Roya, Puccinia spp.',
        doseMax: 3,
        safetyDays: 35,
        label: { conditions: 'Al ver pústulas.' },
      }),
      aUse({ crop: 'olive', pest: 'Repilo' }),
    ],
  }),
  aProduct({
    regNo: '2',
    name: 'Hierbas',
    kinds: ['herbicide'],
    use: { pest: 'Vallico', safetyDays: 3 },
  }),
  aProduct({ regNo: '3', name: 'Olivar', use: { crop: 'olive' } }),
  aProduct({
    regNo: '4',
    name: 'Viejo',
    status: 'withdrawn',
    withdrawnOn: '2027-01-10',
    saleUntil: '2027-04-10',
  }),
];

async function searchFor(text, rows = {}) {
  await openFarmWithCatalogue({ products, ...rows });
  await startRecord('Treatment');
  await fill('Product or pest', text);
}

test('a pest chosen first shows its own figures, skips its step and outlives going back', async () => {
  await searchFor('rust');

  await tap('Roya');
  expect(shownText()).toMatch(
    /1–3\sl\/ha.*Safety interval: 35 days.*2 applications left.*Against: Roya/,
  );
  await tap('Doble');
  await see('Step 4 of 5 · Dose');
  await goBack();

  expect(screen.getByRole('checkbox', { name: 'Roya' })).toBeChecked();
});

test('a row counts the applications left on the plot, and leads with the name last used', async () => {
  const lines = [aProductLine({ productName: 'Segador' })];
  await searchFor('', { records: [aTreatment({ date: '2027-05-01', lines })] });

  expect(shownText()).toMatch(/Segador.*1 application left.*Also: Doble/);
});

test('the filters keep one kind, and mark what would delay the harvest', async () => {
  await searchFor('');

  await tap('Filter and sort');
  await tap('Fungicide');
  await pickDay('I want to harvest on', '2027-06-10');
  await tap('Done');

  expect(await see('Could delay that harvest')).toBeOnTheScreen();
  expect(screen.queryByText('Hierbas')).not.toBeOnTheScreen();
});

test('a product for another crop says so, and can be recorded as sprayed, filled in', async () => {
  await searchFor('olivar');

  await tap('Not for this crop');
  await tap('It is already sprayed: record it');

  expect(await screen.findByDisplayValue('Olivar')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('3')).toBeOnTheScreen();
});

test('a withdrawn product shows when, and its last day of sale', async () => {
  await searchFor('viejo');

  expect(shownText()).toMatch(/Withdrawn on 10 Jan 2027.*Last day of sale: 10 Apr 2027/);
});

test('treating a trap’s incident starts on the trap’s pest', async () => {
  const trap = aTrap({ pest: 'Aphids' });
  const incidents = [anIncident({ trapId: trap.id, description: 'Over the threshold' })];
  await openFarmWithCatalogue({ products, traps: [trap], incidents });

  await tap('Incidents');
  await tap('Over the threshold');
  await tap('Treat');

  expect(await screen.findByRole('checkbox', { name: 'Pulgones' })).toBeChecked();
});

test('someone with no farm looks a product up, down to its label’s words and its sheet', async () => {
  const phone = await signedInPhone();
  await installCatalogue(phone, aRelease({ products }));
  launch(phone);

  await tap('Look up products');
  await fill('Product or pest', 'segador');
  await tap('Segador');
  await see('Repilo');
  await tap('Open the ministry’s sheet');
  await tap('Roya, Puccinia spp.');

  expect(await see('Al ver pústulas.')).toBeOnTheScreen();
  expect(phone.links.openInBrowser).toHaveBeenCalledWith('https://example.com/sheet');
});

test('from a plot’s page the search starts on its crop, and can change to any', async () => {
  await openFarmWithCatalogue({ products, plots: [aPlot({ name: 'North' })] });
  await tap('North');

  await tap('Look up products');
  await see('Hierbas');
  expect(screen.queryByText('Olivar')).not.toBeOnTheScreen();
  await tap('Soft wheat');
  await tap('All crops');

  expect(await see('Olivar')).toBeOnTheScreen();
});
