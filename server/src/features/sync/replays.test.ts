import { aCampaign, anIrrigation } from '../../../../test/support/builders';
import { aMessage, aRecommendation } from '../../../../test/support/fieldBuilders';
import { creationOf, startServerWithFarm } from '../../../../test/support/serverFarm';

const asTheAdvisors = (change) => ({ ...change, replayed: true, editorId: 'advisor' });

async function ownerAfterRestore() {
  const { server, signIn } = await startServerWithFarm();
  await server.restore(await server.backUp());
  return signIn('owner@example.com');
}

test('nobody can name another editor on a farm that was never restored', async () => {
  const { owner } = await startServerWithFarm();

  const [result] = await owner.push(asTheAdvisors(creationOf('records', anIrrigation())));

  expect(result.reason).toBe('not-allowed');
});

test.each([
  ['messages', aMessage()],
  ['recommendations', aRecommendation()],
])('nobody can replay another person’s %s', async (table, row) => {
  const owner = await ownerAfterRestore();

  const [result] = await owner.push(asTheAdvisors(creationOf(table, row)));

  expect(result.reason).toBe('not-allowed');
});

test('an advisor cannot reopen a campaign in the owner’s name', async () => {
  const { server, owner, signIn } = await startServerWithFarm();
  const closing = creationOf('campaigns', aCampaign({ year: 2026, status: 'closed' }));
  await owner.push(closing);
  await server.restore(await server.backUp());
  const advisor = await signIn('advisor@example.com');

  const [result] = await advisor.push({
    ...creationOf('campaigns', aCampaign({ year: 2026 })),
    baseRevision: closing.revision,
    replayed: true,
    editorId: owner.user.id,
  });

  expect(result.reason).toBe('not-allowed');
});
