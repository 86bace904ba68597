import { type ReactNode, useState } from 'react';

import { LocalDataContext, openLocalData } from '../database/localData';
import { AccountDeletedScreen } from '../features/sync/AccountDeletedScreen';
import { useServices } from '../services/services';
import { Overlays } from '../ui/Overlays';
import { Navigator } from './Navigator';

/** Takes the place of `Session` once the account is deleted: no sync, and no screen of the notebook. */
export function DeletedSession({ userId }: { userId: string }): ReactNode {
  const services = useServices();
  const [local] = useState(() => openLocalData(services, userId));

  return (
    <LocalDataContext value={local}>
      <Overlays>
        <Navigator
          firstScreen="AccountDeleted"
          screens={{ AccountDeleted: AccountDeletedScreen }}
        />
      </Overlays>
    </LocalDataContext>
  );
}
