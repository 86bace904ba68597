import type { Day } from '../values/day';
import type { Period } from '../values/period';
import { lastVersionsOf, type SentVersion } from './history';
import { declareParcel, lacksOfParcel, type Parcel, parcelOf } from './parcels';
import type { Activity } from './part';
import type { Translation } from './translateRecord';

/** What earlier files may have held and this one does not. An id counts only within its block. */
export function withdrawnActivities(former: Translation[], standing: Activity[]): Activity[] {
  const keyOf = ({ block, id }: Activity) => `${block} ${id}`;
  const gone = new Map(
    former.flatMap(({ activities }) => activities).map((activity) => [keyOf(activity), activity]),
  );
  for (const activity of standing) gone.delete(keyOf(activity));

  return [...gone.values()]
    .sort((one, other) => one.id - other.id)
    .map((activity) => ({ ...activity, fields: { ...activity.fields, Borrar: true } }));
}

type FiledParcel = Parcel & { isGone?: true };

/**
 * The `AltaDGC` list. Another campaign's work may be on a parcel that only an earlier file of this one
 * named, so it is withdrawn only once its plot no longer has it. Until then it is kept up to date.
 */
export function declareParcels(
  { included, former }: Record<'included' | 'former', Translation[]>,
  campaign: Period,
  history: SentVersion[],
): object[] {
  const plots = lastVersionsOf('plots', history);
  const firstDays = firstDaysOfWork(history);

  function asItStands(parcel: Parcel): FiledParcel {
    const { row: plot, deleted } = plots.get(parcel.plot.id) ?? { row: parcel.plot };
    const entries = deleted && !firstDays.has(plot.id) ? [] : plot.plantings;
    const present = entries
      .map((entry) => parcelOf(plot, entry))
      .find(({ id }) => id === parcel.id);
    return present && lacksOfParcel(present).length === 0 ? present : { ...parcel, isGone: true };
  }

  const parcelsIn = (all: Translation[]) => lastOfEach(all.flatMap(({ parcels }) => parcels));
  return lastOfEach([...parcelsIn(former).map(asItStands), ...parcelsIn(included)]).map(
    (parcel) => {
      const firstDay = firstDays.get(parcel.plot.id);
      const workedSince = firstDay && firstDay < campaign.start ? firstDay : campaign.start;
      return { ...declareParcel(parcel, workedSince), Borrar: parcel.isGone };
    },
  );
}

/** In the order of their ids. */
function lastOfEach(parcels: FiledParcel[]): FiledParcel[] {
  return [...new Map(parcels.map((parcel) => [parcel.id, parcel])).values()].sort(
    (one, other) => one.id - other.id,
  );
}

/** The day of each plot's oldest record, in any campaign, by the plot's id. */
function firstDaysOfWork(history: SentVersion[]): Map<string, Day> {
  const firstDays = new Map<string, Day>();
  for (const { row, deleted } of lastVersionsOf('records', history).values()) {
    if (deleted) continue;
    for (const plotId of row.plotIds)
      if (row.date <= (firstDays.get(plotId) ?? row.date)) firstDays.set(plotId, row.date);
  }
  return firstDays;
}
