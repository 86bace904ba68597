import type { ReactNode } from 'react';

import type { PhotoEdits } from '../../database/queries/photos';

export function PhotoField(props: {
  farmId: string;
  subjectId: string | undefined;
  value: PhotoEdits;
  onChange(edits: PhotoEdits): void;
}): ReactNode {
  void props;
  return null;
}
