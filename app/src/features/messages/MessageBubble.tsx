import type { Message } from '@notebook/domain/messages/message';
import type { Receipt } from '@notebook/domain/messages/receipts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SyncMark } from '../../components/sync/SyncMark';
import { joinParts } from '../../describe/recordWords';
import { useWords } from '../../i18n/useWords';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { radius, space, useColors } from '../../ui/theme';

type Props = {
  message: Message;
  /** Null for the user's own. */
  sender: string | null;
  receipts: Receipt[];
  failedMail: string[];
};

export function MessageBubble({ message, sender, receipts, failedMail }: Props): ReactNode {
  const { t, format } = useWords();
  const colors = useColors();
  const readBy = receipts.filter(({ read }) => read).map(({ displayName }) => displayName);
  const receipt =
    sender === null && readBy.length > 0 ? t('messages.readBy', { names: readBy.join(', ') }) : '';
  const look = {
    backgroundColor: sender === null ? colors.primaryContainer : colors.surface,
    borderColor: message.isAlert ? colors.error : colors.outlineVariant,
  };

  return (
    <View accessible style={[styles.bubble, look, sender === null && styles.own]}>
      {sender !== null && (
        <Text kind="label" tone="good">
          {sender}
        </Text>
      )}
      {message.isAlert && <Tag tone="error" icon="bell-ring-outline" label={t('messages.alert')} />}
      <Text selectable>{message.text}</Text>
      <Text kind="caption" tone="neutral">
        {joinParts(format.instant(message.sentAt), receipt)}
      </Text>
      {message.syncState !== 'synced' && <SyncMark state={message.syncState} />}
      <FailedMailTag names={failedMail} />
    </View>
  );
}

export function FailedMailTag({ names }: { names: string[] }): ReactNode {
  const { t } = useWords();
  return (
    names.length > 0 && (
      <Tag
        tone="warning"
        icon="email-alert-outline"
        label={t('messages.mailFailed', { names: names.join(', ') })}
      />
    )
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-start',
    gap: space.tiny,
    maxWidth: '88%',
    padding: space.medium,
    borderRadius: radius.large,
    borderWidth: 1,
  },
  own: { alignSelf: 'flex-end' },
});
