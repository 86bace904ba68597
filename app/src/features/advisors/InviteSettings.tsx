import type { ReactNode } from 'react';

export function InviteSettings(): ReactNode {
  return null;
}
