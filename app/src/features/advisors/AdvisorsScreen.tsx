import type { ReactNode } from 'react';

export function AdvisorsScreen(): ReactNode {
  return null;
}
