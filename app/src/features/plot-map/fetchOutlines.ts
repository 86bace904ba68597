import { mostReferencesPerRequest } from '@notebook/domain/api/map';
import {
  type Difference,
  differencesFrom,
  hasZones,
  landOf,
} from '@notebook/domain/enclosures/land';
import type { Plot } from '@notebook/domain/farms/plot';
import { type PlotFacts, stateOn } from '@notebook/domain/farms/plotStates';
import { namesEnclosure } from '@notebook/domain/farms/sigpac';
import { type Day, dayOf } from '@notebook/domain/values/day';
import { groupBy } from '@notebook/domain/values/groupBy';

import type { Api } from '../../api/client';
import { findDetails, findEnclosures } from '../../api/enclosures';
import { changeFarm, type LocalData } from '../../database/localData';
import { dayOfLand, saveEnclosure } from '../../database/plots/saveEnclosure';
import { readActivePlots } from '../../database/queries/farms';
import { readRows } from '../../database/readRows';

export type Offer = Difference & { key: string; plot: Plot; day: Day; facts: PlotFacts };

export type Outcome = { plot: Plot; isFound: boolean; areZonesKnown: boolean; offers: Offer[] };

/** Plots that share a reference go together, so that it is asked about once. */
export function batchesOf(plots: Plot[]): Plot[][] {
  const referenced = plots.filter(({ sigpacRef }) => namesEnclosure(sigpacRef));
  const groups = [...groupBy(referenced, ({ sigpacRef }) => sigpacRef).values()];
  const batches: Plot[][] = [];
  while (groups.length > 0) batches.push(groups.splice(0, mostReferencesPerRequest).flat());
  return batches;
}

/** Saves one batch's outlines, all or none, and says what else SIGPAC has for each plot. */
export async function fetchOutlines(
  { api, local, farmId }: { api: Api; local: LocalData; farmId: string },
  batch: Plot[],
): Promise<Outcome[]> {
  const references = [...new Set(batch.map(({ sigpacRef }) => sigpacRef))];
  const enclosures = await findEnclosures(api, { references });
  const found = enclosures.map(({ sigpacRef }) => sigpacRef);
  const details = found.length > 0 ? await findDetails(api, found) : [];

  // A plot may have been deleted or given another reference while SIGPAC was answering.
  const ids = batch.map(({ id }) => id);
  const plots = readRows(local.db, 'plots', ids).filter((plot) =>
    references.includes(plot.sigpacRef),
  );
  const inUse = readActivePlots(local.db, farmId, dayOf(local.clock.now()));
  const sharers = groupBy(inUse, ({ sigpacRef }) => sigpacRef);

  function save(plot: Plot): Outcome {
    const isOwn = ({ sigpacRef }: { sigpacRef: string }) => sigpacRef === plot.sigpacRef;
    const enclosure = enclosures.find(isOwn);
    if (enclosure === undefined) return { plot, isFound: false, areZonesKnown: false, offers: [] };

    saveEnclosure(local, plot, enclosure);
    const day = dayOfLand(local, plot);
    const { facts } = stateOn(plot, day);
    const land = landOf(enclosure, details.find(isOwn));
    const isShared = (sharers.get(plot.sigpacRef)?.length ?? 0) > 1;
    const offers = differencesFrom(land, facts, { isShared }).map((difference) => ({
      ...difference,
      key: `${plot.id} ${difference.name}`,
      plot,
      day,
      facts,
    }));
    return { plot, isFound: true, areZonesKnown: hasZones(land), offers };
  }

  const outcomes: Outcome[] = [];
  changeFarm(local, farmId, () => outcomes.push(...plots.map(save)));
  return outcomes;
}
