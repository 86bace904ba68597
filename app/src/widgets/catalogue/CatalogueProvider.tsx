import type { ReactNode } from 'react';

export function CatalogueProvider(props: { children: ReactNode }): ReactNode {
  return props.children;
}
