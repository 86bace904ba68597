import type { ReactNode } from 'react';

export function RecommendationScreen(): ReactNode {
  return null;
}
