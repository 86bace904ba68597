import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWords } from '../../i18n/useWords';
import { IconButton } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { FieldFrame, type FrameProps, useFieldBox } from './FieldFrame';

type Props = FrameProps & {
  /** What is chosen, in words, or null for nothing yet. */
  text: string | null;
  icon: IconName;
  onPress(): void;
  onClear?(): void;
};

/** A field that is chosen and not typed: it shows the choice, and opens a picker. */
export function PickBox({ text, icon, onPress, onClear, ...frame }: Props): ReactNode {
  const { label, error } = frame;
  const { t } = useWords();
  const box = useFieldBox({ hasError: error !== undefined });

  return (
    <FieldFrame {...frame}>
      <View style={styles.line}>
        <Tappable
          aria-label={label}
          aria-valuetext={text ?? undefined}
          onPress={() => onPress()}
          style={[box, styles.fill]}
        >
          <Text tone={text === null ? 'neutral' : undefined} style={styles.fill}>
            {text ?? t('common.choose')}
          </Text>
          <Icon name={icon} />
        </Tappable>
        {onClear && text !== null && (
          <IconButton icon="close" label={t('common.clear', { label })} onPress={onClear} />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row' }, fill: { flex: 1 } });
