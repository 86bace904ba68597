import { plantingName } from '@notebook/domain/crops/crops';
import { type Planting, plantingOn, type Plot, type PlotBody } from '@notebook/domain/farms/plot';
import { statesIn } from '@notebook/domain/farms/plotStates';
import { plotsOf } from '@notebook/domain/records/envelope';
import type { Period } from '@notebook/domain/values/period';

import type { Words } from '../i18n/useWords';
import type { Fact } from '../ui/Facts';
import { fact, joinParts } from './recordWords';

const mostNamesInALine = 3;

/** "Trigo blando · 2,5 ha" */
export function describePlanting(planting: Planting, { language, format }: Words): string {
  return `${plantingName(planting, language)} · ${format.rounded(planting.areaHa, 'ha')}`;
}

/** "Trigo blando, Cebada · 2,5 ha": each crop of the period, and the area at its end. */
export function describePlotIn(
  plot: PlotBody,
  period: Period,
  { language, format }: Words,
): string {
  const crops = new Set(statesIn(plot, period).map(({ facts }) => plantingName(facts, language)));
  return `${[...crops].join(', ')} · ${format.rounded(plantingOn(plot, period.end).areaHa, 'ha')}`;
}

/** The plots' names, or how many there are when the names would not fit a line. */
export function namePlots(plots: Pick<Plot, 'name'>[], { t }: Words): string {
  if (plots.length > mostNamesInALine) return t('plots.count', { count: plots.length });
  return plots.map((plot) => plot.name).join(', ');
}

/** Every plot that a row names, however many. */
export function plotsFact(row: { plotIds: string[] }, plots: Plot[], { t }: Words): Fact {
  const names = plotsOf(row, plots).map(({ name }) => name);
  return fact(t('terms.plots'), names.join(', '));
}

/** "Picual · Drip · Open air · Organic" */
export function describeGrowing(planting: Omit<Planting, 'from'>, { t }: Words): string {
  const { variety, irrigated, irrigationSystem, cover, organic } = planting;
  const watered = irrigationSystem
    ? t(`terms.irrigationSystems.${irrigationSystem}`)
    : t('plots.irrigated');
  return joinParts(
    variety,
    irrigated ? watered : t('plotPage.dry'),
    t(`terms.covers.${cover}`),
    organic ? t('plots.organic') : '',
  );
}
