import type { ReactNode } from 'react';

export function OutsideTreatmentScreen(): ReactNode {
  return null;
}
