import type { ReactNode } from 'react';

export function NotebookCheckScreen(): ReactNode {
  return null;
}
