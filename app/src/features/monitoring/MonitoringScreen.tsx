import type { ReactNode } from 'react';

export function MonitoringScreen(): ReactNode {
  return null;
}
