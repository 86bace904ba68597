import { aUse } from '../../../../test/support/builders';
import { aProduct } from '../../../../test/support/catalogue';
import { rowsOn } from '../../../../test/support/phone/app';
import { fill, goBack, shownText, tap, tapEach } from '../../../../test/support/phone/gestures';
import { openFarmWithCatalogue, startRecord } from '../../../../test/support/phone/journeys';

const products = [
  aProduct({
    regNo: '24143',
    otherNames: ['Can 25'],
    uses: [aUse(), aUse({ pest: 'thrips', safetyDays: 28 }), aUse({ pest: 'rust' })],
  }),
];

async function startTreatment() {
  const phone = await openFarmWithCatalogue({ products });
  await startRecord('Treatment');
  return () => rowsOn(phone, 'records')[0].lines;
}

test('pests are ticked and changed, the can is named, and the product chosen again has one line', async () => {
  const savedLines = await startTreatment();
  await tapEach('Sample 25 EC', 'Choose several pests', 'aphids', 'thrips', 'Next');
  await fill('Dose', '1.5');
  await tapEach('Other name', 'Can 25', 'Change pests', 'aphids', 'Next', 'Next');

  await tapEach('Add another product', 'Sample 25 EC', 'rust');
  expect(shownText()).toMatch('Sample 25 EC is already in this mix');
  await tapEach('Next', 'Save', /^Can 25 · /);

  expect(shownText()).toMatch('thrips; rust');
  expect(savedLines()).toMatchObject([{ productName: 'Can 25', doseValue: '1.5', safetyDays: 28 }]);
});

test('Save offers to record a blocked dose as applied, and a shorter interval must be stood by', async () => {
  const savedLines = await startTreatment();
  await tapEach('Sample 25 EC', 'thrips');
  await fill('Dose', '1.5');
  await tapEach('Next', 'Sample 25 EC');
  await fill('Dose', '2.5');
  await goBack();

  await tapEach('Save', 'Record it as already applied');
  expect(shownText()).toMatch('The catalogue has it: Sample 25 EC, 24143');
  await tapEach('Next', 'Not applicable', 'Next');
  expect(shownText()).toMatch('Choose which interval holds.');
  await tapEach('Keep my answer', 'Next', 'Save');

  expect(savedLines()).toMatchObject([
    {
      pest: 'thrips',
      doseValue: '2.5',
      safetyDays: 'not-applicable',
      origin: { reason: 'applied-outside-label' },
    },
  ]);
});

test('a typed number leads back into the catalogue', async () => {
  const savedLines = await startTreatment();
  await tap('My product is not listed');
  await fill('Registration number', '24.143');
  await tapEach('Choose it from the catalogue', 'thrips');
  await fill('Dose', '1.5');
  await tapEach('Next', 'Save');

  expect(savedLines()).toMatchObject([
    { regNo: '24143', safetyDays: 28, origin: { kind: 'catalogue' } },
  ]);
});
