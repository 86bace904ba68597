import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Searchbar } from 'react-native-paper';

import { useWords } from '../../i18n/useWords';
import { radius, useColors } from '../theme';

type Props = { label: string; value: string; onChange(text: string): void; autoFocus?: boolean };

export function SearchField({ label, value, onChange, autoFocus }: Props): ReactNode {
  const { t } = useWords();
  const colors = useColors();
  return (
    <Searchbar
      accessibilityLabel={label}
      placeholder={label}
      placeholderTextColor={colors.onSurfaceVariant}
      searchAccessibilityLabel={t('common.magnifier')}
      clearAccessibilityLabel={t('common.clearSearch')}
      autoCorrect={false}
      autoFocus={autoFocus}
      // Its only label is the placeholder, which cannot wrap.
      maxFontSizeMultiplier={1.5}
      maxLength={100}
      value={value}
      onChangeText={onChange}
      style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}
      inputStyle={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radius.large },
  input: { outlineWidth: 0, outlineStyle: 'solid' },
});
