import type { ReactNode } from 'react';

export function LinkFarmScreen(): ReactNode {
  return null;
}
