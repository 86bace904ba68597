import { areaOn, plantingOn } from '@notebook/domain/farms/plot';

import { readCitedPlots } from '../database/queries/farms';
import { readLatestRecords } from '../database/queries/records';
import { startingPlotIds } from '../forms/startingPlotIds';
import type { Database } from '../services/databases';
import { sprayRateIn } from './finishMix';
import { draftOfMix, type MixDraft, type Step } from './mixDraft';

const treatmentsLookedAt = 30;

/** The mix on other plots: their whole area, at the spray rate that it had or that the crop last had. */
export function choosePlots(
  db: Database,
  farmId: string,
  mix: MixDraft,
  plotIds: string[],
): Pick<MixDraft, 'plotIds' | 'areaHa' | 'spray'> {
  const chosen = readCitedPlots(db, [{ plotIds }]);
  const crops = chosen.map((plot) => plantingOn(plot, mix.date).crop);
  const last = readLatestRecords(db, farmId, 'treatment', treatmentsLookedAt).find(
    (treatment) => treatment.tankVolumeL !== null && crops.includes(treatment.crop),
  );
  const rateFrom = mix.lines.length === 0 && last ? draftOfMix(last, mix.date) : mix;

  return {
    plotIds,
    areaHa: areaOn(chosen, mix.date),
    spray: { per: 'hectare', litres: sprayRateIn(rateFrom) },
  };
}

/** Where to go once the plots are chosen. */
export function stepAfterPlots({ lines: [first] }: MixDraft): Step {
  if (first === undefined) return 'product';
  if (first.doseValue !== null) return 'review';
  return first.origin.kind === 'outside' ? 'outside' : 'product';
}

/** A mix that opens on known plots, or on a farm's only one, skips the first step. */
export function startOnPlots(
  db: Database,
  farmId: string,
  mix: MixDraft,
  given?: string[],
): MixDraft {
  const plotIds = startingPlotIds(db, farmId, mix.date, given);
  if (plotIds.length === 0) return mix;
  return { ...mix, ...choosePlots(db, farmId, mix, plotIds), trail: [stepAfterPlots(mix)] };
}
