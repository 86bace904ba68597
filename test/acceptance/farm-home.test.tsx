import { aMachine, aPerson, aTreatment, aUse, saved } from '../support/builders';
import { aProduct } from '../support/catalogue';
import { aTrap, aTrapCount } from '../support/fieldBuilders';
import { countTaps, see, tap } from '../support/phone/gestures';
import { openFarmWithCatalogue, threePlots } from '../support/phone/journeys';
import { newRecommendation } from '../support/serverFarm';

const advisedUntil = (until) => saved({ ...newRecommendation().body, until });

test('two recommendations take one line, and confirming one takes 4 taps, of a budget of 4', async () => {
  await openFarmWithCatalogue({
    products: [aProduct({ uses: [aUse({ maxApps: 5 })] })],
    plots: threePlots(),
    people: [aPerson()],
    machines: [aMachine()],
    records: [aTreatment({ date: '2027-03-01', applicatorId: 'applicator', machineId: 'sprayer' })],
    recommendations: [advisedUntil('2027-06-25'), advisedUntil('2027-06-20')],
  });
  await see('2 open recommendations');

  const taps = await countTaps(async () => {
    for (const name of ['Apply by 20 June', 'Apply by 25 June', 'I have applied it', 'Save'])
      await tap(name);
    await see('Saved in campaign 2027');
  });

  expect(taps).toBe(4);
});

test('two traps over their threshold take one line, which leads to them all', async () => {
  await openFarmWithCatalogue({
    traps: [aTrap(), aTrap({ id: 'well', name: 'Well trap', pest: 'Moth' })],
    trap_counts: [aTrapCount({ count: 31 }), aTrapCount({ trapId: 'well', count: 40 })],
  });

  await tap('2 traps are over their threshold');

  expect(await see('Well trap')).toBeOnTheScreen();
});
