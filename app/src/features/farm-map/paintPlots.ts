import { plantingName } from '@notebook/domain/crops/crops';
import { plantingOn } from '@notebook/domain/farms/plot';
import { keyOfOutline } from '@notebook/domain/outlines/geometry';
import { groupBy } from '@notebook/domain/values/groupBy';

import { joinParts } from '../../describe/recordWords';
import type { Words } from '../../i18n/useWords';
import type { MapShape } from '../../services/mapView';
import { cropColours, stateColours } from '../../ui/mapColours';
import type { MapPlot, MapPlots } from './readMapPlots';
import { type MapView, type PlotState, type StateName, statesByView } from './readPlotStates';

/** `captionOf` is what a plot's label says after its name, so that colour never speaks alone. */
export type LegendEntry = {
  name: string;
  colour: string;
  pressing?: boolean;
  plots: MapPlot[];
  captionOf(id: string): string;
};

const coloursByState: Record<StateName, string> = {
  waiting: stateColours.stop,
  unknownWait: stateColours.look,
  noWait: stateColours.clear,
  severe: stateColours.stop,
  incident: stateColours.look,
  noIncident: stateColours.clear,
  overThreshold: stateColours.stop,
  notOver: stateColours.clear,
  noTraps: stateColours.none,
};

/** Plots that share an enclosure are one shape, with all their names and the colour of the most pressing. */
export function paintPlots(
  plots: MapPlots,
  view: MapView,
  states: Map<string, PlotState>,
  words: Words,
): { shapes: MapShape[]; legend: LegendEntry[]; shapeIdOf: Map<string, string> } {
  const legend = view === 'crop' ? byCrop(plots, words) : byState(plots, view, states, words);
  const shapes = new Map<string, MapShape>();
  const shapeIdOf = new Map<string, string>();

  for (const { colour, pressing, captionOf, plots: painted } of legend) {
    for (const { plot, geometry } of painted) {
      const key = keyOfOutline(geometry);
      const label = joinParts(plot.name, captionOf(plot.id));
      const first = shapes.get(key);
      const shape = first
        ? { ...first, label: `${first.label} / ${label}` }
        : { id: plot.id, geometry, colour, label, pressing };
      shapes.set(key, shape);
      shapeIdOf.set(plot.id, shape.id);
    }
  }

  return {
    // The most pressing are drawn last, on top.
    shapes: [...shapes.values()].reverse(),
    legend,
    shapeIdOf,
  };
}

/** The commonest crops have a colour each, and any others share one. */
function byCrop({ drawn, day }: MapPlots, { language }: Words): LegendEntry[] {
  const crops = groupBy(drawn, ({ plot }) => plantingName(plantingOn(plot, day), language));
  return [...crops]
    .sort(([, some], [, others]) => others.length - some.length)
    .map(([name, plots], index) => ({
      name,
      colour: cropColours[index] ?? stateColours.none,
      plots,
      captionOf: () => (crops.size > 1 ? name : ''),
    }));
}

function byState(
  { drawn }: MapPlots,
  view: keyof typeof statesByView,
  states: Map<string, PlotState>,
  { t, format }: Words,
): LegendEntry[] {
  const calmest = statesByView[view][2];
  const groups = groupBy(drawn, ({ plot }) => states.get(plot.id)?.name ?? calmest);

  return statesByView[view].flatMap((state) => {
    const plots = groups.get(state);
    const name = t(`farmMap.marks.${state}`);
    const colour = coloursByState[state];
    const pressing = colour === stateColours.stop || colour === stateColours.look;

    function captionOf(plotId: string): string {
      const day = states.get(plotId)?.harvestFrom;
      if (day) return t('records.harvestFrom', { day: format.day(day) });
      return pressing ? name : '';
    }
    return plots ? { name, colour, pressing, plots, captionOf } : [];
  });
}
