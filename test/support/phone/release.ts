import { bodyOf } from '@notebook/domain/values/saved';

import { openLocalData } from '../../../app/src/database/localData';
import { noPhotoEdits } from '../../../app/src/database/queries/photos';
import { saveJob } from '../../../app/src/database/saveJob';
import { aMeasure } from '../recordBuilders';
import { rowsOn } from './app';

/** Saves a release of natural enemies, over the job that the phone has if there is one. */
export function release(phone, ...organisms) {
  const [seen] = rowsOn(phone, 'records');
  saveJob(openLocalData(phone, phone.user.id), {
    farmId: 'farm',
    id: seen?.id,
    baseRevision: seen?.revision,
    parts: organisms.map((organism) => bodyOf(aMeasure({ measure: 'natural-enemies', organism }))),
    photos: noPhotoEdits,
  });
}
