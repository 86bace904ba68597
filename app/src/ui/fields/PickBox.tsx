import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWords } from '../../i18n/useWords';
import { IconButton } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { FieldFrame, useFieldBox } from './FieldFrame';

type Props = {
  label: string;
  hint?: string;
  error?: string;
  /** What is chosen, in words, or null for nothing yet. */
  text: string | null;
  icon: IconName;
  onPress(): void;
  onClear?(): void;
};

/** A field that is chosen and not typed: it shows the choice, and opens a picker. */
export function PickBox({ label, hint, error, text, icon, onPress, onClear }: Props): ReactNode {
  const { t } = useWords();
  const box = useFieldBox({ hasError: error !== undefined });

  return (
    <FieldFrame label={label} hint={hint} error={error}>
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
