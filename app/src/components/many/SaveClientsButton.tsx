import type { ReactNode } from 'react';

import { useWords } from '../../i18n/useWords';
import { Button } from '../../ui/Button';
import type { ClientListRef } from './ClientList';
import type { Clients } from './useClients';

type Props = { clients: Clients; listRef: ClientListRef; onPress(): void };

/** With nobody to save, it ends a job that is done, or brings the clients into sight on a small phone. */
export function SaveClientsButton({
  clients: { all, ticked },
  listRef,
  onPress,
}: Props): ReactNode {
  const { t } = useWords();
  if (ticked.length > 0)
    return (
      <Button kind="main" label={t('forMany.save', { count: ticked.length })} onPress={onPress} />
    );
  if (all.some(({ state }) => state === 'saved'))
    return <Button kind="main" label={t('common.done')} onPress={onPress} />;

  return (
    <Button
      kind="beside-main"
      icon="arrow-down"
      label={t('forMany.tickSome')}
      onPress={() =>
        void listRef.current?.scrollToIndex({ index: 0, viewPosition: 0.4, animated: true })
      }
    />
  );
}
