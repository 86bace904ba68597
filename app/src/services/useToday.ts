import { type Day, dayOf } from '@notebook/domain/values/day';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from './services';

/** Looked up again when the app comes back to the front, which may be days later. */
export function useToday(): Day {
  const { clock } = useServices();
  return useSyncExternalStore(onAppStateChange, () => dayOf(clock.now()));
}

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}
