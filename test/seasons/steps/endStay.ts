import { endGrazing } from '../../../app/src/features/records/endGrazing';
import { anyPastDay, anyPick, pastDay, picked } from '../choices';
import { isoDay } from '../ledger/days';
import { plotsNamed } from '../ledger/plots';
import { withRecord } from '../ledger/records';

/** Records the day that some animals left, or corrects it. */
export const step = {
  weight: 2,
  choices: { pick: anyPick, when: anyPastDay(200) },
  move(ledger, { pick, when }) {
    const stays = ledger.records.filter(({ type }) => type === 'grazing');
    const stay = picked(stays, pick);
    if (stay === undefined) return null;

    const [plot] = plotsNamed(ledger, stay.plotNames);
    const lastDay = Math.max(stay.day, pastDay(ledger, plot, when));
    return {
      after: withRecord(ledger, { ...stay, lastDay }),
      save: (phone) => endGrazing(phone.local, phone.rowOf(stay), isoDay(lastDay)),
      days: [lastDay],
      plotName: plot.name,
    };
  },
};
