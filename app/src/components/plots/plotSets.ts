import { cropName } from '@notebook/domain/crops/crops';
import { plantingOn, type Plot } from '@notebook/domain/farms/plot';
import {
  type PlotGroup,
  type PlotGroupBody,
  plotGroupShape,
} from '@notebook/domain/farms/plotGroup';
import { plotsOf } from '@notebook/domain/records/envelope';
import type { Day } from '@notebook/domain/values/day';
import { groupBy } from '@notebook/domain/values/groupBy';
import { foldText } from '@notebook/domain/values/text';
import { type } from 'arktype';

import { type FieldErrors, fieldErrorsOf } from '../../forms/fieldErrors';
import type { Words } from '../../i18n/useWords';

/** Plots that one tap ticks. */
export type PlotSet = { key: string; label: string; plotIds: string[] };

/** Fewer are as quickly ticked one by one. */
export const fewestPlotsToGroup = 4;

/** A form shows so many at a glance, and suggests no new group of them. */
export const mostAsChips = 6;

export function setsOfCrops(plots: Plot[], day: Day, { t, language }: Words): PlotSet[] {
  return [...groupBy(plots, (plot) => plantingOn(plot, day).crop)]
    .filter(([, ofCrop]) => ofCrop.length > 1)
    .map(([crop, ofCrop]) => ({
      key: crop,
      label: t('plots.wholeCrop', { crop: cropName(crop, language), total: ofCrop.length }),
      plotIds: ofCrop.map(({ id }) => id),
    }));
}

/** `plots` are those on offer. A group may also name archived and deleted ones. */
export function setsOfGroups(groups: PlotGroup[], plots: Plot[], { t }: Words): PlotSet[] {
  if (plots.length < fewestPlotsToGroup) return [];
  return groups.flatMap((group) => {
    const plotIds = plotsOf(group, plots).map(({ id }) => id);
    const label = t('plotGroups.named', { name: group.name, total: plotIds.length });
    return plotIds.length > 0 ? { key: group.id, label, plotIds } : [];
  });
}

export function holdsSet(chosenIds: string[], plotIds: string[]): boolean {
  const chosen = new Set(chosenIds);
  return plotIds.every((id) => chosen.has(id));
}

export function withPlot(chosenIds: string[], plotId: string): string[] {
  return chosenIds.includes(plotId) ? chosenIds : [...chosenIds, plotId];
}

export function withSetToggled(chosenIds: string[], plotIds: string[]): string[] {
  const inSet = new Set(plotIds);
  const others = chosenIds.filter((id) => !inSet.has(id));
  return holdsSet(chosenIds, plotIds) ? others : [...others, ...plotIds];
}

export function errorsInGroup(
  values: PlotGroupBody,
  others: PlotGroup[],
  words: Words,
): FieldErrors {
  const parsed = plotGroupShape(values);
  const isNameTaken = others.some(({ name }) => foldText(name) === foldText(values.name));
  return {
    ...(parsed instanceof type.errors && fieldErrorsOf(parsed, words)),
    ...(isNameTaken && { name: words.t('plotGroups.nameTaken') }),
    ...(values.plotIds.length < 2 && { plotIds: words.t('plotGroups.tooFew') }),
  };
}
