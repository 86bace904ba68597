import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { ErrorLog } from './errorLog';

export const ErrorLogContext = createContext<ErrorLog | null>(null);

export function useErrorLog(): ErrorLog {
  const errorLog = use(ErrorLogContext);
  if (errorLog === null) throw new Error('useErrorLog needs the App around it');
  return errorLog;
}

export function useIsPhoneFull(): boolean {
  return useStore(useErrorLog().room.isFull);
}
