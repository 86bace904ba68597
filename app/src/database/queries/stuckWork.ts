import { groupBy } from '@notebook/domain/values/groupBy';

import type { Database } from '../../services/databases';
import type { UnsentPhoto } from '../tables/unsentPhotos';
import { readChangesToReview, type StuckChange } from './outbox';
import { readStuckPhotos } from './unsentPhotos';

/** Changes and photo files of one farm, which wait for a decision. */
export type StuckWork = { farmId: string; changes: StuckChange[]; photos: UnsentPhoto[] };

/** One for each farm that has any. */
export function readStuckWork(db: Database): StuckWork[] {
  const changes = groupBy(readChangesToReview(db), ({ farmId }) => farmId);
  const photos = groupBy(readStuckPhotos(db), ({ farmId }) => farmId);
  return pairUp(changes, photos).map(({ key, ...work }) => ({ farmId: key, ...work }));
}

/** Splits it into the pieces that are counted: a row or job with its versions, or a photo with its file. */
export function piecesOf({ farmId, changes, photos }: StuckWork): (StuckWork & { key: string })[] {
  const files = groupBy(photos, ({ sha256 }) => sha256);
  return pairUp(
    groupBy(changes, ({ pieceOfWork }) => pieceOfWork),
    files,
  ).map((piece) => ({ farmId, ...piece }));
}

function pairUp(changes: Map<string, StuckChange[]>, photos: Map<string, UnsentPhoto[]>) {
  return [...new Set([...changes.keys(), ...photos.keys()])].map((key) => ({
    key,
    changes: changes.get(key) ?? [],
    photos: photos.get(key) ?? [],
  }));
}
