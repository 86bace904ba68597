import type { ReactNode } from 'react';

import type { SyncState } from '@notebook/domain/rows/saved';

export function SyncMark(props: { state: SyncState }): ReactNode {
  void props;
  return null;
}
