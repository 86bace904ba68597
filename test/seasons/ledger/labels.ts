import { cycleAround } from './cycles';
import { calendarYearOf, hasDay } from './days';
import { plotsNamed } from './plots';
import { recordsOn } from './records';

/** By product: the most applications in a cycle, and whether the label also says "al año". */
export const labels = {
  Once: { most: 1, isYearly: false },
  Twice: { most: 2, isYearly: false },
  Yearly: { most: 1, isYearly: true },
};

/** The count that the ledger's other treatments have used up, and on which of this one's plots. */
export function spentCount(ledger, { mark, product, day, plotNames }) {
  const { most, isYearly } = labels[product];
  const periods = {
    cycle: (other, plot) => hasDay(cycleAround(plot, day), other.day),
    year: (other) => isYearly && calendarYearOf(other.day) === calendarYearOf(day),
  };

  for (const [per, isInPeriod] of Object.entries(periods)) {
    const spent = plotsNamed(ledger, plotNames).filter((plot) => {
      const others = recordsOn(ledger, plot, 'treatment').filter(
        (other) => other.mark !== mark && other.product === product && isInPeriod(other, plot),
      );
      return others.length >= most;
    });
    if (spent.length > 0) return { per, plotNames: spent.map(({ name }) => name) };
  }
  return null;
}
