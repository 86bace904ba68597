import { aTrap, aTrapCount } from '../../../../test/support/fieldBuilders';
import { openFarm, rowsOn } from '../../../../test/support/phone/app';
import { fill, see, tap } from '../../../../test/support/phone/gestures';

test('a round takes one number a trap, and skips one left empty', async () => {
  const phone = await openFarm({ traps: ['a', 'b', 'c'].map((id) => aTrap({ id, name: id })) });
  await tap('Traps');
  await tap('Count the traps');

  await fill('Catches', '7');
  await tap('Next trap');
  await tap('Next trap');
  await fill('Catches', '0');
  await tap('Save');

  expect(rowsOn(phone, 'trap_counts')).toMatchObject([
    { trapId: 'a', count: 7 },
    { trapId: 'c', count: 0 },
  ]);
});

test('a new trap takes the pest and threshold of the last', async () => {
  const phone = await openFarm({ traps: [aTrap()] });

  for (const name of ['Traps', 'Add trap', 'Save']) await tap(name);

  expect(rowsOn(phone, 'traps').at(-1)).toMatchObject({
    name: 'Trap 2',
    pest: 'Olive fly',
    threshold: 20,
  });
});

test('a count over the threshold shows on Farm home, and starts an incident', async () => {
  const phone = await openFarm({ traps: [aTrap()], trap_counts: [aTrapCount({ count: 31 })] });
  await see('Olive fly over the threshold in North');

  for (const name of ['Open an incident', 'Severe', 'Save']) await tap(name);

  expect(rowsOn(phone, 'incidents')[0].description).toMatch(/Olive fly.*31 catches/);
});

test('a trap’s page gives the catches a day', async () => {
  await openFarm({
    traps: [aTrap()],
    trap_counts: [
      aTrapCount({ date: '2027-06-03' }),
      aTrapCount({ date: '2027-06-10', count: 14 }),
    ],
  });

  await tap('Traps');
  await tap('Gate trap');

  expect(await see('10 Jun 2027 · 2 a day')).toBeOnTheScreen();
});
