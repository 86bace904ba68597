import type { Plot } from '@notebook/domain/farms/plot';
import { type Fix, isTooRough, surePlotAmong } from '@notebook/domain/outlines/plotsAt';
import type { Day } from '@notebook/domain/values/day';
import { type ReactNode, useEffect, useRef, useState } from 'react';

import { useLocalData } from '../../database/localData';
import { readPlotsAt } from '../../database/queries/outlines';
import { useWords } from '../../i18n/useWords';
import { Chip } from '../../ui/Chip';
import { useOverlays } from '../../ui/Overlays';
import { useMyPosition } from '../map/useMyPosition';
import { type PlotHere, PlotsHereSheet } from './PlotsHereSheet';

type Props = {
  farmId: string;
  /** Those on offer. */
  plots: Plot[];
  day: Day;
  onPick(plotId: string): void;
};

/** Picks the plot that the phone is in, and asks where that is in doubt. It needs no signal. */
export function PlotIAmInChip({ farmId, plots, day, onPick }: Props): ReactNode {
  const { t } = useWords();
  const { db } = useLocalData();
  const { toast } = useOverlays();
  const { isLocating, locate } = useMyPosition();
  const [choices, setChoices] = useState<PlotHere[]>([]);

  function pick(plot: Plot): void {
    setChoices([]);
    onPick(plot.id);
    toast(t('farmMap.here.picked', { name: plot.name }));
  }

  function follow(fix: Fix): void {
    if (isTooRough(fix)) return toast(t('farmMap.here.tooRough'));

    const near = readPlotsAt(db, farmId, fix).flatMap(({ plotId, distanceM }) => {
      const plot = plots.find(({ id }) => id === plotId);
      return plot ? { plot, plotId, distanceM } : [];
    });
    const [nearest] = near;
    if (nearest === undefined) return toast(t('farmMap.here.none'));
    if (surePlotAmong(near, fix) !== null) return pick(nearest.plot);

    const remarkOn = (distanceM: number) =>
      distanceM === 0
        ? t('farmMap.here.inside')
        : t('farmMap.here.away', { metres: Math.ceil(distanceM) });
    setChoices(near.map(({ plot, distanceM }) => ({ plot, remark: remarkOn(distanceM) })));
  }

  // A fix takes seconds, in which the user may tick other plots or move on from the picker.
  const latestFollow = useRef<typeof follow | null>(null);
  useEffect(() => {
    latestFollow.current = follow;
    return () => {
      latestFollow.current = null;
    };
  });

  async function find(): Promise<void> {
    const fix = await locate();
    if (fix) latestFollow.current?.(fix);
  }

  return (
    <>
      <Chip
        icon="crosshairs-gps"
        label={t(isLocating ? 'farmMap.here.locating' : 'farmMap.here.action')}
        disabled={isLocating}
        onPress={find}
      />
      {choices.length > 0 && (
        <PlotsHereSheet
          title={t('farmMap.here.which')}
          choices={choices}
          day={day}
          onPick={pick}
          onClose={() => setChoices([])}
        />
      )}
    </>
  );
}
