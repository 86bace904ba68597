import type { Growing } from '@notebook/domain/catalogue/offers';
import {
  type RecommendationBody,
  recommendationShape,
} from '@notebook/domain/recommendations/recommendation';
import { type Signer, sprayRateToSign } from '@notebook/domain/recommendations/signature';
import { addDays, type Day, dayShape } from '@notebook/domain/values/day';
import { refuse } from '@notebook/domain/values/problems';
import { longTextShape } from '@notebook/domain/values/text';
import { type ArkErrors, type } from 'arktype';

import { blankMix, type MixDraft } from '../../assistant/mixDraft';
import { readLastTreatments, startMix } from '../../assistant/startMix';
import { readRow } from '../../database/readRows';
import type { Sighting } from '../../routes';
import type { Database } from '../../services/databases';
import type { ClientPlan } from './clientPlans';

export type RecommendationDraft = MixDraft & {
  /** The mix's `date` is the first day. Null while the last follows from it. */
  until: Day | null;
  reason: string;
  /** For many farms: what their plots must grow, and the farms that the advisor has unticked. */
  growing?: Growing;
  skippedFarmIds: string[];
  /** Set before the first copy is saved, so that after a stop or a kill no farm gets a second. */
  batchId?: string;
};

const usualDays = 7;

type Seen = { plotId: string; pest: string; reason: string };

export function readSeen(db: Database, { incidentId, trapId }: Sighting): Seen | null {
  const incident = readRow(db, 'incidents', incidentId);
  const trap = readRow(db, 'traps', trapId ?? incident?.trapId);
  if (incident === null) return trap && { plotId: trap.plotId, pest: trap.pest, reason: trap.pest };

  const { plotId, description } = incident;
  return { plotId, pest: trap?.pest ?? description, reason: description };
}

export function startRecommendation(
  db: Database,
  farmId: string | null,
  today: Day,
  seen: Seen | null = null,
): RecommendationDraft {
  const plotIds = seen ? [seen.plotId] : undefined;
  const mix =
    farmId === null
      ? blankMix(today)
      : startMix(db, farmId, {
          date: today,
          plotIds,
          lastTreatments: readLastTreatments(db, farmId),
        });
  return { ...mix, until: null, reason: seen?.reason ?? '', skippedFarmIds: [] };
}

export function lastDayOf({ date, until }: RecommendationDraft): Day {
  return until ?? addDays(date, usualDays);
}

const termsShape = type({ date: dayShape, until: dayShape, reason: longTextShape }).narrow(
  ({ date, until }, context) => date <= until || refuse(context, 'ends-before-start', 'until'),
);
export type Terms = typeof termsShape.infer;

/** When and why: what every farm's copy has in common. */
export function parseTerms(values: RecommendationDraft): Terms | ArkErrors {
  return termsShape({ ...values, until: lastDayOf(values) });
}

export function recommendationOf(
  { mix, plots }: Pick<ClientPlan, 'mix' | 'plots'>,
  { date, until, reason }: Terms,
  signer: Signer | null,
): RecommendationBody {
  return recommendationShape.assert({
    ...mix,
    plotIds: plots.map(({ id }) => id),
    from: date,
    until,
    reason,
    signer,
    signedSprayRate: mix && sprayRateToSign(mix),
    state: 'open',
    declinedBecause: '',
  });
}
