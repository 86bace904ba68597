import type { ReactNode } from 'react';

export function RecommendScreen(): ReactNode {
  return null;
}
