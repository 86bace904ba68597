import fc from 'fast-check';

import { noPhotoEdits } from '../../../app/src/database/queries/photos';
import { readRow } from '../../../app/src/database/readRows';
import { saveWithPhotos } from '../../../app/src/database/savePhotos';
import { saveTrapCount } from '../../../app/src/features/monitoring/saveTrapCount';
import { anyPastDay, pastDay } from '../choices';
import { isoDay } from '../ledger/days';
import { plotsNamed } from '../ledger/plots';

function reportIncident({ local, farmId, plotIds }, date) {
  const report = { kind: 'pest', severity: 2, description: 'Mosca', status: 'open' };
  const body = { ...report, date, plotId: plotIds.get('Olivar'), treatmentIds: [] };
  saveWithPhotos(local, 'incidents', { farmId, body, photos: noPhotoEdits });
}

function countTrap({ local, trapId }, date, count) {
  saveTrapCount(local, readRow(local.db, 'traps', trapId), { date, count });
}

/** Reports an incident in the olives, or counts their trap. */
export const step = {
  weight: 1,
  choices: { isIncident: fc.boolean(), when: anyPastDay(400) },
  move(ledger, { isIncident, when }) {
    const [olives] = plotsNamed(ledger, ['Olivar']);
    const day = pastDay(ledger, olives, when);
    const save = isIncident ? reportIncident : countTrap;
    return {
      after: { ...ledger, sightings: [...ledger.sightings, day] },
      // No two counts are alike, so a second one on a day always changes something.
      save: (phone) => save(phone, isoDay(day), ledger.sightings.length),
    };
  },
};
