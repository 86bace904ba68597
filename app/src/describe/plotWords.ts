import { plantingName } from '@notebook/domain/crops/crops';
import type { Planting, Plot } from '@notebook/domain/farms/plot';

import type { Words } from '../i18n/useWords';
import { joinParts } from './recordWords';

const mostNamesInALine = 3;

/** "Trigo blando · 2,5 ha" */
export function describePlanting(planting: Planting, { language, format }: Words): string {
  return `${plantingName(planting, language)} · ${format.rounded(planting.areaHa, 'ha')}`;
}

/** The plots' names, or how many there are when the names would not fit a line. */
export function namePlots(plots: Pick<Plot, 'name'>[], { t }: Words): string {
  if (plots.length > mostNamesInALine) return t('plots.count', { count: plots.length });
  return plots.map((plot) => plot.name).join(', ');
}

/** "Picual · Drip · Open air · Organic" */
export function describeGrowing(planting: Planting, { t }: Words): string {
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
