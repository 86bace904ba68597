import type { ReactNode } from 'react';

export function WorkListEntry(): ReactNode {
  return null;
}
