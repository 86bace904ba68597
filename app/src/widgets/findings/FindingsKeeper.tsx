import type { ReactNode } from 'react';

export function FindingsKeeper(): ReactNode {
  return null;
}
