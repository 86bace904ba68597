import type { TableName } from '@notebook/domain/rows/tables';
import type { ReactNode } from 'react';

import { useUser } from '../../api/signedIn';
import { useWords } from '../../i18n/useWords';
import { Notice } from '../../ui/Notice';
import { useMembers } from './useMembers';

/** Tells a guest why the farm has no buttons, and until when they have it. */
export function GuestNotice({ farmId }: { farmId: string }): ReactNode {
  const { t, format } = useWords();
  const { id } = useUser();
  const until = useMembers(farmId).members.find(({ userId }) => userId === id)?.until;
  if (!until) return null;

  return <Notice icon="eye-outline" text={t('roles.guestUntil', { day: format.day(until) })} />;
}

type Props = { farmId: string; table: TableName; rows: readonly { authorId: string }[] };

/** Tells a worker why this entry, unlike their own, has no "Edit". */
export function OthersEntryNotice({ farmId, table, rows }: Props): ReactNode {
  const { t } = useWords();
  const { mayChange } = useMembers(farmId);
  if (!mayChange(table) || mayChange(table, ...rows)) return null;

  return <Notice icon="account-lock-outline" text={t('roles.onlyOwn')} />;
}
