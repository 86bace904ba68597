import type { Plot } from '@notebook/domain/farms/plot';
import { type ReactNode, useMemo, useState } from 'react';

import { AerialMap, type MapTap } from '../../components/map/AerialMap';
import { PlotsHereSheet } from '../../components/plots/PlotsHereSheet';
import { useLocalData } from '../../database/localData';
import { readPlotsAt } from '../../database/queries/outlines';
import { useFarmQuery } from '../../database/useLiveQuery';
import { useWords } from '../../i18n/useWords';
import { Legend } from './Legend';
import { paintPlots } from './paintPlots';
import type { MapPlots } from './readMapPlots';
import { type MapView, readPlotStates } from './readPlotStates';

type Props = {
  farmId: string;
  plots: MapPlots;
  view: MapView;
  /** Null unless the user is choosing plots. */
  pickedIds: string[] | null;
  onPlot(plotId: string): void;
};

/** The plots in colour, and the legend. A tap on several at once asks which is meant. */
export function PaintedMap({ farmId, plots, view, pickedIds, onPlot }: Props): ReactNode {
  const words = useWords();
  const { db } = useLocalData();
  const [tapped, setTapped] = useState<Plot[]>([]);
  const [isListing, setListing] = useState(false);
  const states = useFarmQuery(readPlotStates, farmId, view, plots.day);
  const { shapes, legend, shapeIdOf } = useMemo(
    () => paintPlots(plots, view, states, words),
    [plots, view, states, words],
  );
  const shown = useMemo(() => {
    const selected = new Set(pickedIds?.map((id) => shapeIdOf.get(id)));
    return shapes.map((shape) => (selected.has(shape.id) ? { ...shape, selected: true } : shape));
  }, [shapes, shapeIdOf, pickedIds]);

  function followTap({ position, shapeId }: MapTap): void {
    const inside = readPlotsAt(db, farmId, { position, accuracyM: 0 })
      .filter(({ distanceM }) => distanceM === 0)
      .map(({ plotId }) => plotId);
    const here = plots.drawn
      .map(({ plot }) => plot)
      .filter(({ id }) => shapeIdOf.get(id) === shapeId || inside.includes(id));

    if (here.length > 1) setTapped(here);
    else if (here[0]) onPlot(here[0].id);
  }

  function pick({ id }: Plot): void {
    setTapped([]);
    if (pickedIds === null) setListing(false);
    onPlot(id);
  }

  return (
    <>
      <AerialMap
        shapes={shown}
        focus={plots.bounds && { bounds: plots.bounds }}
        onTap={followTap}
      />
      <Legend
        entries={legend}
        undrawnCount={plots.undrawn.length}
        onPress={() => setListing(true)}
      />
      {isListing && (
        <PlotsHereSheet
          title={words.t(`farmMap.views.${view}`)}
          choices={legend.flatMap(({ name, plots: painted, captionOf }) =>
            painted.map(({ plot }) => ({
              plot,
              remark: view === 'crop' ? '' : captionOf(plot.id) || name,
              checked: pickedIds?.includes(plot.id),
            })),
          )}
          day={plots.day}
          onPick={pick}
          onClose={() => setListing(false)}
        />
      )}
      {tapped.length > 0 && (
        <PlotsHereSheet
          title={words.t('farmMap.which')}
          choices={tapped.map((plot) => ({ plot, checked: pickedIds?.includes(plot.id) }))}
          day={plots.day}
          onPick={pick}
          onClose={() => setTapped([])}
        />
      )}
    </>
  );
}
