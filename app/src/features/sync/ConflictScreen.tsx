import type { ReactNode } from 'react';

export function ConflictScreen(): ReactNode {
  return null;
}
