import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { radius, space, target, useColors } from '../theme';
import { useAnchor } from './FieldScroller';
import { WantedMark } from './WantedMark';

/** What every field takes. `form.field(name)` gives the last four. */
export type FieldProps<Value> = {
  label: string;
  hint?: string;
  fieldName?: string;
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
};

/** For a field that starts empty, and cannot be emptied again once something is chosen. */
export type PickProps<Value> = Omit<FieldProps<Value>, 'value'> & { value: Value | null };

export type FrameProps = Omit<FieldProps<unknown>, 'value' | 'onChange'>;

/** The label above a field, and its hint or error below. */
export function FieldFrame({
  label,
  hint,
  fieldName,
  error,
  children,
}: FrameProps & { children: ReactNode }): ReactNode {
  const colors = useColors();
  const anchor = useAnchor('inError', error !== undefined);

  return (
    <WantedMark fieldName={fieldName}>
      <View ref={anchor} style={styles.frame}>
        <Text kind="label" tone="neutral">
          {label}
        </Text>
        {children}
        {error !== undefined && (
          <View accessible role="alert" aria-live="polite" style={styles.error}>
            <Icon name="alert-circle-outline" size={20} color={colors.error} />
            <Text kind="small" tone="error" style={styles.errorText}>
              {error}
            </Text>
          </View>
        )}
        {hint !== undefined && (
          <Text kind="small" tone="neutral">
            {hint}
          </Text>
        )}
      </View>
    </WantedMark>
  );
}

/** The outlined box that a value sits in. */
export function useFieldBox(state: { hasError: boolean; focused?: boolean }): StyleProp<ViewStyle> {
  const colors = useColors();
  return [
    styles.box,
    { backgroundColor: colors.surface, borderColor: colors.outline },
    state.focused && { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
    state.hasError && { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  ];
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  error: { flexDirection: 'row', gap: space.tiny },
  errorText: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    minHeight: target.least + space.tiny,
    paddingHorizontal: space.medium,
    borderRadius: radius.small,
    borderWidth: 1,
  },
});
