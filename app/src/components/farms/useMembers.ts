import { can } from '@notebook/domain/access/can';
import type { Action } from '@notebook/domain/access/permissions';
import { mayChange, mayOpenPaper } from '@notebook/domain/access/rowAccess';
import { type Member, roleAmong } from '@notebook/domain/farms/member';
import type { Paper } from '@notebook/domain/papers/paper';
import type { TableName } from '@notebook/domain/rows/tables';
import { useCallback, useSyncExternalStore } from 'react';

import { useUser } from '../../api/signedIn';
import { useLocalData } from '../../database/localData';
import { useWords } from '../../i18n/useWords';

export type Members = {
  members: Member[];
  /** Whether the user may do that on this farm. For a write, it answers for a row of their own. */
  may(action: Action): boolean;
  /** Whether they may edit or delete all of these rows. */
  mayChange(table: TableName, ...rows: { authorId: string }[]): boolean;
  mayOpen(paper: Paper): boolean;
  nameOf(userId: string): string;
};

export function useMembers(farmId: string): Members {
  const { t } = useWords();
  const user = useUser();
  const { changes, membersOf } = useLocalData();
  const subscribe = useCallback((check: () => void) => changes.subscribe(check), [changes]);
  const members = useSyncExternalStore(subscribe, () => membersOf(farmId));
  const memberFor = (userId: string) => members.find((member) => member.userId === userId);
  const role = roleAmong(members, user.id);

  return {
    members,
    may: (action) => can(role, action, { accountType: user.role, isOwnRow: true }),
    mayChange: (table, ...rows) => mayChange({ userId: user.id, role }, table, rows),
    mayOpen: (paper) => mayOpenPaper({ userId: user.id, role }, paper),
    nameOf: (userId) =>
      userId === user.id ? user.displayName : memberFor(userId)?.displayName || t('common.someone'),
  };
}
