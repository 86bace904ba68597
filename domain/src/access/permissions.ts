import type { ActiveRole } from '../farms/member';
import type { TableName } from '../rows/tables';

/** All that someone can do on a farm. To write is to add, edit or delete a row of that table. */
export type Action =
  | 'read'
  | 'read-messages'
  | 'get-alerts'
  | 'open-paper'
  | 'open-field-paper'
  | `write:${TableName}`
  | 'upload-photo'
  | 'close-campaign'
  | 'reopen-campaign'
  | 'recommend'
  | 'sign'
  | 'invite'
  | 'unlink'
  | 'share-with-team'
  | 'leave'
  | 'hand-over'
  | 'delete-farm';

type Permission = 'yes' | 'no' | 'own-rows' | 'new-rows' | 'with-advisor-account';

/** Who may do what, for phone and server alike. Read it through `can`. */
export const permissions: Record<Action, Record<ActiveRole, Permission>> = {
  read: { owner: 'yes', advisor: 'yes', worker: 'yes', guest: 'yes' },
  'read-messages': { owner: 'yes', advisor: 'yes', worker: 'yes', guest: 'no' },
  'get-alerts': { owner: 'yes', advisor: 'yes', worker: 'yes', guest: 'no' },
  // A paper's files, which show prices and personal details. Read these two through `mayOpenPaper`.
  'open-paper': { owner: 'yes', advisor: 'yes', worker: 'own-rows', guest: 'yes' },
  'open-field-paper': { owner: 'yes', advisor: 'yes', worker: 'yes', guest: 'yes' },

  'write:farms': { owner: 'yes', advisor: 'yes', worker: 'no', guest: 'no' },
  'write:plots': { owner: 'yes', advisor: 'yes', worker: 'no', guest: 'no' },
  'write:outlines': { owner: 'yes', advisor: 'yes', worker: 'no', guest: 'no' },
  'write:plot_groups': { owner: 'yes', advisor: 'yes', worker: 'no', guest: 'no' },
  // A worker's new campaign must have the dates that the calendar already gives its year.
  'write:campaigns': { owner: 'yes', advisor: 'yes', worker: 'new-rows', guest: 'no' },
  'write:people': { owner: 'yes', advisor: 'yes', worker: 'own-rows', guest: 'no' },
  'write:machines': { owner: 'yes', advisor: 'yes', worker: 'own-rows', guest: 'no' },
  'write:recipes': { owner: 'yes', advisor: 'yes', worker: 'no', guest: 'no' },
  'write:records': { owner: 'yes', advisor: 'yes', worker: 'own-rows', guest: 'no' },
  'write:photos': { owner: 'yes', advisor: 'yes', worker: 'own-rows', guest: 'no' },
  'write:incidents': { owner: 'yes', advisor: 'yes', worker: 'own-rows', guest: 'no' },
  'write:traps': { owner: 'yes', advisor: 'yes', worker: 'own-rows', guest: 'no' },
  'write:trap_counts': { owner: 'yes', advisor: 'yes', worker: 'own-rows', guest: 'no' },
  'write:purchases': { owner: 'yes', advisor: 'yes', worker: 'own-rows', guest: 'no' },
  'write:stock_counts': { owner: 'yes', advisor: 'yes', worker: 'own-rows', guest: 'no' },
  'write:papers': { owner: 'yes', advisor: 'yes', worker: 'own-rows', guest: 'no' },
  'write:messages': { owner: 'own-rows', advisor: 'own-rows', worker: 'own-rows', guest: 'no' },
  'write:read_markers': { owner: 'own-rows', advisor: 'own-rows', worker: 'own-rows', guest: 'no' },
  // Enough to decline a recommendation, since applying one only saves a record.
  // Writing its advice also takes `recommend`.
  'write:recommendations': { owner: 'yes', advisor: 'yes', worker: 'no', guest: 'no' },
  // Enough to withdraw a signature. Giving one also takes `sign`.
  'write:signatures': { owner: 'own-rows', advisor: 'own-rows', worker: 'no', guest: 'no' },
  // The file of any photo row: after a restore, a phone sends other people's photos too.
  'upload-photo': { owner: 'yes', advisor: 'yes', worker: 'yes', guest: 'no' },

  'close-campaign': { owner: 'yes', advisor: 'yes', worker: 'no', guest: 'no' },
  'reopen-campaign': { owner: 'yes', advisor: 'no', worker: 'no', guest: 'no' },

  // An advisor is the owner of the farms that they keep for clients who have no app.
  recommend: { owner: 'with-advisor-account', advisor: 'yes', worker: 'no', guest: 'no' },
  sign: { owner: 'with-advisor-account', advisor: 'yes', worker: 'no', guest: 'no' },

  invite: { owner: 'yes', advisor: 'no', worker: 'no', guest: 'no' },
  unlink: { owner: 'yes', advisor: 'no', worker: 'no', guest: 'no' },
  // An advisor's offer gives nothing until the owner agrees.
  'share-with-team': { owner: 'yes', advisor: 'yes', worker: 'no', guest: 'no' },
  leave: { owner: 'no', advisor: 'yes', worker: 'yes', guest: 'yes' },
  'hand-over': { owner: 'yes', advisor: 'no', worker: 'no', guest: 'no' },
  'delete-farm': { owner: 'yes', advisor: 'no', worker: 'no', guest: 'no' },
};
