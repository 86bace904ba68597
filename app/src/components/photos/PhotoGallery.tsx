import type { ReactNode } from 'react';

import { readPhotos } from '../../database/queries/photos';
import { useFarmQuery } from '../../database/useLiveQuery';
import { Wrap } from '../../ui/layout';
import { Thumbnail } from './Thumbnail';

export function PhotoGallery({
  farmId,
  subjectId,
}: {
  farmId: string;
  subjectId: string;
}): ReactNode {
  const photos = useFarmQuery(readPhotos, farmId, subjectId);
  if (photos.length === 0) return null;

  return (
    <Wrap>
      {photos.map(({ id, sha256 }, index) => (
        <Thumbnail key={id} photo={{ farmId, sha256 }} number={index + 1} />
      ))}
    </Wrap>
  );
}
