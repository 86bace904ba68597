import { loseFarm } from '../../app/src/sync/lostFarms';
import { createFaultyPhone, startSharedFarm } from './faultyPhone';
import { answer, expectEverywhere, inOrder, save, startWith, syncAll, versionOn } from './jobFarm';

test.each([true, false])(
  'a job edited on a restored server ends whole (mine: %s)',
  async (keepsMine) => {
    const farm = await startWith('urea 1, potash 2');
    const backup = await farm.server.backUp();
    save(farm.second, 'urea 1, potash 2, iron 3');
    save(farm.second, 'potash 2, iron 3');
    await farm.second.sync();
    await farm.server.restore(backup);
    for (const phone of [farm.first, farm.second]) await phone.signIn();
    save(farm.first, 'urea 1, potash 2, zinc 4');
    await syncAll(farm.first, farm.second);

    answer(farm.second, keepsMine);

    await expectEverywhere(keepsMine ? 'potash 2, iron 3' : 'urea 1, potash 2, zinc 4', farm);
  },
);

test('a later save of a job does not get past the conflict of an earlier one', async () => {
  const farm = await startWith('urea 1, potash 2');
  const backup = await farm.server.backUp();
  for (const version of ['urea 1, potash 2, iron 3', 'iron 3', 'iron 4']) save(farm.first, version);
  save(farm.second, 'urea 5, potash 2');
  await syncAll(farm.first, farm.second);
  await farm.server.restore(backup);
  const newPhone = await createFaultyPhone(farm.server, farm.first.user.email);
  await newPhone.sync();
  save(newPhone, 'urea 6, potash 2');

  await farm.second.signIn();
  await syncAll(newPhone, farm.second, newPhone);

  expect(versionOn(newPhone)).toBe(inOrder('urea 6, potash 2'));
});

test('the deletion of a job that a restore lost waits for the job to come back', async () => {
  const { server, farmer, advisor } = await startSharedFarm();
  const backup = await server.backUp();
  save(farmer, 'urea 1, potash 2');
  await syncAll(farmer, advisor);
  save(advisor, '');
  loseFarm(advisor, 'farm');
  await server.restore(backup);

  for (const phone of [advisor, farmer]) await phone.signIn().then(() => phone.sync());

  await expectEverywhere('', { first: farmer, second: advisor });
});

test('a waiting save that another phone brings back leaves no part of itself behind', async () => {
  const { server, first, second } = await startWith('urea 1, potash 2');
  const third = await createFaultyPhone(server, first.user.email);
  await third.sync();
  const backup = await server.backUp();
  const comeBack = (phone) => phone.signIn().then(() => phone.sync());
  save(second, 'urea 5, potash 6, iron 7');
  save(third, 'urea 3, potash 4');
  await syncAll(third, first);
  await server.restore(backup);
  for (const phone of [second, third]) await comeBack(phone);
  await server.restore(backup);

  for (const phone of [first, third]) await comeBack(phone);

  expect(versionOn(third)).toBe(inOrder('urea 5, potash 6, iron 7'));
});
