import type { ReactNode } from 'react';

export function ExportManyScreen(): ReactNode {
  return null;
}
