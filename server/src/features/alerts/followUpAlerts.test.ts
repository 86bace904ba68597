import { aPlot } from '../../../../test/support/builders';
import { anIncident } from '../../../../test/support/fieldBuilders';
import {
  creationOf,
  editOf,
  newRecommendation,
  startServerWithFarm,
} from '../../../../test/support/serverFarm';
import { updateFarmState } from '../../database/queries/farmStates';
import { linkAdvisor } from '../../database/queries/members';
import { findRow } from '../../database/queries/rows';

const newIncident = (fields) => creationOf('incidents', anIncident(fields));

async function startFarm() {
  const farm = await startServerWithFarm();
  const { server, advisor } = farm;
  await advisor.put('/me/push-token', { token: 'phone' });

  async function mailTo(name) {
    await server.runJobs();
    return server.mailer.sent.filter(({ to }) => to === `${name}@example.com`);
  }
  return { ...farm, mailTo };
}

describe('a decline', () => {
  async function startWithAdvice() {
    const farm = await startFarm();
    const advice = newRecommendation();
    await farm.advisor.push(advice);
    return { ...farm, declined: editOf(advice, { state: 'declined', declinedBecause: 'Rain' }) };
  }

  test('alerts its advisor once, with the reason', async () => {
    const { server, owner, declined, mailTo } = await startWithAdvice();

    await owner.push(declined);
    await owner.push(declined, editOf(declined, { declinedBecause: 'Wind' }));

    expect(await mailTo('advisor')).toMatchObject([
      { subject: 'owner declined your recommendation for La Vega' },
    ]);
    expect(server.pushSender.sent).toMatchObject([
      { body: 'Sample 25 EC\nRain', data: { recommendationId: declined.rowId } },
    ]);
  });

  test('that is replayed after a restore alerts nobody', async () => {
    const { server, owner, declined, mailTo } = await startWithAdvice();
    updateFarmState(server.db, 'farm', { hasLostHistory: true });

    await owner.push({ ...declined, replayed: true });

    expect(findRow(server.db, 'recommendations', declined.rowId).body.state).toBe('declined');
    expect(await mailTo('advisor')).toEqual([]);
  });

  test('does not alert the farm’s other advisors', async () => {
    const { server, signIn, owner, declined, mailTo } = await startWithAdvice();
    linkAdvisor(
      server.db,
      'farm',
      (await signIn('other@example.com', { role: 'advisor' })).user.id,
    );

    await owner.push(declined);

    expect(await mailTo('other')).toEqual([]);
  });

  test('does not reach an advisor who has left', async () => {
    const { owner, advisor, declined, mailTo } = await startWithAdvice();
    await advisor.post('/farms/farm/leave');

    await owner.push(declined);

    expect(await mailTo('advisor')).toEqual([]);
  });
});

describe('a severe incident', () => {
  test('alerts the advisor with its farm and plot, and the push opens it', async () => {
    const { server, owner, mailTo } = await startFarm();
    const incident = newIncident({ severity: 3 });

    await owner.push(creationOf('plots', aPlot()), incident);

    expect(await mailTo('advisor')).toMatchObject([
      { subject: 'Severe incident on La Vega, entered by owner' },
    ]);
    expect(server.pushSender.sent).toMatchObject([
      { body: 'North: Aphids on the ears', data: { incidentId: incident.rowId } },
    ]);
  });

  test('alerts when it becomes severe, and only the first time', async () => {
    const { owner, mailTo } = await startFarm();
    const mild = newIncident({ severity: 1 });
    await owner.push(mild);
    expect(await mailTo('advisor')).toEqual([]);

    const severe = editOf(mild, { severity: 3 });
    const eased = editOf(severe, { severity: 2 });
    await owner.push(severe, eased, editOf(eased, { severity: 3 }));

    expect(await mailTo('advisor')).toHaveLength(1);
  });

  test('that is replayed after a restore alerts nobody', async () => {
    const { server, owner, mailTo } = await startFarm();
    const incident = newIncident({ severity: 3 });
    updateFarmState(server.db, 'farm', { hasLostHistory: true });

    await owner.push({ ...incident, replayed: true });

    expect(findRow(server.db, 'incidents', incident.rowId).body.severity).toBe(3);
    expect(await mailTo('advisor')).toEqual([]);
  });

  test('that is entered closed alerts nobody', async () => {
    const { owner, mailTo } = await startFarm();

    await owner.push(newIncident({ severity: 3, status: 'closed' }));

    expect(await mailTo('advisor')).toEqual([]);
  });

  test('that the advisor enters does not alert the farmer', async () => {
    const { advisor, mailTo } = await startFarm();

    await advisor.push(newIncident({ severity: 3 }));

    expect(await mailTo('owner')).toEqual([]);
  });
});
