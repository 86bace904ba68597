import type { ReactNode } from 'react';

export function DeleteFarmScreen(): ReactNode {
  return null;
}
