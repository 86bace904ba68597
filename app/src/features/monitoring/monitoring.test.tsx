import { aTrap, aTrapCount } from '../../../../test/support/fieldBuilders';
import { openFarm, rowsOn } from '../../../../test/support/phone/app';
import { fill, pickDay, see, tap } from '../../../../test/support/phone/gestures';

test('a round takes one whole number a trap, and skips one left empty', async () => {
  const phone = await openFarm({ traps: ['a', 'b', 'c'].map((id) => aTrap({ id, name: id })) });
  await tap('Farm');
  await tap('Traps');
  await tap('Count the traps');

  await fill('Catches', '7,5');
  await tap('Next trap');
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

  for (const name of ['Farm', 'Traps', 'Add trap', 'Save']) await tap(name);

  expect(rowsOn(phone, 'traps').at(-1)).toMatchObject({
    name: 'Trap 2',
    pest: 'Olive fly',
    threshold: 20,
  });
});

test('a count over the threshold shows on Farm home, and starts an incident', async () => {
  const phone = await openFarm({ traps: [aTrap()], trap_counts: [aTrapCount({ count: 31 })] });
  await tap('Olive fly · North');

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

  await tap('Farm');
  await tap('Traps');
  await tap('Gate trap');

  expect(await see('10 Jun 2027 · 2 a day')).toBeOnTheScreen();
});

test('a count is refused while empty, and questioned for a future day or a second time', async () => {
  const phone = await openFarm({ traps: [aTrap()], trap_counts: [aTrapCount({ count: 5 })] });
  for (const name of ['Farm', 'Traps', 'Gate trap', 'Add a count', 'Save']) await tap(name);
  await see('Enter the catches, or 0 if there are none.');

  await fill('Catches', '7');
  await pickDay('Date', '2027-07-10');
  for (const name of ['Save', 'Correct it']) await tap(name);

  await pickDay('Date', '2027-06-10');
  await tap('Save');
  await see(/Gate trap: from 5 to 7/);
  await tap('Replace');

  expect(rowsOn(phone, 'trap_counts')).toMatchObject([{ date: '2027-06-10', count: 7 }]);
});

test('a trap is deleted with its counts, and no other’s', async () => {
  const phone = await openFarm({
    traps: [aTrap(), aTrap({ id: 'well', name: 'Well trap' })],
    trap_counts: [aTrapCount(), aTrapCount({ date: '2027-06-03' }), aTrapCount({ trapId: 'well' })],
  });

  for (const name of ['Farm', 'Traps', 'Gate trap', 'Delete trap']) await tap(name);
  await see(/Its 2 counts are deleted too/);
  await tap('Delete trap');

  expect(rowsOn(phone, 'traps')).toMatchObject([{ id: 'well' }]);
  expect(rowsOn(phone, 'trap_counts')).toMatchObject([{ trapId: 'well' }]);
});
