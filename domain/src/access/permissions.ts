import type { ActiveRole } from '../farms/member';
import type { TableName } from '../rows/tables';

/** All that someone can do on a farm. To write is to add, edit or delete a row of that table. */
export type Action =
  | 'read'
  | 'get-alerts'
  | `write:${TableName}`
  | 'upload-photo'
  | 'close-campaign'
  | 'reopen-campaign'
  | 'recommend'
  | 'sign'
  | 'invite'
  | 'unlink'
  | 'leave'
  | 'hand-over'
  | 'delete-farm';

type Permission = 'yes' | 'no' | 'own-rows' | 'with-advisor-account';

/** Who may do what, for phone and server alike. Read it through `can`. */
export const permissions: Record<Action, Record<ActiveRole, Permission>> = {
  read: { owner: 'yes', advisor: 'yes' },
  'get-alerts': { owner: 'yes', advisor: 'yes' },

  'write:farms': { owner: 'yes', advisor: 'yes' },
  'write:plots': { owner: 'yes', advisor: 'yes' },
  'write:outlines': { owner: 'yes', advisor: 'yes' },
  'write:plot_groups': { owner: 'yes', advisor: 'yes' },
  'write:campaigns': { owner: 'yes', advisor: 'yes' },
  'write:people': { owner: 'yes', advisor: 'yes' },
  'write:machines': { owner: 'yes', advisor: 'yes' },
  'write:recipes': { owner: 'yes', advisor: 'yes' },
  'write:records': { owner: 'yes', advisor: 'yes' },
  'write:photos': { owner: 'yes', advisor: 'yes' },
  'write:incidents': { owner: 'yes', advisor: 'yes' },
  'write:traps': { owner: 'yes', advisor: 'yes' },
  'write:trap_counts': { owner: 'yes', advisor: 'yes' },
  'write:messages': { owner: 'own-rows', advisor: 'own-rows' },
  'write:read_markers': { owner: 'own-rows', advisor: 'own-rows' },
  // Enough to apply or decline a recommendation. Writing its advice also takes `recommend`.
  'write:recommendations': { owner: 'yes', advisor: 'yes' },
  // Enough to withdraw a signature. Giving one also takes `sign`.
  'write:signatures': { owner: 'own-rows', advisor: 'own-rows' },
  // The file of any photo row: after a restore, a phone sends other people's photos too.
  'upload-photo': { owner: 'yes', advisor: 'yes' },

  'close-campaign': { owner: 'yes', advisor: 'yes' },
  'reopen-campaign': { owner: 'yes', advisor: 'no' },

  // An advisor is the owner of the farms that they keep for clients who have no app.
  recommend: { owner: 'with-advisor-account', advisor: 'yes' },
  sign: { owner: 'with-advisor-account', advisor: 'yes' },

  invite: { owner: 'yes', advisor: 'no' },
  unlink: { owner: 'yes', advisor: 'no' },
  leave: { owner: 'no', advisor: 'yes' },
  'hand-over': { owner: 'yes', advisor: 'no' },
  'delete-farm': { owner: 'yes', advisor: 'no' },
};
