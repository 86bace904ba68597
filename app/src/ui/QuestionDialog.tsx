import { type ReactNode, useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { Modal } from 'react-native-paper';

import { useWords } from '../i18n/useWords';
import { type Action, Button } from './Button';
import { Text } from './Text';
import { radius, space, useColors } from './theme';

export type Question = {
  title: string;
  text: string;
  /** Names what happens, such as "Delete". Left out when there is nothing to agree to. */
  agreeLabel?: string;
  declineLabel?: string;
  danger?: boolean;
  /** Other ways on. Each declines the question first. */
  actions?: Action[];
};

type Props = { question: Question; onAnswer(agreed: boolean): void };

export function QuestionDialog({ question, onAnswer }: Props): ReactNode {
  const { t } = useWords();
  const { title, text, agreeLabel, danger, actions = [] } = question;
  const declineLabel = question.declineLabel ?? t(agreeLabel ? 'common.cancel' : 'common.close');
  const backgroundColor = useColors().surface;
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      visible
      onDismiss={() => onAnswer(false)}
      overlayAccessibilityLabel={t('common.dismiss')}
      contentContainerStyle={[styles.dialog, { backgroundColor }]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Text kind="title" role="heading">
          {title}
        </Text>
        <Text>{text}</Text>
        {agreeLabel !== undefined && (
          <Button kind="main" danger={danger} label={agreeLabel} onPress={() => onAnswer(true)} />
        )}
        {actions.map((action) => (
          <Button
            key={action.label}
            {...action}
            onPress={() => {
              onAnswer(false);
              action.onPress();
            }}
          />
        ))}
        <Button kind="plain" label={declineLabel} onPress={() => onAnswer(false)} />
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '90%', marginHorizontal: space.huge, borderRadius: radius.large },
  content: { gap: space.medium, padding: space.huge, paddingBottom: space.medium },
});
