import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from './services';

const intervalMs = 5 * 60_000;

/**
 * Calls `attempt` at once, when the network or the app comes back, and every few minutes, since a
 * weak signal can get better with no event to say so.
 */
export function useOnChanceOfSignal(attempt: () => unknown): void {
  const { network } = useServices();

  useEffect(() => {
    attempt();
    const timer = setInterval(attempt, intervalMs);
    const stopListening = network.onReconnect(attempt);
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') attempt();
    });

    return () => {
      clearInterval(timer);
      stopListening();
      appState.remove();
    };
  }, [network, attempt]);
}
