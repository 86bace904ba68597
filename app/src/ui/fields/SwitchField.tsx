import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { space } from '../theme';
import type { FieldProps } from './FieldFrame';
import { WantedMark } from './WantedMark';

/** The whole line is the target, not only the switch. */
export function SwitchField({
  label,
  hint,
  fieldName,
  value,
  onChange,
}: FieldProps<boolean>): ReactNode {
  return (
    <WantedMark fieldName={fieldName}>
      <Tappable
        role="switch"
        aria-label={label}
        aria-checked={value}
        accessibilityHint={hint}
        onPress={() => onChange(!value)}
        style={styles.line}
      >
        <View style={styles.words}>
          <Text>{label}</Text>
          {hint !== undefined && (
            <Text kind="small" tone="neutral">
              {hint}
            </Text>
          )}
        </View>
        <View aria-hidden style={styles.picture}>
          <Switch value={value} />
        </View>
      </Tappable>
    </WantedMark>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.medium },
  words: { flex: 1 },
  picture: { pointerEvents: 'none' },
});
