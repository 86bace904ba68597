// A record is { mark, type, day, plotNames }, with `amount`, `areaHa` or `product` if its type has
// them. A stay of animals has a `lastDay`, which is null until they leave. Marks count up from 1.
// Each part of a fertigation has a `lastDay` too, and the `waterMark` of its irrigation.

const beganOn = ({ day, firstDay = day }) => firstDay;

/** Within a day, what is left of a range that began earlier comes first. */
export const inOrder = (one, other) =>
  one.day - other.day || beganOn(one) - beganOn(other) || one.mark - other.mark;

/** Oldest first, with each stay of animals and each range clipped to the campaign. */
export function recordsIn({ records }, { start, end, isClosed }) {
  function clipped(stay) {
    const goesOn = stay.lastDay === null && !isClosed;
    const lastDay = goesOn ? null : Math.min(stay.lastDay ?? end, end);
    return { ...stay, day: Math.max(stay.day, start), lastDay };
  }

  return records
    .filter(({ day, lastDay = day }) => day <= end && start <= (lastDay ?? end))
    .map((record) => (record.type === 'grazing' ? clipped(record) : record))
    .map((record) => (record.waterMark ? onDays(record, start, end) : record));
}

/** What a range comes to on those of its days. */
export function onDays(range, start, end) {
  const [day, lastDay] = [Math.max(range.day, start), Math.min(range.lastDay, end)];
  const daily = range.amount / (range.lastDay - range.day + 1);
  return { ...range, firstDay: beganOn(range), day, lastDay, amount: daily * (lastDay - day + 1) };
}

/** Those that are edited, repeated and deleted alone, as no part of a fertigation is. */
export const loneRecords = ({ records }) => records.filter(({ waterMark }) => !waterMark);

export function recordsOn({ records }, plot, type) {
  return records.filter((record) => record.type === type && record.plotNames.includes(plot.name));
}

export function withoutRecord(ledger, { mark }) {
  return { ...ledger, records: ledger.records.filter((record) => record.mark !== mark) };
}

/** It takes the place of any with the same mark. */
export function withRecord(ledger, record) {
  return {
    ...ledger,
    records: [...withoutRecord(ledger, record).records, record].sort(inOrder),
    lastMark: Math.max(ledger.lastMark, record.mark),
  };
}
