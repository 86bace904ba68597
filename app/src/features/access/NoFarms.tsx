import type { ReactNode } from 'react';

import { useUser } from '../../api/signedIn';
import { useWords } from '../../i18n/useWords';
import { Column } from '../../ui/layout';
import { EmptyState, LoadingState } from '../../ui/states';
import { DeletedFarms } from './DeletedFarms';
import { useDeletedFarms } from './useDeletedFarms';

/** For an account with no farm: those that it can bring back, or else how to start. */
export function NoFarms(): ReactNode {
  const { t } = useWords();
  const { role } = useUser();
  const deleted = useDeletedFarms();

  if (deleted.isPending) return <LoadingState text={t('farms.fetching')} />;
  if (deleted.data?.farms.length) {
    return (
      <Column padded>
        <DeletedFarms />
      </Column>
    );
  }
  return (
    <EmptyState
      icon="barn"
      title={t(deleted.isError ? 'farms.none' : 'farms.emptyTitle')}
      text={t(role === 'advisor' ? 'farms.emptyAdvisorText' : 'farms.emptyText')}
    />
  );
}
