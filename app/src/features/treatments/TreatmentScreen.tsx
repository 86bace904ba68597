import type { ReactNode } from 'react';

export function TreatmentScreen(): ReactNode {
  return null;
}
