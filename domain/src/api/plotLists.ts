import { type } from 'arktype';

import { plantingShape, plotShape } from '../farms/plot';
import { geometryShape } from '../outlines/geometry';
import { sheetShape } from '../plot-lists/sheet';
import { dayShape } from '../values/day';
import { shortTextShape } from '../values/text';

export const mostPlotsPerList = 5000;
export const mostBytesPerPlotList = 5_000_000;

const listedCropShape = plantingShape.pick('variety', 'areaHa').merge({
  /** Null where the list's own word for it, `cropText`, names no crop that the app knows. */
  crop: 'string | null',
  cropText: shortTextShape,
});

const listedPlotShape = plotShape
  .pick('name', 'cadastralRef', 'sigpacRef', 'landUse', 'sigpacAreaHa', 'nitrateZone')
  .merge(plantingShape.omit('from', 'otherCropName', 'cycleDay'))
  .merge(listedCropShape)
  .merge({
    plantedOn: dayShape.or('null'),
    laterCrops: listedCropShape.merge({ from: dayShape }).array(),
    outline: geometryShape.or('null'),
    /** False for roads, buildings and water. */
    isFarmland: 'boolean',
    row: 'number',
  });
export type ListedPlot = typeof listedPlotShape.infer;

/** The part of the reply that the preview needs, which reads `sheets` again as the user chooses. */
export const listFileShape = type({
  sheets: sheetShape.array(),
  /** What the catalogue answers to the questions about place names. */
  answers: 'Record<string, string>',
  /** What was left out of the file, in the user's language. With no sheets, why. */
  notices: 'string[]',
});
export type ListFile = typeof listFileShape.infer;

/** The reply of `POST /plot-lists`. A row with a problem gives no plot, and row 0 is the whole file. */
export const plotListShape = listFileShape.merge({
  plots: listedPlotShape.array(),
  problems: type({ row: 'number', message: 'string' }).array(),
});
export type PlotList = typeof plotListShape.infer;
