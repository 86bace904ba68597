import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useWords } from '../i18n/useWords';
import { addButtonClearance } from './AddButton';
import { type Action, Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { space, useColors } from './theme';
import { useIsTextLarge } from './useIsTextLarge';

type EmptyProps = {
  icon: IconName;
  title: string;
  text?: string;
  action?: Action;
  /** A floating "+" is over it, which large words would reach. */
  isUnderAddButton?: boolean;
};

export function EmptyState({ icon, title, text, action, isUnderAddButton }: EmptyProps): ReactNode {
  const colors = useColors();
  // Large words need the picture's room, or what to do next falls below the screen.
  const hasRoom = !useIsTextLarge();
  const align = hasRoom && styles.centred;
  return (
    <View style={hasRoom ? styles.state : [styles.tight, isUnderAddButton && styles.besideButton]}>
      {hasRoom && (
        <View style={[styles.disc, { backgroundColor: colors.primaryContainer }]}>
          <Icon name={icon} size={36} color={colors.primary} />
        </View>
      )}
      <Text kind="title" style={align}>
        {title}
      </Text>
      {text !== undefined && (
        <Text tone="neutral" style={align}>
          {text}
        </Text>
      )}
      {action && <Button {...action} />}
    </View>
  );
}

export function LoadingState({ text }: { text?: string }): ReactNode {
  const { t } = useWords();
  return (
    <View style={styles.state}>
      <ActivityIndicator size={36} />
      <Text tone="neutral" style={styles.centred}>
        {text ?? t('common.loading')}
      </Text>
    </View>
  );
}

export function FailedState({ text, onRetry }: { text: string; onRetry(): void }): ReactNode {
  const { t } = useWords();
  return (
    <EmptyState
      icon="cloud-off-outline"
      title={t('common.failed')}
      text={text}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: space.medium, padding: space.huge },
  tight: { gap: space.small, padding: space.large },
  besideButton: { paddingRight: addButtonClearance },
  disc: { width: 72, height: 72, borderRadius: 36, alignItems: 'center', justifyContent: 'center' },
  centred: { textAlign: 'center' },
});
