import type { ReactNode } from 'react';

export function RecordFormScreen(): ReactNode {
  return null;
}
