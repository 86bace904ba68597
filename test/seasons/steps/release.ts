import fc from 'fast-check';

import { noPhotoEdits } from '../../../app/src/database/queries/photos';
import { saveJob } from '../../../app/src/database/saveJob';
import { recordBodyOf } from '../bodies';
import { somePicks } from '../choices';
import { anyCoverage, entering } from '../recordForm';

/** Two species of natural enemies, saved as one job. */
export const step = {
  weight: 1,
  choices: { plots: somePicks, coverage: anyCoverage, daysAgo: fc.nat(90) },
  move(ledger, { daysAgo, ...where }) {
    const species = (before, organism, amount) =>
      entering(before, ledger.today - daysAgo, {
        ...where,
        fields: { type: 'non-chemical', organism, amount },
      });
    const first = species(ledger, 'Amblyseius swirskii', 500_000);
    if (first === null) return null;

    const both = species(first.after, 'Orius laevigatus', 20_000);
    const records = both.after.records.filter(({ mark }) => mark > ledger.lastMark);
    return { ...both, save: (phone) => saveRelease(phone, records) };
  },
};

function saveRelease(phone, records) {
  const plotIds = records[0].plotNames.map((name) => phone.plotIds.get(name));
  const parts = records.map((record) => recordBodyOf(record, { plotIds, crew: phone.crew }));
  const ids = saveJob(phone.local, { farmId: phone.farmId, parts, photos: noPhotoEdits });
  for (const [index, { mark }] of records.entries()) phone.recordIds.set(mark, ids[index]);
}
