import { campaignOn } from '@notebook/domain/farms/calendar';
import { lastDayKnownIn } from '@notebook/domain/farms/campaign';
import { cycleOfRecord } from '@notebook/domain/notebook/recordCycles';
import { plotAsKnownIn } from '@notebook/domain/notebook/ledger';
import { type Deliveries, deliveriesOfCycle } from '@notebook/domain/notebook/tickets';
import { type Occasion, plotsOf, sharesPlot } from '@notebook/domain/records/envelope';
import type { Harvest } from '@notebook/domain/records/harvest';
import { addDays, addMonths, latestDay } from '@notebook/domain/values/day';

import { readCalendar } from '../../../database/queries/campaigns';
import { readPlots } from '../../../database/queries/farms';
import { readRecordsOfType } from '../../../database/queries/records';
import type { Database } from '../../../services/databases';

/** Citrus that is picked this long after its cycle ends still counts towards it. */
const monthsOfLateHarvest = 5;

type Tickets = { ofDay: Harvest[]; deliveries: Deliveries[] };

/** The day's tickets on these plots, and their crops' totals. In a closed campaign those stop at its last day. */
export function readTickets(db: Database, farmId: string, occasion: Occasion): Tickets {
  const { date } = occasion;
  const campaign = campaignOn(readCalendar(db, farmId), date);
  const plots = readPlots(db, farmId).map((plot) => plotAsKnownIn(campaign, plot));
  const cycles = plotsOf(occasion, plots).map((plot) =>
    cycleOfRecord(plot, { type: 'harvest', date }),
  );

  const [start = date] = cycles.map((cycle) => cycle.start).sort();
  const end =
    latestDay(cycles.map((cycle) => addMonths(addDays(cycle.end, 1), monthsOfLateHarvest))) ?? date;
  const harvests = readRecordsOfType(db, farmId, 'harvest', { start, end }).filter(
    (harvest) => harvest.date <= lastDayKnownIn(campaign),
  );

  return {
    ofDay: harvests.filter((harvest) => harvest.date === date && sharesPlot(harvest, occasion)),
    deliveries: deliveriesOfCycle(occasion, harvests, plots),
  };
}
