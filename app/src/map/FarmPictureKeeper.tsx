import { type ReactNode, useCallback, useEffect, useRef } from 'react';

import { useApi } from '../api/signedIn';
import { useLocalData } from '../database/localData';
import { countFarmOutlines, readFarmGeometries } from '../database/queries/farmGeometries';
import { useErrorLog } from '../errors/useErrorLog';
import { useServices } from '../services/services';
import { useOnChanceOfSignal } from '../services/useOnChanceOfSignal';
import { keepPictures } from './keepPictures';
import { usePictureStore } from './usePictureStore';

/** Sync goes first, and a glance at a client's farm downloads nothing. */
const delayMs = 20_000;

/** While a farm is open, puts the pictures of its plots on the phone. */
export function FarmPictureKeeper({ farmId }: { farmId: string }): ReactNode {
  const api = useApi();
  const store = usePictureStore();
  const { network } = useServices();
  const { db, changes } = useLocalData();
  const { note } = useErrorLog();
  const stop = useRef(() => {});

  const startOver = useCallback(() => {
    stop.current();
    const run = new AbortController();
    const keep = async () => {
      const outlines = readFarmGeometries(db, farmId);
      if (outlines.length > 0) await keepPictures({ api, store, network }, outlines, run.signal);
    };
    const timer = setTimeout(() => keep().catch((error) => note('map', error)), delayMs);

    stop.current = () => {
      clearTimeout(timer);
      run.abort();
    };
  }, [api, store, network, db, farmId, note]);

  useOnChanceOfSignal(startOver);
  // Not `useFarmQuery`, which rests while Farm home is covered, as it is when plots are added.
  useEffect(() => {
    const countOutlines = changes.remember(farmId, () => countFarmOutlines(db, farmId));
    let count = countOutlines();
    return changes.subscribe(() => {
      if (countOutlines() !== count) startOver();
      count = countOutlines();
    });
  }, [changes, db, farmId, startOver]);
  useEffect(() => () => stop.current(), []);

  return null;
}
