import { type } from 'arktype';

import { idShape } from '../values/id';
import type { Saved } from '../values/saved';
import { nameShape } from '../values/text';

const mostPlots = 10_000;

/** Plots that are worked together. It only ticks them: no record names a group, and a group holds no plot back. */
export const plotGroupShape = type({
  name: nameShape,
  plotIds: idShape.array().atLeastLength(1).atMostLength(mostPlots),
});

export type PlotGroupBody = typeof plotGroupShape.infer;
export type PlotGroup = Saved<PlotGroupBody>;
