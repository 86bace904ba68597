import type { ReactNode } from 'react';

export function RecordFindings(props: { farmId: string; recordId: string }): ReactNode {
  void props;
  return null;
}
