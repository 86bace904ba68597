import { deleteRow } from '../../../app/src/database/saveRow';
import { anyPick, picked } from '../choices';
import { loneRecords, withoutRecord } from '../ledger/records';

export const step = {
  weight: 1,
  mostMoves: 3,
  choices: { pick: anyPick },
  move(ledger, { pick }) {
    const record = picked(loneRecords(ledger), pick);
    if (record === undefined) return null;

    return {
      after: withoutRecord(ledger, record),
      save: (phone) => deleteRow(phone.local, 'records', phone.rowOf(record)),
      days: [record.day],
      plotName: record.plotNames[0],
    };
  },
};
