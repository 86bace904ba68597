import type { ReactNode } from 'react';

export function IncidentFormScreen(): ReactNode {
  return null;
}
