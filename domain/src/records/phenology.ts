import { type } from 'arktype';

import { findCrop } from '../crops/crops';
import { stageLabel, translateStage } from '../crops/stages';
import { plantingOn, type Plot, type PlotCrops } from '../farms/plot';
import type { Day } from '../values/day';
import type { Language } from '../values/language';
import type { Saved } from '../values/saved';
import { shortTextShape } from '../values/text';
import { envelopeShape, plotsOf } from './envelope';

/** A two-digit BBCH code. */
export const stageCodeShape = type(/^\d{2}$/);

export const phenologyShape = envelopeShape.merge({
  type: "'phenology'",
  stageCode: stageCodeShape,
  /** The label as its author saw it. Readers are shown `nameStage`. */
  stageLabel: shortTextShape,
});

export type PhenologyBody = typeof phenologyShape.infer;
export type Phenology = Saved<PhenologyBody>;

/** Crops with different scales share only the general one. */
export function cropForStages(plots: Pick<Plot, 'plantings'>[], day: Day): string {
  const crops = plots.map((plot) => plantingOn(plot, day).crop);
  const scales = new Set(crops.map((crop) => findCrop(crop)?.scale));
  return (scales.size === 1 && crops[0]) || 'all-plants';
}

/** The stage in the words of its plots' crop, or else in its author's. */
export function nameStage(seen: PhenologyBody, plots: PlotCrops[], language: Language): string {
  const own = plotsOf(seen, plots);
  const label =
    own.length > 0 ? stageLabel(cropForStages(own, seen.date), seen.stageCode, language) : null;
  return label ?? translateStage(seen, language);
}
