import { type Cover, plantingOn, type Plot } from '../farms/plot';
import type { Day } from '../values/day';
import type { Decimal } from '../values/decimal';
import { foldText } from '../values/text';
import { isAbsurd } from './bounds';
import type { Slip } from './slip';

/** Square metres typed as hectares, or a lost decimal mark, make a plot at least this much larger. */
const timesTheLargest = 100;
/** A field of this size is usual anywhere, even beside a kitchen garden. */
const usualHa = 50;

/** What a form is about to save of a plot. An edit leaves out what it does not change. */
export type TypedPlot = { id?: string; name?: string; areaHa?: Decimal; cover?: Cover };

/** `plots` are the farm's in use on the day. One being edited is among them as it was. */
export function slipsInPlot(typed: TypedPlot, plots: Plot[], day: Day): Slip[] {
  const areas = plots.map((plot) => plantingOn(plot, day).areaHa);
  const [ofArea] = [...outOfScale(typed, areas), ...hugeGreenhouse(typed, plots, day)];
  return [...takenName(typed, plots), ...(ofArea ? [ofArea] : [])];
}

function takenName({ id, name = '' }: TypedPlot, plots: Plot[]): Slip[] {
  const namesake = plots.find((plot) => plot.id !== id && foldText(plot.name) === foldText(name));
  return namesake ? [{ code: 'plot-name-taken', name: namesake.name }] : [];
}

function outOfScale({ areaHa }: TypedPlot, areas: Decimal[]): Slip[] {
  if (areaHa === undefined || areas.length === 0) return [];

  const largestHa = areas.reduce((one, other) => (Number(other) > Number(one) ? other : one));
  const isOutOfScale = Number(areaHa) >= Math.max(usualHa, Number(largestHa) * timesTheLargest);
  return isOutOfScale ? [{ code: 'plot-out-of-scale', areaHa, largestHa }] : [];
}

/** Growers know a greenhouse by its square metres, and a first plot has no other to be compared with. */
function hugeGreenhouse({ id, areaHa, cover }: TypedPlot, plots: Plot[], day: Day): Slip[] {
  const saved = plots.find((plot) => plot.id === id);
  const isGreenhouse = (cover ?? (saved && plantingOn(saved, day).cover)) === 'greenhouse';
  return isGreenhouse && areaHa !== undefined && isAbsurd('greenhouse', areaHa)
    ? [{ code: 'absurd-figure', quantity: 'greenhouse', value: areaHa, unit: 'ha' }]
    : [];
}
