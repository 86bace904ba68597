import { shapesFingerprint } from '@notebook/domain/rows/defaults';

import { editOf, newRecommendation, startServerWithFarm } from '../../../test/support/serverFarm';

const useOf = ({ body }) => body.lines[0].origin.use;

/** A server that stored a recommendation before a use had `splitDose`, and was then upgraded. */
async function upgradeWithOldRecommendation(fields = {}) {
  const { server, owner, advisor } = await startServerWithFarm();
  const recommendation = newRecommendation();
  Object.assign(recommendation.body, fields);
  await advisor.push(recommendation);

  server.db.$client.exec(`
    UPDATE recommendations SET body = json_remove(body, '$.lines[0].origin.use.splitDose');
    UPDATE log SET entry = json_remove(entry, '$.body.lines[0].origin.use.splitDose');
    UPDATE filled_shapes SET fingerprint = 'of older shapes'`);
  await server.restart();
  return { owner, recommendation };
}

test('an old log entry is served with a new field’s default, and its text as typed', async () => {
  const { owner, recommendation } = await upgradeWithOldRecommendation({
    reason: 'Pulgón "verde" \\ 🐛\nen la cañada \ud83d',
  });

  expect((await owner.pull()).entries.at(-1).body).toEqual(recommendation.body);
});

test('the farmer declines an old recommendation, since a default changes no advice', async () => {
  const { owner, recommendation } = await upgradeWithOldRecommendation();

  expect(await owner.push(editOf(recommendation, { state: 'declined' }))).toMatchObject([
    { outcome: 'applied' },
  ]);
});

test('a pushed body that lacks a new field is stored with its default', async () => {
  const { advisor } = await startServerWithFarm();
  const recommendation = newRecommendation();
  delete useOf(recommendation).splitDose;

  await advisor.push(recommendation);

  expect(useOf((await advisor.pull()).entries.at(-1)).splitDose).toBe(false);
});

test('a page of the log says which shapes its bodies have', async () => {
  const { owner } = await startServerWithFarm();

  expect((await owner.pull()).shapes).toBe(shapesFingerprint);
});
