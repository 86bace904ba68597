import { bodyOf } from '@notebook/domain/values/saved';

import { countUnsent } from '../../app/src/database/queries/outbox';
import { noPhotoEdits } from '../../app/src/database/queries/photos';
import { piecesOf, readStuckWork } from '../../app/src/database/queries/stuckWork';
import { deleteJob, saveJob } from '../../app/src/database/saveJob';
import { discardChanges, keepOverServers } from '../../app/src/sync/decisions';
import { aFertiliser } from '../support/builders';
import { startSharedFarm } from './faultyPhone';

/** A version is written "urea 10, potash 20". A part that ends in "December" is of 2026. */
function partsOf(version) {
  return version.split(', ').map((text) => {
    const [product, dose, month] = text.split(' ');
    return bodyOf(aFertiliser({ product, dose, date: month ? '2026-12-28' : '2027-01-01' }));
  });
}

export const inOrder = (version) => version.split(', ').sort().join(', ');
export const saltsOn = (phone) => phone.rows('records').filter(({ type }) => type === 'fertiliser');

export function versionOn(phone) {
  const texts = saltsOn(phone).map(
    ({ product, dose, date }) => `${product} ${dose}${date < '2027' ? ' December' : ''}`,
  );
  return inOrder(texts.join(', '));
}

/** The empty version deletes the job. */
export function save(phone, version, { seen = saltsOn(phone)[0], added = [] } = {}) {
  if (version === '') return deleteJob(phone.local, seen);
  const edit = { farmId: 'farm', id: seen?.id, baseRevision: seen?.revision };
  saveJob(phone.local, { ...edit, parts: partsOf(version), photos: { ...noPhotoEdits, added } });
}

export async function syncAll(...phones) {
  for (const phone of phones) await phone.sync();
}

export async function startWith(version) {
  const { server, farmer, advisor } = await startSharedFarm();
  save(farmer, version);
  await syncAll(farmer, advisor);
  return { server, first: farmer, second: advisor };
}

const questionsOn = ({ db }) => readStuckWork(db).flatMap(piecesOf);

export function answer(phone, keepsMine) {
  expect(questionsOn(phone)).toHaveLength(1);
  const change = questionsOn(phone)[0].changes.at(-1);
  if (keepsMine) keepOverServers(phone.local, change, change.obstacle.current);
  else discardChanges(phone.local, [change]);
}

export async function expectEverywhere(version, { first, second }) {
  await syncAll(second, first, second);
  expect([first, second].map(versionOn)).toEqual([inOrder(version), inOrder(version)]);
  expect([first, second].map(({ db }) => countUnsent(db))).toEqual([0, 0]);
}
