import { type } from 'arktype';

import { instantShape } from '../values/day';
import { idShape } from '../values/id';

/** How long after `DELETE /farms/:id` the owner may still `POST /farms/:id/undelete`. */
export const daysToUndoDeletion = 30;

const deletedFarmShape = type({
  id: idShape,
  name: 'string',
  deletedAt: instantShape,
  undoUntil: instantShape,
});
export type DeletedFarm = typeof deletedFarmShape.infer;

/** `GET /deleted-farms`: those that the user can still bring back. */
export const deletedFarmListShape = type({ farms: deletedFarmShape.array() });
export type DeletedFarmList = typeof deletedFarmListShape.infer;
