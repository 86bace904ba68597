import { bodyOf } from '@notebook/domain/values/saved';
import { createHash, randomBytes, randomUUID } from 'node:crypto';

import { linkAdvisor, setRole } from '../../server/src/database/queries/members';
import { aCampaign, aFarm, saved } from './builders';
import { aRecommendation } from './fieldBuilders';
import { startTestServer } from './testServer';

// For tests that speak the sync protocol to the server directly, with no phone.

/** The change that creates a row from the builders. */
export function creationOf(table, row) {
  return {
    revision: randomUUID(),
    baseRevision: null,
    table,
    rowId: row.id,
    body: bodyOf(row),
    deleted: false,
    updatedAt: row.updatedAt,
    serial: null,
  };
}

export function editOf(change, fields = {}) {
  const body = { ...change.body, ...fields };
  return { ...change, revision: randomUUID(), baseRevision: change.revision, body };
}

export function deletionOf(change) {
  return { ...editOf(change), deleted: true };
}

export function newMessage(fields = {}) {
  const usual = { text: 'Mildew risk', isAlert: false, sentAt: '2027-06-15T08:00:00.000Z' };
  return creationOf('messages', saved({ ...usual, ...fields }));
}

export function newSignature() {
  const { signer } = aRecommendation();
  const signed = { treatmentId: 'treatment', date: '2027-06-01', plotIds: ['north'], lines: [] };
  return creationOf('signatures', saved({ ...signed, signer, signedSprayRate: null }));
}

export function newRecommendation() {
  return creationOf('recommendations', aRecommendation());
}

/** A photo row, with bytes that start as a JPEG does. */
export function newPhoto(subjectId = 'record') {
  const bytes = Buffer.concat([Buffer.from('ffd8ffe000104a4649460001', 'hex'), randomBytes(2000)]);
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  const row = saved({ subjectTable: 'records', subjectId, sha256, width: 800, height: 600 });
  return { change: creationOf('photos', row), bytes, sha256, url: `/farms/farm/photos/${sha256}` };
}

/** Adds `push` and `pull` on the farm whose id is "farm" to someone who is signed in. */
export function onTheFarm(caller) {
  return {
    ...caller,
    async push(...changes) {
      const reply = await caller.post('/farms/farm/changes', { cursor: null, changes });
      expect(reply.status).toBe(200);
      return reply.body.results;
    },
    async pull(after?: string) {
      return (await caller.get(`/farms/farm/changes${after ? `?after=${after}` : ''}`)).body;
    },
  };
}

/** Why the server refused the change, or else its outcome. */
export async function answerTo(member, change) {
  const [result] = await member.push(change);
  return result.reason ?? result.outcome;
}

/** A server with one farm, its 2027 campaign, its owner and a linked advisor. */
export async function startServerWithFarm(options = {}) {
  const server = await startTestServer(options);
  const signIn = async (email, profile?) => onTheFarm(await server.signIn(email, profile));
  const owner = await signIn('owner@example.com');
  const advisor = await signIn('advisor@example.com', { role: 'advisor' });

  const farm = creationOf('farms', aFarm());
  const campaign = creationOf('campaigns', aCampaign());
  await owner.push(farm, campaign);
  linkAdvisor(server.db, 'farm', advisor.user.id);

  return { server, signIn, owner, advisor, farm, campaign };
}

/** The same farm, with a worker and a guest whose last day is 30 June 2027. */
export async function startServerWithEveryRole() {
  const started = await startServerWithFarm();
  const worker = await started.signIn('worker@example.com');
  // An advisor's account, which must give a guest nothing.
  const guest = await started.signIn('guest@example.com', { role: 'advisor' });
  setRole(started.server.db, 'farm', worker.user.id, 'worker');
  setRole(started.server.db, 'farm', guest.user.id, 'guest', '2027-06-30');
  return { ...started, worker, guest };
}
