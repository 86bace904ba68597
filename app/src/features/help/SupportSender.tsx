import type { ReactNode } from 'react';

export function SupportSender(): ReactNode {
  return null;
}
