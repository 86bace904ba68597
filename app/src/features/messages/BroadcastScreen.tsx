import type { ReactNode } from 'react';

export function BroadcastScreen(): ReactNode {
  return null;
}
