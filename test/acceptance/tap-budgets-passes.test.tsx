import { aMachine, aPerson, aPlot, aTreatment, aUse } from '../support/builders';
import { aProduct } from '../support/catalogue';
import { rowsOn } from '../support/phone/app';
import { countTaps, fill, see, tap } from '../support/phone/gestures';
import { openFarmWithCatalogue, startRecord } from '../support/phone/journeys';

const uses = ['poppy', 'wild oats'].flatMap((pest) => [
  aUse({ pest }),
  aUse({ pest, crop: 'barley', doseMin: 1.5, doseMax: 3, safetyDays: 35 }),
]);
const plot = (id, crop) => aPlot({ id, name: id, planting: { crop } });

async function openCerealFarm() {
  const phone = await openFarmWithCatalogue({
    products: [aProduct(), aProduct({ regNo: 'ES-00001', name: 'Herbicide', uses })],
    plots: [
      plot('north', 'soft-wheat'),
      plot('south', 'soft-wheat'),
      plot('hill', 'barley'),
      plot('dale', 'barley'),
    ],
    people: [aPerson()],
    machines: [aMachine({ tankCapacityL: '1500' })],
    records: [aTreatment({ date: '2027-03-01', applicatorId: 'applicator', machineId: 'sprayer' })],
  });
  phone.network.goOffline();
  return phone;
}

async function reviewPass() {
  await startRecord('Treatment');
  for (const name of ['Soft wheat: all 2', 'Barley: all 2', 'Next', 'Herbicide', 'poppy'])
    await tap(name);
  await see(/Allowed on every crop: 1.5–2/);
  await fill('Dose', '1.5');
  await tap('Next');
}

async function save() {
  await tap('Save');
  await see('Saved in campaign 2027');
}

test('one herbicide over all wheat and barley takes 9 taps, of a budget of 10', async () => {
  const phone = await openCerealFarm();

  const taps = await countTaps(() => reviewPass().then(save));

  expect(taps).toBe(9);
  expect(rowsOn(phone, 'records').filter(({ jobId }) => jobId)).toMatchObject([
    { crop: 'soft-wheat', tankVolumeL: '1000', lines: [{ totalProduct: '7.5', safetyDays: 21 }] },
    { crop: 'barley', tankVolumeL: '1000', lines: [{ totalProduct: '7.5', safetyDays: 35 }] },
  ]);
});

test('a foliar feed in the tank takes 4 more, and is warned of like any fertiliser', async () => {
  const phone = await openCerealFarm();
  await reviewPass();

  const taps = await countTaps(async () => {
    for (const name of ['Add another product', 'Add a foliar feed', 'Urea 46%']) await tap(name);
    await fill('Dose', '5');
    await tap('Next');
  });
  await see('37.5 kg');
  await tap('Save');
  await see('Nitrogen in a closed period');
  await tap('Save anyway');
  await see('Saved in campaign 2027');

  expect(taps).toBe(4);
  expect(rowsOn(phone, 'records').at(-1)).toMatchObject({
    method: 'foliar',
    dose: '5',
    areaHa: '10',
    operatorId: 'applicator',
    confirmations: [expect.anything()],
  });
});
