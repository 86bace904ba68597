import { bodyOf } from '@notebook/domain/values/saved';
import fc from 'fast-check';

import { noPhotoEdits } from '../../../app/src/database/queries/photos';
import { saveRecord } from '../../../app/src/database/saveRecord';
import { modelOfTicketAfter } from '../../../app/src/features/records/model/harvestModel';
import { bodyFrom, startValues } from '../../../app/src/features/records/model/recordValues';
import { allPicked, anyPastDay, pastDay, somePicks } from '../choices';
import { isoDay } from '../ledger/days';
import { entering } from '../recordForm';

/** Two loads of one weight on one day, the second entered as "Another ticket". */
export const step = {
  weight: 1,
  choices: { plots: somePicks, when: anyPastDay(90), amount: fc.integer({ min: 500, max: 9000 }) },
  move(ledger, { plots, when, amount }) {
    const day = pastDay(ledger, allPicked(ledger.plots, plots)[0], when);
    const entry = { fields: { type: 'harvest', amount }, plots };
    const first = entering(ledger, day, entry);
    if (first === null) return null;

    const second = entering(first.after, day, entry);
    return {
      ...second,
      save(phone) {
        first.save(phone);
        saveTicketAfter(phone, phone.rowOf({ mark: first.after.lastMark }), second.after.lastMark);
      },
    };
  },
};

function saveTicketAfter(phone, record, mark) {
  const model = modelOfTicketAfter(record);
  const source = { action: 'repeat', record, plots: [] };
  const opened = startValues(model, { today: isoDay(phone.today), plotIds: [], source });
  const body = bodyFrom(model, { ...opened, kg: record.kg, notes: String(mark) }, { plots: [] });

  expect(body).toStrictEqual({ ...bodyOf(record), notes: String(mark) });
  phone.recordIds.set(
    mark,
    saveRecord(phone.local, { farmId: phone.farmId, body, photos: noPhotoEdits }),
  );
}
