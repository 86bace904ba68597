import type { ReactNode } from 'react';

export function CheckOffer(props: { farmId: string; campaignId: string }): ReactNode {
  void props;
  return null;
}
