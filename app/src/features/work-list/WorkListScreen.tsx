import type { ReactNode } from 'react';

export function WorkListScreen(): ReactNode {
  return null;
}
