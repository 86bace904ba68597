import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AccountContext, createAccountStore } from './api/account';
import { createQueryClient } from './api/createQueryClient';
import { SignInScreen } from './features/sign-in/SignInScreen';
import { LanguageContext, languageFor } from './i18n/useWords';
import { type Services, ServicesContext } from './services/services';
import { Navigator } from './shell/Navigator';
import { Session } from './shell/Session';
import { darkTheme, lightTheme } from './ui/theme';

export function App({ services }: { services: Services }): ReactNode {
  const [account] = useState(() => createAccountStore(services));
  const [queries] = useState(createQueryClient);
  const { user, chosenLanguage } = useStore(account);
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;

  return (
    <ServicesContext value={services}>
      <AccountContext value={account}>
        <LanguageContext value={chosenLanguage ?? languageFor(services.phoneLanguages())}>
          <QueryClientProvider client={queries}>
            <SafeAreaProvider>
              <PaperProvider theme={theme}>
                <StatusBar style="light" />
                {user ? (
                  <Session key={user.id} user={user} />
                ) : (
                  <Navigator firstScreen="SignIn" screens={{ SignIn: SignInScreen }} />
                )}
              </PaperProvider>
            </SafeAreaProvider>
          </QueryClientProvider>
        </LanguageContext>
      </AccountContext>
    </ServicesContext>
  );
}
