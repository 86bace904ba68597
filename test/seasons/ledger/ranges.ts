import { cycleAround } from './cycles';
import { datedFacts, factOn, plotsNamed } from './plots';
import { inOrder, onDays } from './records';

/** Each range, as a record for every run of days that are alike in their campaign, cycles and plots. */
export function withRangesCut(ledger, campaign) {
  function stretchesOf(range) {
    const startsAnew = (day) =>
      [range.day, campaign.start, campaign.end + 1].includes(day) ||
      plotsNamed(ledger, range.plotNames).some(
        (plot) =>
          cycleAround(plot, day).start === day ||
          datedFacts.some((fact) => factOn(plot, fact, day) !== factOn(plot, fact, day - 1)),
      );
    const days = Array.from(
      { length: range.lastDay - range.day + 1 },
      (_, index) => range.day + index,
    );
    const starts = days.filter(startsAnew);
    return starts.map((start, index) => onDays(range, start, (starts[index + 1] ?? Infinity) - 1));
  }

  const records = ledger.records.flatMap((record) =>
    record.waterMark ? stretchesOf(record) : record,
  );
  return { ...ledger, records: records.sort(inOrder) };
}
