import type { Enclosure } from '@notebook/domain/api/map';
import { isFarmland, landUseName } from '@notebook/domain/codes/landUses';

import { findDetails, findEnclosures } from '../../api/enclosures';
import { useApi } from '../../api/signedIn';
import type { MapTap } from '../../components/map/AerialMap';
import { useLocalData } from '../../database/localData';
import { saveEnclosure } from '../../database/plots/saveEnclosure';
import { useAttempt } from '../../forms/useAttempt';
import type { LiveDraft } from '../../forms/useDraft';
import { useWords } from '../../i18n/useWords';
import { useOverlays } from '../../ui/Overlays';
import { type FarmLand, idOfTap } from './fieldShapes';
import { type Ticks, withDetails, withField, withoutField, withoutTap, withTap } from './ticks';
import { type Lookups, useLookups } from './useLookups';

export type Ticking = {
  onTap(tap: MapTap, enclosure: Enclosure | null): void;
  places: Lookups;
  details: Lookups;
};

/** A tap goes into the draft at once, and becomes a ticked field when SIGPAC has answered. */
export function useTicking(draft: LiveDraft<Ticks>, land: FarmLand): Ticking {
  const { values, latestValues, update } = draft;
  const { t, language } = useWords();
  const api = useApi();
  const local = useLocalData();
  const attempt = useAttempt();
  const { confirm, toast } = useOverlays();

  async function tick(enclosure: Enclosure): Promise<void> {
    const { sigpacRef, landUse } = enclosure;
    const own = land.plots.filter((plot) => plot.sigpacRef === sigpacRef);
    if (own[0]) {
      toast(t('plotMap.alreadyPlot', { name: own[0].name }));
      const undrawn = own.filter(({ id }) => !land.outlines.has(id));
      return attempt(() => undrawn.forEach((plot) => saveEnclosure(local, plot, enclosure)));
    }

    const isMeant =
      isFarmland(landUse) ||
      (await confirm({
        title: t('plotMap.notFarmed'),
        text: t('plotMap.notFarmedText', { use: landUseName(landUse, language) }),
        agreeLabel: t('plotMap.tickAnyway'),
      }));
    if (isMeant) update(withField(latestValues(), enclosure));
  }

  const places = useLookups({
    name: 'enclosure-at',
    questions: values.taps,
    ask: ({ position }) => findEnclosures(api, { point: position }),
    onAnswer(tap, [enclosure]) {
      if (enclosure) void tick(enclosure);
      else toast(t('plotMap.nothingHere'));
      update(withoutTap(latestValues(), idOfTap(tap)));
    },
  });

  const details = useLookups({
    name: 'enclosure-details',
    questions: values.fields
      .filter(({ awaitsDetails }) => awaitsDetails)
      .map(({ enclosure }) => enclosure.sigpacRef),
    ask: (sigpacRef) => findDetails(api, [sigpacRef]),
    onAnswer: (sigpacRef, [answer]) => update(withDetails(latestValues(), sigpacRef, answer)),
  });

  function onTap(tap: MapTap, enclosure: Enclosure | null): void {
    const { shapeId } = tap;
    const plot = land.plots.find(({ id }) => id === shapeId);

    if (plot) toast(t('plotMap.alreadyPlot', { name: plot.name }));
    else if (shapeId === null) update(withTap(latestValues(), tap));
    else if (enclosure === null) update(withoutTap(latestValues(), shapeId));
    else if (values.fields.some((field) => field.enclosure.sigpacRef === shapeId))
      update(withoutField(latestValues(), shapeId));
    else void tick(enclosure);
  }

  return { onTap, places, details };
}
