import type { ReactNode } from 'react';

export function PhotoGallery(props: { farmId: string; subjectId: string }): ReactNode {
  void props;
  return null;
}
