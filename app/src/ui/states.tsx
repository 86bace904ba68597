import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useWords } from '../i18n/useWords';
import { type Action, Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { space, useColors } from './theme';

type EmptyProps = { icon: IconName; title: string; text?: string; action?: Action };

export function EmptyState({ icon, title, text, action }: EmptyProps): ReactNode {
  const colors = useColors();
  // Large words need the picture's room, or what to do next falls below the screen.
  const hasRoom = useWindowDimensions().fontScale < 1.3;
  return (
    <View style={styles.state}>
      {hasRoom && (
        <View style={[styles.disc, { backgroundColor: colors.primaryContainer }]}>
          <Icon name={icon} size={36} color={colors.primary} />
        </View>
      )}
      <Text kind="title" style={styles.centred}>
        {title}
      </Text>
      {text !== undefined && (
        <Text tone="neutral" style={styles.centred}>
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
  disc: { width: 72, height: 72, borderRadius: 36, alignItems: 'center', justifyContent: 'center' },
  centred: { textAlign: 'center' },
});
