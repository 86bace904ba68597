import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Modal, ProgressBar } from 'react-native-paper';

import { useWords } from '../i18n/useWords';
import { Button } from './Button';
import { Text } from './Text';
import { radius, space, useColors } from './theme';

export type Progress = { title: string; done: number; total: number; onStop(): void };

/** A stray tap beside it stops nothing. Android's Back does. */
export function ProgressDialog({ title, done, total, onStop }: Progress): ReactNode {
  const { t } = useWords();
  const backgroundColor = useColors().surface;
  const [isStopping, setIsStopping] = useState(false);
  useEffect(() => Keyboard.dismiss(), []);

  function stop(): void {
    setIsStopping(true);
    onStop();
  }

  return (
    <Modal
      visible
      dismissable={false}
      dismissableBackButton
      onDismiss={stop}
      overlayAccessibilityLabel={title}
      contentContainerStyle={[styles.dialog, { backgroundColor }]}
    >
      <Text kind="title" role="heading">
        {title}
      </Text>
      <View>
        {/* With `progress`, each slice would start the animation again, and the bar fall behind. */}
        <ProgressBar animatedValue={done / total} style={styles.bar} />
      </View>
      <Text tone="neutral">{t('common.progress', { done, total })}</Text>
      <Button kind="plain" label={t('common.stop')} busy={isStopping} onPress={stop} />
    </Modal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    gap: space.medium,
    marginHorizontal: space.huge,
    padding: space.huge,
    paddingBottom: space.medium,
    borderRadius: radius.large,
  },
  bar: { height: 8, borderRadius: 4 },
});
