import type { ReactNode } from 'react';

export function CatalogueBanner(): ReactNode {
  return null;
}
