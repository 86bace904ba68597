import { useAccountStore } from '../../api/account';
import { eraseLocalData } from '../../database/eraseLocalData';
import { openLocalData, useLocalData } from '../../database/localData';
import { readNamedPhotos } from '../../database/queries/namedPhotos';
import { useServices } from '../../services/services';

/** Photo files are shared by the phone's accounts, so those that another one names stay. */
export function useEraseNotebook(): () => void {
  const services = useServices();
  const account = useAccountStore();
  const { db, userId } = useLocalData();

  return () => {
    const othersPhotos = Object.keys(account.getState().homes)
      .filter((id) => id !== userId)
      .flatMap((id) => [...readNamedPhotos(openLocalData(services, id).db)]);
    eraseLocalData(db, services.photoFiles, new Set(othersPhotos));
    services.mapFiles.removeAll();
  };
}
