import type { ReactNode } from 'react';

export function SyncStatus(props: { farmId?: string }): ReactNode {
  void props;
  return null;
}
