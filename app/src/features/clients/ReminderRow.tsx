import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWords } from '../../i18n/useWords';
import { Button, IconButton } from '../../ui/Button';
import { TextField } from '../../ui/fields/TextField';
import { Column } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Tag } from '../../ui/Tag';
import { useColors } from '../../ui/theme';
import { longestBody, type Reminder, wasSentToday } from './reminders';

type RowProps = {
  reminder: Reminder;
  isChosen: boolean;
  onToggle(): void;
  onEdit(): void;
  onShare(): void;
};

export function ReminderRow({
  reminder,
  isChosen,
  onToggle,
  onEdit,
  onShare,
}: RowProps): ReactNode {
  const { t } = useWords();
  const colors = useColors();
  const { name, body, readerNames } = reminder;
  const isReached = readerNames.length > 0;

  if (wasSentToday(reminder)) {
    return (
      <Row title={name}>
        <Tag tone="good" icon="check" label={t('clients.remind.doneToday')} />
      </Row>
    );
  }
  // The buttons are beside the row, since a screen reader cannot reach one inside a tick box.
  return (
    <View style={[styles.line, { backgroundColor: colors.surface }]}>
      <View style={styles.row}>
        <Row
          title={name}
          subtitle={body}
          {...(isReached && { checked: isChosen, onPress: onToggle })}
        >
          {isReached && <Tag icon="account-outline" label={readerNames.join(', ')} />}
        </Row>
      </View>
      <IconButton
        icon="pencil-outline"
        label={t('clients.remind.edit', { name })}
        onPress={onEdit}
      />
      {!isReached && (
        <IconButton
          icon="share-variant-outline"
          label={t('clients.remind.share', { name })}
          onPress={onShare}
        />
      )}
    </View>
  );
}

type SheetProps = { reminder: Reminder; onChange(body: string): void; onClose(): void };

/** What is typed is kept as it goes. Left blank, the farm's own list comes back. */
export function ReminderSheet({ reminder, onChange, onClose }: SheetProps): ReactNode {
  const { t } = useWords();
  const [typed, setTyped] = useState(reminder.body);

  function change(text: string): void {
    setTyped(text);
    onChange(text);
  }

  return (
    <Sheet
      title={reminder.name}
      onClose={onClose}
      footer={<Button kind="main" label={t('common.done')} onPress={onClose} />}
    >
      <Column padded>
        <TextField
          multiline
          numberOfLines={6}
          maxLength={longestBody}
          label={t('messages.message')}
          value={typed}
          onChange={change}
        />
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1 },
});
