import type { ReactNode } from 'react';

export function RecordDetailScreen(): ReactNode {
  return null;
}
