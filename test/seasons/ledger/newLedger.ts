import { dayAt, monthsAfter } from './days';
import { plotWith } from './plots';

export const firstDay = dayAt(2026, 1, 15);

export const firstPlots = [
  { name: 'Norte', crop: 'soft-wheat', areaHa: 2.5, enclosure: 1 },
  { name: 'Sur', crop: 'soft-wheat', areaHa: 1.25, enclosure: 2, sownOn: dayAt(2025, 11, 10) },
  { name: 'Olivar', crop: 'oil-olive', areaHa: 4, enclosure: 3 },
  { name: 'Huerta', crop: 'lettuce', areaHa: 0.75, enclosure: 4, sownOn: dayAt(2026, 1, 10) },
];

/**
 * A plain model of a farm, written from the docs. Nothing in this folder may import the product's
 * code, or it would share its faults. A ledger is never changed: a step makes another.
 */
export function newLedger(startMonth) {
  const start = dayAt(startMonth === 1 ? 2026 : 2025, startMonth, 1);
  return {
    today: firstDay,
    savedCampaigns: [{ year: 2026, start, end: monthsAfter(start, 12) - 1, isClosed: false }],
    plots: firstPlots.map((plot) => plotWith(plot, start)),
    records: [],
    lastMark: 0,
    /** The days of incidents and trap counts. */
    sightings: [],
    /** Purchases and counts, as they were entered. */
    storeEntries: [],
  };
}
