import type Big from 'big.js';

import type { Plot } from '../../farms/plot';
import type { CampaignBook } from '../../notebook/campaignBook';
import { copperPerHectare } from '../../records/copper';
import { recordsOfType } from '../../records/record';
import { addYears } from '../../values/day';
import { toDecimal } from '../../values/decimal';
import { type Breach, limitBreach } from '../findings';
import { kilosPerHectareByPlot } from '../plotRecords';

// Regulation 2018/1981.
const mostKilosPerHectare = 28;
const years = 7;

/** Years with no records are unknown, so the sum is the least that the plot has had. */
export function copperByPlot(book: CampaignBook): Map<Plot, Big> {
  const { end } = book.campaign;
  const start = addYears(end, -years);
  const treatments = recordsOfType(book.allRecords, 'treatment').filter(
    ({ date }) => start < date && date <= end,
  );

  return kilosPerHectareByPlot(book, treatments, copperPerHectare);
}

export function copperLimit(book: CampaignBook): Breach[] {
  return [...copperByPlot(book)]
    .filter(([, kilos]) => kilos.round(6).gt(mostKilosPerHectare))
    .map(([plot, kilos]) =>
      limitBreach('plots', plot, { code: 'too-much-copper', kgPerHa: toDecimal(kilos) }),
    );
}
