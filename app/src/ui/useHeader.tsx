import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useLayoutEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type Action, IconButton } from './Button';
import type { IconName } from './Icon';
import { Text } from './Text';
import { space, target, useColors } from './theme';

export type HeaderAction = Action & { icon: IconName };

/** Fills the native header of the screen that calls it. */
export function useHeader(title: string, actions?: HeaderAction[]): void {
  const navigation = useNavigation();
  const { onHeader } = useColors();

  useLayoutEffect(() => {
    const buttons = actions?.map((action) => (
      <IconButton key={action.label} {...action} color={onHeader} />
    ));
    const actionCount = actions?.length ?? 0;
    navigation.setOptions({
      title,
      headerTitle:
        actionCount > 1 ? () => <NarrowTitle title={title} actionCount={actionCount} /> : undefined,
      headerRight: buttons && (() => <View style={styles.buttons}>{buttons}</View>),
    });
  }, [navigation, title, actions, onHeader]);
}

/** The navigator's own title has one line, too short beside several buttons. Like it, this keeps its size. */
function NarrowTitle({ title, actionCount }: { title: string; actionCount: number }): ReactNode {
  const color = useColors().onHeader;
  const buttonsAndBack = (actionCount + 1) * target.least;
  const maxWidth = useWindowDimensions().width - buttonsAndBack - 2 * space.large;

  return (
    <Text
      kind="title"
      role="heading"
      numberOfLines={2}
      allowFontScaling={false}
      style={[styles.title, { color, maxWidth }]}
    >
      {title}
    </Text>
  );
}

const lowestHeaderHeight = 44;

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row' },
  title: { lineHeight: lowestHeaderHeight / 2 },
});
