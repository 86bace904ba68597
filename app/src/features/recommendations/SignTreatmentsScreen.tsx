import type { ReactNode } from 'react';

export function SignTreatmentsScreen(): ReactNode {
  return null;
}
