import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';

import { useWords } from '../i18n/useWords';
import type { Routes, ScreensOf } from '../routes/routes';
import { typeScale, useColors } from '../ui/theme';
import { CrashBoundary } from './CrashBoundary';

const Stack = createNativeStackNavigator();

type Props = {
  /** The first of them is the one that opens. */
  screens: Partial<ScreensOf<Routes>>;
  /** What needs to navigate without being a screen. */
  children?: ReactNode;
};

export function Navigator({ screens, children }: Props): ReactNode {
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
        screenLayout={(screen) => <CrashBoundary>{screen.children}</CrashBoundary>}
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
          // A screen that is covered does not read the database again until it is back in sight.
          freezeOnBlur: true,
        }}
      >
        {Object.entries(screens).map(([name, screen]) => (
          // `ScreensOf` has already matched each screen with its route's parameters.
          <Stack.Screen key={name} name={name} component={screen as ComponentType} />
        ))}
      </Stack.Navigator>
      {children}
    </NavigationContainer>
  );
}
