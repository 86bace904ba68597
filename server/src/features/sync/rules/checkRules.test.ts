import { readMarkerIdOf } from '@notebook/domain/messages/message';

import { aCampaign, aFarm, anIrrigation, saved } from '../../../../../test/support/builders';
import {
  answerTo,
  creationOf,
  deletionOf,
  editOf,
  newMessage,
  newPhoto,
  newRecommendation,
  newSignature,
  startServerWithFarm,
} from '../../../../../test/support/serverFarm';
import { linkAdvisor } from '../../../database/queries/members';

function saying({ body, ...change }, ofSigner) {
  return { ...change, body: { ...body, signer: { ...body.signer, ...ofSigner } } };
}

const newRecord = (date) => creationOf('records', anIrrigation({ date }));

describe('a closed campaign', () => {
  async function startWithClosedCampaign() {
    const { owner, advisor, campaign } = await startServerWithFarm();
    const inside = newRecord('2027-12-31');
    const outside = newRecord('2028-01-01');
    const closed = editOf(campaign, { status: 'closed' });
    await owner.push(inside, outside, closed);
    return { owner, advisor, inside, outside, closed };
  }

  test.each([
    ['a new record', () => newRecord('2027-01-01')],
    ['an edit', ({ inside }) => editOf(inside, { m3: '1' })],
    ['a deletion', ({ inside }) => deletionOf(inside)],
    ['a record moved out', ({ inside }) => editOf(inside, { date: '2028-01-01' })],
    ['a record moved in', ({ outside }) => editOf(outside, { date: '2027-12-31' })],
    ['a photo of one of its records', ({ inside }) => newPhoto(inside.rowId).change],
  ])('refuses %s, even from the owner', async (_what, makeChange) => {
    const farm = await startWithClosedCampaign();

    expect(await answerTo(farm.owner, makeChange(farm))).toBe('campaign-closed');
  });

  test('lets a refused record through once the owner reopens it', async () => {
    const { owner, closed } = await startWithClosedCampaign();
    const late = newRecord('2027-06-01');

    const results = await owner.push(late, editOf(closed, { status: 'open' }), late);

    expect(results.map((result) => result.outcome)).toEqual(['refused', 'applied', 'applied']);
  });

  test('is reopened only by the owner', async () => {
    const { owner, advisor, closed } = await startWithClosedCampaign();

    expect(await answerTo(advisor, editOf(closed, { status: 'open' }))).toBe('not-allowed');
    expect(await answerTo(owner, editOf(closed, { status: 'open' }))).toBe('applied');
  });
});

describe('rows with derived ids', () => {
  test.each([
    ['a second farm row', creationOf('farms', aFarm({ id: 'other' }))],
    ["another year's campaign id", creationOf('campaigns', aCampaign({ id: 'farm-2030' }))],
    ["another farm's campaign id", creationOf('campaigns', aCampaign({ farmId: 'other' }))],
  ])('%s is not allowed', async (_what, change) => {
    const { owner } = await startServerWithFarm();

    expect(await answerTo(owner, change)).toBe('not-allowed');
  });

  test('no change deletes the farm', async () => {
    const { advisor, farm } = await startServerWithFarm();

    expect(await answerTo(advisor, deletionOf(farm))).toBe('not-allowed');
  });

  test('a read marker is set only by its reader', async () => {
    const { owner, advisor } = await startServerWithFarm();
    const id = readMarkerIdOf('farm', owner.user.id);
    const marker = creationOf('read_markers', saved({ id, upToSerial: 9 }));

    expect(await answerTo(advisor, marker)).toBe('not-allowed');
    expect(await answerTo(owner, marker)).toBe('applied');
  });
});

describe('authorship', () => {
  test.each([
    ['message', newMessage],
    ['signature', newSignature],
    ['recommendation', newRecommendation],
  ])("an advisor's %s is deleted by nobody else", async (_what, makeChange) => {
    const { server, signIn, owner, advisor } = await startServerWithFarm();
    const colleague = await signIn('colleague@example.com', { role: 'advisor' });
    linkAdvisor(server.db, 'farm', colleague.user.id);
    const change = makeChange();
    await advisor.push(change);

    expect(await answerTo(owner, deletionOf(change))).toBe('not-allowed');
    expect(await answerTo(colleague, deletionOf(change))).toBe('not-allowed');
    expect(await answerTo(advisor, deletionOf(change))).toBe('applied');
  });

  test.each([
    ['signs', newSignature],
    ['recommends', newRecommendation],
  ])('an owner %s only with the role of advisor', async (_what, makeChange) => {
    const { owner } = await startServerWithFarm();
    expect(await answerTo(owner, makeChange())).toBe('not-allowed');

    await owner.patch('/me', { role: 'advisor' });

    expect(await answerTo(owner, makeChange())).toBe('applied');
  });

  test.each([
    ['signature', newSignature],
    ['recommendation', newRecommendation],
  ])('an owner’s %s may not say that it is a linked advisor’s', async (_what, makeChange) => {
    const { owner } = await startServerWithFarm();
    await owner.patch('/me', { role: 'advisor' });

    expect(await answerTo(owner, saying(makeChange(), { byOwner: false }))).toBe('not-allowed');
    expect(await answerTo(owner, saying(makeChange(), { byOwner: true }))).toBe('applied');
  });

  test('the farmer may decline a recommendation, but not alter its advice', async () => {
    const { owner, advisor } = await startServerWithFarm();
    const advice = saying(newRecommendation(), { byOwner: false });
    await advisor.push(advice);
    const declined = { state: 'declined', declinedBecause: 'Rain' };

    expect(await answerTo(owner, editOf(advice, { ...declined, areaHa: '1' }))).toBe('not-allowed');
    expect(await answerTo(owner, editOf(advice, declined))).toBe('applied');
  });
});
