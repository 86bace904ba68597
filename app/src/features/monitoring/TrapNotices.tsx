import type { ReactNode } from 'react';

export function TrapNotices(props: { farmId: string }): ReactNode {
  void props;
  return null;
}
