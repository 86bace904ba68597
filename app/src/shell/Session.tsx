import type { User } from '@notebook/domain/api/account';
import { type ReactNode, useEffect, useMemo, useState } from 'react';

import { useAccountStore } from '../api/account';
import { createApi } from '../api/client';
import { credentialsOf } from '../api/credentials';
import { SignedInContext, useServerUrl, useUpdateProfile, useUser } from '../api/signedIn';
import { CatalogueProvider } from '../catalogue/CatalogueProvider';
import { LocalDataContext, openLocalData } from '../database/localData';
import { useErrorLog } from '../errors/useErrorLog';
import { SupportSender } from '../features/help/SupportSender';
import { PushListener } from '../features/messages/PushListener';
import { WelcomeScreen } from '../features/sign-in/WelcomeScreen';
import { createLastEntry, LastEntryContext } from '../forms/useLateDay';
import { useWords } from '../i18n/useWords';
import { PictureStore } from '../map/PictureStore';
import { PictureStoreContext } from '../map/usePictureStore';
import { FindingsKeeper } from '../review/FindingsKeeper';
import { useServices } from '../services/services';
import { SyncProvider } from '../sync/SyncProvider';
import { Overlays } from '../ui/Overlays';
import { Navigator } from './Navigator';
import { screens } from './screens';

/** Everything that lives as long as one account is signed in. */
export function Session({ user }: { user: User }): ReactNode {
  const services = useServices();
  const account = useAccountStore();
  const serverUrl = useServerUrl();
  const [local] = useState(() => openLocalData(services, user.id));
  const [api] = useState(() =>
    createApi(
      services.network,
      serverUrl,
      credentialsOf(user.id, { ...services, account }, serverUrl),
    ),
  );
  const signedIn = useMemo(() => ({ user, api }), [user, api]);

  return (
    <SignedInContext value={signedIn}>
      <LocalDataContext value={local}>
        <SyncProvider>
          <CatalogueProvider>
            <Overlays>
              {user.role === null ? (
                <Navigator firstScreen="Welcome" screens={{ Welcome: WelcomeScreen }} />
              ) : (
                <OpenNotebook />
              )}
            </Overlays>
          </CatalogueProvider>
        </SyncProvider>
      </LocalDataContext>
    </SignedInContext>
  );
}

function OpenNotebook(): ReactNode {
  useLanguageOnServer();
  const [lastEntry] = useState(createLastEntry);
  const { mapFiles, disk } = useServices();
  const [pictures] = useState(() => new PictureStore(mapFiles, disk));

  return (
    <LastEntryContext value={lastEntry}>
      <PictureStoreContext value={pictures}>
        <Navigator firstScreen="FarmList" screens={screens}>
          <PushListener />
          <SupportSender />
          <FindingsKeeper />
        </Navigator>
      </PictureStoreContext>
    </LastEntryContext>
  );
}

/** The server writes alerts in the user's language. Offline, it is told at the next start. */
function useLanguageOnServer(): void {
  const { language } = useWords();
  const isKnown = useUser().language === language;
  const updateProfile = useUpdateProfile();
  const { note } = useErrorLog();

  useEffect(() => {
    if (!isKnown) updateProfile({ language }).catch((error) => note('language', error));
  }, [isKnown, language, updateProfile, note]);
}
