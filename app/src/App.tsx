import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AccountContext, createAccountStore } from './api/account';
import { SignInScreen } from './features/sign-in/SignInScreen';
import { LanguageContext, languageFor } from './i18n/useWords';
import { Navigator } from './navigation/Navigator';
import { Session } from './navigation/Session';
import { type Services, ServicesContext } from './services/services';
import { darkTheme, lightTheme } from './ui/theme';

// Only the few screens that need the server use queries. Nothing is kept once such a screen
// closes, so one account never sees another's, and a failure is shown at once, not retried.
const atOnce = { retry: false, gcTime: 0, networkMode: 'always' } as const;
const queryOptions = { queries: atOnce, mutations: atOnce };

export function App({ services }: { services: Services }): ReactNode {
  const [account] = useState(() => createAccountStore(services));
  const [queries] = useState(() => new QueryClient({ defaultOptions: queryOptions }));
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
                  <Navigator screens={{ SignIn: SignInScreen }} />
                )}
              </PaperProvider>
            </SafeAreaProvider>
          </QueryClientProvider>
        </LanguageContext>
      </AccountContext>
    </ServicesContext>
  );
}
