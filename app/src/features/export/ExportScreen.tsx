import type { ReactNode } from 'react';

export function ExportScreen(): ReactNode {
  return null;
}
