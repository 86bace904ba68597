import type { ReactNode } from 'react';

export function PlotPageScreen(): ReactNode {
  return null;
}
