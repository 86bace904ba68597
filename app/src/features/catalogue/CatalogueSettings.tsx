import type { ReactNode } from 'react';

export function CatalogueSettings(): ReactNode {
  return null;
}
