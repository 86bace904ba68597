import type { ReactNode } from 'react';

export function MessageThread(props: { farmId: string }): ReactNode {
  void props;
  return null;
}
