import type { ReactNode } from 'react';

export function TrapScreen(): ReactNode {
  return null;
}
