import { closeCampaign, reopenCampaign } from '../../app/src/database/saveCampaigns';
import { answer, expectEverywhere, save, startWith, syncAll, versionOn } from './jobFarm';

const lastYear = { farmId: 'farm', year: 2026 };

describe('a job with a part in a campaign that another phone closes', () => {
  const start = 'urea 1 December, urea 2';
  const edited = 'urea 3 December, urea 4, iron 5';

  async function refuse(version) {
    const farm = await startWith(start);
    closeCampaign(farm.first.local, lastYear);
    save(farm.second, version);
    await syncAll(farm.first, farm.second, farm.first);
    expect(versionOn(farm.first)).toBe(start);
    return farm;
  }

  test.each([edited, ''])('is as it was once the refused "%s" is discarded', async (version) => {
    const farm = await refuse(version);

    answer(farm.second, false);

    await expectEverywhere(start, farm);
  });

  test('takes the whole edit when the campaign reopens', async () => {
    const farm = await refuse(edited);

    reopenCampaign(farm.first.local, lastYear);
    await farm.first.sync();

    await expectEverywhere(edited, farm);
  });

  test('keeps the edit of its open parts when it is saved again', async () => {
    const farm = await refuse(edited);

    save(farm.second, edited);

    await expectEverywhere('urea 1 December, urea 4, iron 5', farm);
  });

  test('keeps that part through a conflict over the others', async () => {
    const farm = await startWith(start);
    closeCampaign(farm.first.local, lastYear);
    await syncAll(farm.first, farm.second);
    save(farm.first, 'urea 4, iron 5');
    save(farm.second, 'urea 6');
    await syncAll(farm.first, farm.second);

    answer(farm.second, true);

    await expectEverywhere('urea 1 December, urea 6', farm);
  });
});

test('parts added to a job with no open one meet the other phone’s in a conflict', async () => {
  const farm = await startWith('urea 1 December, urea 2');
  closeCampaign(farm.first.local, lastYear);
  save(farm.first, '');
  await syncAll(farm.first, farm.second);
  save(farm.first, 'urea 1 December, iron 3');
  save(farm.second, 'urea 1 December, zinc 4');
  await syncAll(farm.first, farm.second);

  answer(farm.second, true);

  await expectEverywhere('urea 1 December, zinc 4', farm);
});
