import type { Message } from '@notebook/domain/messages/message';
import { receiptsOf } from '@notebook/domain/messages/receipts';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { FlatList, ScrollView, StyleSheet } from 'react-native';

import { useMembers } from '../../components/farms/useMembers';
import { useLocalData } from '../../database/localData';
import { markRead, readReaders, readThread } from '../../database/queries/messages';
import { useFarmQuery } from '../../database/useLiveQuery';
import { useErrorLog } from '../../errors/useErrorLog';
import { useWords } from '../../i18n/useWords';
import { EmptyState } from '../../ui/states';
import { space } from '../../ui/theme';
import { Composer } from './Composer';
import { MessageBubble } from './MessageBubble';
import { useFailedMail } from './useFailedMail';

const messagesPerPage = 40;

export function MessageThread({ farmId }: { farmId: string }): ReactNode {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const local = useLocalData();
  const errorLog = useErrorLog();
  const isFocused = useIsFocused();
  const { nameOf } = useMembers(farmId);
  const [limit, setLimit] = useState(messagesPerPage);

  const thread = useFarmQuery(readThread, farmId, limit);
  const readers = useFarmQuery(readReaders, farmId).get(farmId) ?? [];
  const isOwn = ({ authorId }: Message) => authorId === local.userId;
  const failedMail = useFailedMail(
    thread.filter((message) => message.isAlert && isOwn(message)),
    farmId,
  );
  const newestSerial = thread.find((message) => !isOwn(message))?.serial ?? 0;

  useEffect(() => {
    if (isFocused) errorLog.attempt('read marker', () => markRead(local, farmId, newestSerial));
  }, [local, errorLog, farmId, newestSerial, isFocused]);

  const invite = {
    label: t('access.invites.advisor'),
    onPress: () => navigate('Access', { farmId }),
  };

  return (
    <>
      {thread.length === 0 ? (
        <ScrollView>
          <EmptyState
            icon="message-outline"
            title={t('messages.emptyTitle')}
            text={t('messages.emptyText')}
            action={readers.length > 1 ? undefined : invite}
          />
        </ScrollView>
      ) : (
        <FlatList
          inverted
          data={thread}
          contentContainerStyle={styles.thread}
          onEndReached={() => setLimit(thread.length + messagesPerPage)}
          renderItem={({ item }) => (
            <MessageBubble
              message={item}
              sender={isOwn(item) ? null : nameOf(item.authorId)}
              receipts={receiptsOf(item, readers)}
              failedMail={failedMail.get(item.id) ?? []}
            />
          )}
        />
      )}
      <Composer key={farmId} farmId={farmId} />
    </>
  );
}

const styles = StyleSheet.create({ thread: { gap: space.small, padding: space.large } });
