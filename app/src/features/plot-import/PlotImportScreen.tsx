import type { ReactNode } from 'react';

export function PlotImportScreen(): ReactNode {
  return null;
}
