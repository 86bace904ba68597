import { type ReactNode, useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Divider, Modal } from 'react-native-paper';

import { useWords } from '../i18n/useWords';
import { type Action, Button } from './Button';
import { Text } from './Text';
import { radius, space, useColors } from './theme';
import { useIsTextLarge } from './useIsTextLarge';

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
  const colors = useColors();
  const look = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  const isTextLarge = useIsTextLarge();
  const answersHeight = useWindowDimensions().height / 2;
  const padding = { paddingHorizontal: isTextLarge ? space.large : space.huge };
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      visible
      onDismiss={() => onAnswer(false)}
      overlayAccessibilityLabel={t('common.dismiss')}
      contentContainerStyle={[styles.dialog, isTextLarge && styles.wide, look]}
    >
      <ScrollView persistentScrollbar contentContainerStyle={[styles.words, padding]}>
        <Text kind="title" role="heading">
          {title}
        </Text>
        <Text>{text}</Text>
      </ScrollView>
      {isTextLarge && <Divider />}
      {/* The answers stay in sight while a long text scrolls. */}
      <ScrollView
        persistentScrollbar
        style={[styles.docked, { maxHeight: answersHeight }]}
        contentContainerStyle={[styles.answers, padding]}
      >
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
  dialog: {
    maxHeight: '90%',
    marginHorizontal: space.huge,
    borderRadius: radius.large,
    borderWidth: 1,
  },
  wide: { maxHeight: '96%', marginHorizontal: space.small },
  words: { gap: space.medium, paddingTop: space.huge, paddingBottom: space.small },
  docked: { flexShrink: 0 },
  answers: { gap: space.small, paddingVertical: space.medium },
});
