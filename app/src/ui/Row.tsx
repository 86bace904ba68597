import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName, IconTile } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { space, target, useColors } from './theme';
import { useIsTextLarge } from './useIsTextLarge';

type Props = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  accent?: string;
  /** In place of an icon. */
  picture?: ReactNode;
  /** In place of the arrow. */
  end?: ReactNode;
  /** A figure or a worded button, in place of the arrow. Large text puts it under the words. */
  aside?: ReactNode;
  /** Makes the row a tick box. */
  checked?: boolean;
  /** For a row that folds what is under it. */
  expanded?: boolean;
  disabled?: boolean;
  onPress?(): void;
  /** Under the subtitle: tags, as a rule. */
  children?: ReactNode;
};

export function Row(props: Props): ReactNode {
  const { title, subtitle, icon, accent, end, aside, checked, disabled, onPress, children } = props;
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  const isTickBox = checked !== undefined;
  const besideWords = isTextLarge ? end : (end ?? aside);
  const style = [styles.row, { backgroundColor: colors.surface }];

  const content = (
    <>
      {isTickBox && (
        <Icon
          name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={28}
          color={colors.primary}
        />
      )}
      {icon && !isTextLarge && <IconTile name={icon} accent={accent} />}
      {props.picture}
      <View style={styles.words}>
        <Text kind="strong">{title}</Text>
        {Boolean(subtitle) && (
          <Text kind="small" tone="neutral">
            {subtitle}
          </Text>
        )}
        {children}
        {isTextLarge && aside && <View style={styles.under}>{aside}</View>}
      </View>
      {besideWords ?? (onPress && !isTickBox && <Icon name="chevron-right" />)}
    </>
  );

  if (onPress === undefined) return <View style={style}>{content}</View>;
  return (
    <Tappable
      role={isTickBox ? 'checkbox' : 'button'}
      aria-checked={checked}
      aria-expanded={props.expanded}
      disabled={disabled}
      onPress={() => onPress()}
      style={style}
    >
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    minHeight: target.main,
    paddingHorizontal: space.large,
    paddingVertical: space.medium,
  },
  under: { alignItems: 'flex-end' },
  words: { flex: 1, gap: 2 },
});
