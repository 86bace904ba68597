import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useApi } from '../api/signedIn';
import { useErrorLog } from '../errors/useErrorLog';
import { useOnChanceOfSignal } from '../services/useOnChanceOfSignal';
import type { MapLink } from './MapLink';
import { TileFeeder, type Trouble } from './TileFeeder';
import { usePictureStore } from './usePictureStore';

const retryMs = 15_000;

type Feeding = { feeder: TileFeeder; trouble: Trouble | null; isOpening: boolean };

export function useTileFeeder(link: MapLink): Feeding {
  const api = useApi();
  const store = usePictureStore();
  const { note } = useErrorLog();
  const [feeder] = useState(
    () =>
      new TileFeeder({
        api,
        store,
        send: (message) => link.send(message),
        onError: (error) => note('map', error),
      }),
  );
  const trouble = useStore(feeder.trouble);
  const isOpening = useStore(feeder.isOpening);

  useOnChanceOfSignal(feeder.retry);
  useEffect(() => feeder.forgetAll, [feeder]);
  useEffect(() => {
    if (trouble === null) return;
    const timer = setInterval(feeder.retry, retryMs);
    return () => clearInterval(timer);
  }, [feeder, trouble]);

  return { feeder, trouble, isOpening };
}
