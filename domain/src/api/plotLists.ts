import { type } from 'arktype';

import { plantingShape, plotShape } from '../farms/plot';
import { shortTextShape } from '../values/text';

export const mostPlotsPerList = 5000;
export const mostBytesPerPlotList = 5_000_000;

const listedPlotShape = plotShape
  .pick('name', 'cadastralRef', 'sigpacRef', 'landUse', 'sigpacAreaHa', 'nitrateZone')
  .merge(plantingShape.omit('from', 'otherCropName', 'cycleDay'))
  .merge({
    /** Null where the list's own word for it, `cropText`, names no crop that the app knows. */
    crop: 'string | null',
    cropText: shortTextShape,
    row: 'number',
  });
export type ListedPlot = typeof listedPlotShape.infer;

/** The reply of `POST /plot-lists`. A row with a problem gives no plot, and row 0 is the whole file. */
export const plotListShape = type({
  plots: listedPlotShape.array(),
  problems: type({ row: 'number', message: 'string' }).array(),
});
export type PlotList = typeof plotListShape.infer;
