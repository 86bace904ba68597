import type { ListedPlot } from '@notebook/domain/api/plotLists';
import type { Plot, PlotBody } from '@notebook/domain/farms/plot';
import { newPlot } from '@notebook/domain/farms/plotStates';
import type { Day } from '@notebook/domain/values/day';
import { groupBy } from '@notebook/domain/values/groupBy';
import { foldText } from '@notebook/domain/values/text';

/** Those that the farm lacks. Two alike in the list and one on the farm leave one to add. */
export function findFreshPlots(listed: ListedPlot[], existing: Plot[]): ListedPlot[] {
  const keyOf = ({ name, sigpacRef }: ListedPlot | Plot) => `${foldText(name)} ${sigpacRef}`;
  const unmatched = groupBy(existing, keyOf);
  return listed.filter((plot) => unmatched.get(keyOf(plot))?.pop() === undefined);
}

export function plotFrom(listed: ListedPlot, from: Day): PlotBody {
  const unlisted = {
    otherCropName: '',
    cycleDay: null,
    protectedZone: 'no',
    waterPoint: 'none',
    waterPointDistanceM: null,
    archived: false,
  } as const;
  return newPlot(listed.name, { ...listed, ...unlisted, crop: listed.crop ?? '' }, from);
}
