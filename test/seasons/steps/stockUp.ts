import fc from 'fast-check';

import { saveStockCounts } from '../../../app/src/database/saveStockCounts';
import { aFertiliserItem, anItem, aPurchaseLine } from '../../support/stock';
import { allPicked, anyPastDay, anyPick, pastDay, picked, somePicks } from '../choices';
import { isoDay } from '../ledger/days';
import { labels } from '../ledger/labels';
import { storeNames } from '../ledger/store';

const itemNamed = (name) =>
  name in labels ? anItem({ name: `${name} 5 L`, code: name }) : aFertiliserItem({ name });

function save(phone, { kind, day, amounts }) {
  const { local, farmId } = phone;
  const date = isoDay(day);
  const lines = Object.entries(amounts).map(([name, amount]) =>
    aPurchaseLine({ item: itemNamed(name), amount: String(amount) }),
  );
  if (kind === 'count') saveStockCounts(local, { farmId, date }, lines);
  else phone.addRow('purchases', { date, supplier: '', invoice: '', notes: '', lines });
}

/** Buys or counts a few things or all, often on a day that has a record or another entry. */
export const step = {
  weight: 4,
  mostMoves: 4,
  choices: {
    kind: fc.constantFrom('purchase', 'count'),
    names: fc.option(somePicks, { freq: 2 }),
    when: anyPastDay(300),
    busyDay: fc.option(anyPick, { freq: 2 }),
    amount: fc.integer({ min: 1, max: 40 }),
  },
  move(ledger, { kind, names, when, busyDay, amount }) {
    const busyDays = [...ledger.records, ...ledger.storeEntries].map(({ day, waterMark }) =>
      waterMark ? day + 2 : day,
    );
    const day =
      (busyDay === null ? null : picked(busyDays, busyDay)) ??
      pastDay(ledger, ledger.plots[0], when);
    const seen = ledger.records.filter((one) => one.day <= day && day <= (one.lastDay ?? one.day));
    // Other steps edit one crop of a pass apart from its job, which no screen does.
    if (kind === 'count' && seen.some(({ isOfPass }) => isOfPass)) return null;

    const amounts = Object.fromEntries(
      (names ? allPicked(storeNames, names) : storeNames).map((name) => [
        name,
        name in labels ? amount : amount * 1000,
      ]),
    );
    const entry = { kind, day, amounts, seenMarks: seen.map(({ mark }) => mark) };
    return {
      after: { ...ledger, storeEntries: [...ledger.storeEntries, entry] },
      save: (phone) => save(phone, entry),
    };
  },
};
