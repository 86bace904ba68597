import type { ReactNode } from 'react';

export function OpenRecommendations(props: { farmId: string }): ReactNode {
  void props;
  return null;
}
