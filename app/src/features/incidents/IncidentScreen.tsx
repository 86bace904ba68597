import type { ReactNode } from 'react';

export function IncidentScreen(): ReactNode {
  return null;
}
