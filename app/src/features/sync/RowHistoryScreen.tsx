import type { ReactNode } from 'react';

export function RowHistoryScreen(): ReactNode {
  return null;
}
