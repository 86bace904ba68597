import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AccountContext, createAccountStore, useAccount } from './api/account';
import { createQueryClient } from './api/createQueryClient';
import { createErrorLog } from './errors/errorLog';
import { ErrorLogContext } from './errors/useErrorLog';
import { waitingForRoom } from './errors/waitingForRoom';
import { SignInScreen } from './features/sign-in/SignInScreen';
import { LanguageContext, languageFor } from './i18n/useWords';
import { type Services, ServicesContext } from './services/services';
import { AppBoundary } from './shell/CrashBoundary';
import { DeletedSession } from './shell/DeletedSession';
import { Navigator } from './shell/Navigator';
import { PhoneFullNotice } from './shell/PhoneFullNotice';
import { Session } from './shell/Session';
import { darkTheme, lightTheme } from './ui/theme';

export function App({ services }: { services: Services }): ReactNode {
  const [errorLog] = useState(() => createErrorLog(services));
  const [account] = useState(() =>
    createAccountStore({
      ...services,
      preferences: waitingForRoom(services.preferences, errorLog),
    }),
  );
  const [queries] = useState(() => createQueryClient(errorLog.note));
  const { chosenLanguage } = useStore(account);
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;

  useEffect(
    () => services.onUncaughtError((error) => errorLog.note('uncaught', error)),
    [services, errorLog],
  );

  return (
    <ServicesContext value={services}>
      <ErrorLogContext value={errorLog}>
        <AccountContext value={account}>
          <LanguageContext value={chosenLanguage ?? languageFor(services.phoneLanguages())}>
            <QueryClientProvider client={queries}>
              <SafeAreaProvider>
                <PaperProvider theme={theme}>
                  <StatusBar style="light" />
                  <PhoneFullNotice>
                    <AppBoundary>
                      <NotebookOrSignIn />
                    </AppBoundary>
                  </PhoneFullNotice>
                </PaperProvider>
              </SafeAreaProvider>
            </QueryClientProvider>
          </LanguageContext>
        </AccountContext>
      </ErrorLogContext>
    </ServicesContext>
  );
}

function NotebookOrSignIn(): ReactNode {
  const { user, revocation } = useAccount();

  if (user === null) return <Navigator firstScreen="SignIn" screens={{ SignIn: SignInScreen }} />;
  if (revocation === 'account-deleted') return <DeletedSession userId={user.id} />;
  return <Session key={user.id} user={user} />;
}
