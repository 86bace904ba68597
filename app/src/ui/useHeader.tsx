import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Action, IconButton } from './Button';
import type { IconName } from './Icon';
import { useColors } from './theme';

export type HeaderAction = Action & { icon: IconName };

/** Fills the native header of the screen that calls it. */
export function useHeader(title: string, actions?: HeaderAction[]): void {
  const navigation = useNavigation();
  const { onHeader } = useColors();

  useLayoutEffect(() => {
    const buttons = actions?.map((action) => (
      <IconButton key={action.label} {...action} color={onHeader} />
    ));
    navigation.setOptions({
      title,
      headerRight: buttons && (() => <View style={styles.buttons}>{buttons}</View>),
    });
  }, [navigation, title, actions, onHeader]);
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row' } });
