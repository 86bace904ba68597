import type { ReactNode } from 'react';

export function NeedsAttentionScreen(): ReactNode {
  return null;
}
