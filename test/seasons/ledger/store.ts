import { labels } from './labels';
import { addUp } from './plots';

// An entry is { kind, day, amounts }, with an amount for each name that was bought or counted.
// A count also has the `seenMarks` of the records that its day had when it was entered.

export const storeNames = [...Object.keys(labels), '15-15-15', 'Salt 0', 'Salt 1'];

function nameUsedBy({ type, product, mark, waterMark }) {
  if (type !== 'fertiliser') return product;
  return waterMark ? `Salt ${mark - waterMark - 1}` : '15-15-15';
}

/** Litres of a product, or kilos of a fertiliser. */
function dailyUseOf({ type, amount, areaHa, day, lastDay = day }) {
  return (amount * areaHa * (type === 'fertiliser' ? 1000 : 1)) / (lastDay - day + 1);
}

/** Every day's figures for one name, up to that day and from its first entry. */
export function storeDays(ledger, name, until) {
  const entries = ledger.storeEntries.filter(({ amounts }) => name in amounts);
  const records = ledger.records.filter((record) => nameUsedBy(record) === name);
  const first = Math.min(...entries.map(({ day }) => day));
  const days = [];
  let left = 0;

  for (let day = first; day <= until; day++) {
    const ofDay = entries.filter((entry) => entry.day === day);
    const using = records.filter((one) => one.day <= day && day <= (one.lastDay ?? one.day));
    const boughtIn = (some) =>
      addUp(some.filter(({ kind }) => kind === 'purchase').map(({ amounts }) => amounts[name]));

    const count = ofDay.findLast(({ kind }) => kind === 'count');
    const unseen = using.filter(({ mark }) => !count?.seenMarks.includes(mark));
    left =
      (count?.amounts[name] ?? left) +
      boughtIn(ofDay.slice(ofDay.indexOf(count) + 1)) -
      addUp(unseen.map(dailyUseOf));
    days.push({ day, left, bought: boughtIn(ofDay), isCounted: count !== undefined });
  }
  return days;
}
