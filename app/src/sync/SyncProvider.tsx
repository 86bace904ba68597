import type { ReactNode } from 'react';

export function SyncProvider(props: { children: ReactNode }): ReactNode {
  return props.children;
}
