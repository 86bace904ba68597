import type { ReactNode } from 'react';

import type { Treatment } from '@notebook/domain/treatments/treatment';

export function TreatmentDetails(props: { treatment: Treatment }): ReactNode {
  void props;
  return null;
}
