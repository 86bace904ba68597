import type { Growing } from '@notebook/domain/catalogue/offers';
import { addDays, type Day } from '@notebook/domain/values/day';
import { toDecimal } from '@notebook/domain/values/decimal';

import { startOnPlots } from '../../assistant/choosePlots';
import { blankMix, type MixDraft } from '../../assistant/mixDraft';
import type { Database } from '../../services/databases';

export type RecommendationDraft = MixDraft & {
  /** The mix's `date` is the first day. */
  until: Day;
  reason: string;
  /** For many farms: what their plots must grow, and the farms that the advisor has unticked. */
  growing?: Growing;
  skippedFarmIds: string[];
};

const usualDays = 7;

export function startRecommendation(
  db: Database,
  farmId: string | null,
  today: Day,
): RecommendationDraft {
  // For many farms the mix is written for one hectare, and scaled to each farm at the end.
  const mix =
    farmId === null
      ? { ...blankMix(today), areaHa: toDecimal(1) }
      : startOnPlots(db, farmId, blankMix(today));
  return { ...mix, until: addDays(today, usualDays), reason: '', skippedFarmIds: [] };
}
