import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';

import { useWords } from '../i18n/useWords';
import type { Routes } from '../routes';
import { typeScale, useColors } from '../ui/theme';
import { CrashBoundary } from './CrashBoundary';
import type { Screens } from './screens';

const Stack = createNativeStackNavigator();

type Props = {
  screens: Partial<Screens>;
  firstScreen: keyof Routes;
  /** What needs to navigate without being a screen. */
  children?: ReactNode;
};

export function Navigator({ screens, firstScreen, children }: Props): ReactNode {
  const { t } = useWords();
  const { header, onHeader, background } = useColors();
  const colors = {
    ...DefaultTheme.colors,
    background,
    card: header,
    text: onHeader,
    primary: onHeader,
  };

  return (
    <NavigationContainer theme={{ ...DefaultTheme, colors }}>
      <Stack.Navigator
        initialRouteName={firstScreen}
        screenLayout={(screen) => (
          <CrashBoundary name={screen.route.name}>{screen.children}</CrashBoundary>
        )}
        screenOptions={{
          title: '',
          headerTintColor: onHeader,
          headerTitleStyle: {
            fontSize: typeScale.title.fontSize,
            fontWeight: typeScale.title.fontWeight,
          },
          headerShadowVisible: false,
          headerBackButtonDisplayMode: 'minimal',
          // Its jump over several screens would pass the assistant's steps by.
          headerBackButtonMenuEnabled: false,
          headerBackTitle: t('common.back'),
          // React 19 can retry two frozen screens for ever. A covered screen's queries rest anyway.
          freezeOnBlur: false,
        }}
      >
        {Object.entries(screens).map(([name, screen]) => (
          // `Screens` has already matched each screen with its route's parameters.
          <Stack.Screen key={name} name={name} component={screen as ComponentType} />
        ))}
      </Stack.Navigator>
      {children}
    </NavigationContainer>
  );
}
