import type { ReactNode } from 'react';

export function AlertSettings(): ReactNode {
  return null;
}
