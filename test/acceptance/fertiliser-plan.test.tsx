import { aFertiliserPlan, aPlot } from '../support/builders';
import { openFarm } from '../support/phone/app';
import { fill, see, tap } from '../support/phone/gestures';
import { startRecord } from '../support/phone/journeys';

async function startPlan(crop, expectedYield) {
  await openFarm({ plots: [aPlot({ planting: { crop } })] });
  await startRecord('More');
  await tap('Fertiliser plan');
  await tap('Previous crop');
  await fill('Search', 'Barley');
  await tap(/^Barley$/);
  await fill('Expected yield', expectedYield);
}

test('olives’ worksheet waits for a choice of source, and counts a credit once it is accepted', async () => {
  await startPlan('oil-olive', '8000');
  await see(/The sources disagree/);

  await tap('MAPA: 17.5');
  await see(/^140\sN · 36\sP₂O₅ · 180/);
  await tap('Mineral N in the soil');
  await fill('Mineral N measured', '100');
  await tap('Save');
  await see('Saved in campaign 2027');

  expect(await see(/^125\sN · 36\sP₂O₅/)).toBeOnTheScreen();
});

test('a technician’s plan is typed as its three needs', async () => {
  await startPlan('soft-wheat', '4200');

  await tap('I have the figures');
  await fill('N', '120');
  await fill('P₂O₅', '60');
  await tap('Save');
  await see('Saved in campaign 2027');

  expect(await see(/^120\sN · 60\sP₂O₅ · 0/)).toBeOnTheScreen();
});

test('urea on wheat in June, and over its plan, is saved after two warnings', async () => {
  await openFarm({ records: [aFertiliserPlan({ date: '2026-10-01', n: '100' })] });
  await startRecord('Fertiliser');
  await tap('Product or manure');
  await fill('Search', 'urea');
  await tap('Urea 46%');
  await fill('Dose', '300');
  await tap('Method');
  await tap('Broadcast');

  await tap('Save');
  await see('Nitrogen in a closed period');
  await tap('Save anyway');
  await see(/138\skg N\/ha in this cycle, against 100 planned/);
  await tap('Save anyway');

  expect(await see('Saved in campaign 2027')).toBeOnTheScreen();
});
