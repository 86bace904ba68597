import { mostPlotsPerList } from '@notebook/domain/api/plotLists';

import { ApiError } from '../../../http/errors';

/** What every format is read into. A geometry is still as the file gave it: unchecked, and in the layer's projection. */
export type Layer = {
  name: string;
  /** WKT, or a name such as `EPSG:25830`. Null where the file states none. */
  projection: string | null;
  features: Feature[];
};

export type Feature = { attributes: Record<string, unknown>; geometry: unknown };

type Cause =
  | 'broken'
  | 'entities'
  | 'looseShapefile'
  | 'nothingInZip'
  | 'noProjection'
  | 'unknownProjection'
  | 'noOutlines';

/** Why a whole file gives no plots. */
export class GeographyProblem extends Error {
  constructor(readonly reason: Cause) {
    super(reason);
  }
}

export function refuseTooManyFeatures(count: number): void {
  if (count > mostPlotsPerList)
    throw new ApiError('too-large', `A list may have ${mostPlotsPerList} plots at most.`);
}
