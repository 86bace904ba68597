import type { CampaignBook } from '../../notebook/campaignBook';
import { cyclesDressedIn, daysDressed } from '../../notebook/dressedCycles';
import { countsTowards } from '../../notebook/recordCycles';
import { findClosedPeriod } from '../../plans/closedPeriods';
import { findExcessNitrogen } from '../../plans/excessNitrogen';
import { planDutyIn } from '../../plans/planDuty';
import { hasNitrogen } from '../../records/fertiliser';
import { recordsOfType } from '../../records/record';
import { sharedDays } from '../../values/period';
import type { Breach } from '../findings';

/** Once for each record, however many of its plots were closed. */
export function nitrogenInClosedPeriod({ records, ledger }: CampaignBook): Breach[] {
  return recordsOfType(records, 'fertiliser').flatMap((dressing): Breach[] => {
    const finding = ledger
      .plotsOf(dressing)
      .map((plot) => findClosedPeriod(ledger, plot, dressing))
      .find(Boolean);
    return finding ? [{ kind: 'nitrogen', table: 'records', rowId: dressing.id, finding }] : [];
  });
}

/**
 * A campaign answers for each cycle that it gave nitrogen to, by the total on its last day. A plan that
 * the law did not ask for binds nobody.
 */
export function nitrogenOverPlan(book: CampaignBook): Breach[] {
  const { plots, ledger, campaign } = book;
  const isDue = planDutyIn(book);
  return plots
    .filter((plot) => ledger.plansOf(plot).length > 0)
    .flatMap((plot) =>
      cyclesDressedIn(plot, campaign).flatMap((cycle): Breach[] => {
        const days = sharedDays(daysDressed(plot, cycle), campaign);
        const isBound = recordsOfType(ledger.recordsIn(plot, days), 'fertiliser').some(
          (dressing) =>
            hasNitrogen(dressing) &&
            isDue(plot, dressing.date) &&
            countsTowards(cycle, plot, dressing),
        );
        const finding = isBound && findExcessNitrogen(ledger, plot, cycle, days.end);
        return finding ? [{ kind: 'nitrogen', table: 'plots', rowId: plot.id, finding }] : [];
      }),
    );
}
