import type { CampaignBook } from '../../notebook/campaignBook';
import { copperIn, sevenYearsTo } from '../../notebook/totals';
import { plotIdsIn } from '../../records/envelope';
import { recordsOfType } from '../../records/record';
import { isOver } from '../../values/decimal';
import { type Breach, limitBreach } from '../findings';

/** In seven years: Regulation 2018/1981. */
const mostKilosPerHectare = 28;

export function copperLimit({ allRecords, ledger, campaign }: CampaignBook): Breach[] {
  const years = sevenYearsTo(campaign.end);
  return ledger
    .plotsOf({ plotIds: plotIdsIn(recordsOfType(allRecords, 'treatment')) })
    .flatMap((plot) => {
      const kgPerHa = copperIn(ledger, plot, years);
      return isOver(mostKilosPerHectare, kgPerHa)
        ? limitBreach('plots', plot, { code: 'too-much-copper', kgPerHa })
        : [];
    });
}
