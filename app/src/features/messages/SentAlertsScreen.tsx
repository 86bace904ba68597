import { mostAlertsListed } from '@notebook/domain/api/alerts';
import { receiptsOfCopies } from '@notebook/domain/messages/receipts';
import { groupBy } from '@notebook/domain/values/groupBy';
import type { ReactNode } from 'react';

import { useUser } from '../../api/signedIn';
import { usePullToRefresh } from '../../components/sync/usePullToRefresh';
import { readAlertsSentBy, readReaders } from '../../database/queries/messages';
import { useLiveQuery } from '../../database/useLiveQuery';
import { useWords } from '../../i18n/useWords';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/Text';
import { FailedMailTag } from './MessageBubble';
import { useFailedMail } from './useFailedMail';

export function SentAlertsScreen(): ReactNode {
  const { t, format } = useWords();
  const alerts = useLiveQuery(readAlertsSentBy, useUser().id, mostAlertsListed);
  const readers = useLiveQuery(readReaders);
  const failedMail = useFailedMail(alerts);

  // One message to many farms is many messages with one time and text.
  const sendings = [...groupBy(alerts, ({ sentAt, text }) => sentAt + text).values()].flatMap(
    (copies) => {
      const receipts = receiptsOfCopies(copies, readers);
      const unread = receipts.filter(({ read }) => !read).map(({ displayName }) => displayName);
      const failed = copies.flatMap(({ id }) => failedMail.get(id) ?? []);
      return copies
        .slice(0, 1)
        .map((first) => ({ ...first, total: receipts.length, unread, failed }));
    },
  );

  return (
    <Screen title={t('messages.sentAlerts')} scrolls={false}>
      <List
        {...usePullToRefresh()}
        data={sendings}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={
          <EmptyState
            icon="bell-outline"
            title={t('messages.noAlerts')}
            text={t('messages.noAlertsText')}
          />
        }
        renderItem={({ item: { text, sentAt, total, unread, failed } }) => (
          <Row
            title={t('messages.readCount', { read: total - unread.length, total })}
            subtitle={format.instant(sentAt)}
          >
            <Text>{text}</Text>
            {unread.length > 0 && (
              <Text kind="small" tone="warning">
                {t('messages.notReadBy', { names: [...new Set(unread)].join(', ') })}
              </Text>
            )}
            <FailedMailTag names={[...new Set(failed)]} />
          </Row>
        )}
      />
    </Screen>
  );
}
