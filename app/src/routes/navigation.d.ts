import type { Routes } from './routes';

// Gives `useNavigation` our routes, in the way that React Navigation documents.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
