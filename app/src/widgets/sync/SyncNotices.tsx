import type { ReactNode } from 'react';

export function SyncNotices(props: { farmId?: string }): ReactNode {
  void props;
  return null;
}
