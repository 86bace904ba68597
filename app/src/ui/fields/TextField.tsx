import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { Text } from '../Text';
import { space, typeScale, useColors } from '../theme';
import { FieldFrame, type FieldProps, useFieldBox } from './FieldFrame';

export type InputOptions = Omit<TextInputProps, 'value' | 'onChange' | 'onChangeText' | 'style'> & {
  unit?: string;
};

type Props = FieldProps<string> & InputOptions;

export function TextField({
  label,
  hint,
  fieldName,
  error,
  value,
  onChange,
  unit,
  ...input
}: Props): ReactNode {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const box = useFieldBox({ hasError: error !== undefined, focused });

  return (
    <FieldFrame label={label} hint={hint} fieldName={fieldName} error={error}>
      <View style={box}>
        <TextInput
          aria-label={label}
          accessibilityHint={unit}
          placeholderTextColor={colors.outline}
          {...input}
          value={value}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, { color: colors.onSurface }, input.multiline && styles.multiline]}
        />
        {unit !== undefined && <Text tone="neutral">{unit}</Text>}
      </View>
    </FieldFrame>
  );
}

/** For a NIF or a register's number, which the keyboard must not correct. */
export function CodeField(props: Props): ReactNode {
  return <TextField autoCapitalize="characters" autoCorrect={false} {...props} />;
}

const styles = StyleSheet.create({
  // The box around it shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: space.medium,
    fontSize: typeScale.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
});
