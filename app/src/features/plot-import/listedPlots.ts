import type { ListedPlot } from '@notebook/domain/api/plotLists';
import type { Plot } from '@notebook/domain/farms/plot';
import { statesOf } from '@notebook/domain/farms/plotStates';
import { groupBy } from '@notebook/domain/values/groupBy';
import { foldText } from '@notebook/domain/values/text';

import type { NewPlot } from '../../database/plots/savePlots';

/** Those that the farm lacks. Two alike in the list and one on the farm leave one to add. */
export function findFreshPlots(listed: ListedPlot[], existing: Plot[]): ListedPlot[] {
  const unmatched = groupBy(existing, ({ name }) => foldText(name));

  return listed.filter(({ name, sigpacRef }) => {
    const namesakes = unmatched.get(foldText(name)) ?? [];
    // The list may be of a year in which the plot had another reference.
    const match = namesakes.findIndex((plot) =>
      statesOf(plot).some(({ facts }) => facts.sigpacRef === sigpacRef),
    );
    if (match !== -1) namesakes.splice(match, 1);
    return match === -1;
  });
}

export function plotFrom(listed: ListedPlot): NewPlot {
  const unlisted = {
    otherCropName: '',
    cycleDay: null,
    protectedZone: 'no',
    waterPoint: 'none',
    waterPointDistanceM: null,
    archived: false,
  } as const;
  return { name: listed.name, facts: { ...listed, ...unlisted, crop: listed.crop ?? '' } };
}
