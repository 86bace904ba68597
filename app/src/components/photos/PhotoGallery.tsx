import type { Photo } from '@notebook/domain/photos/photo';
import type { ReactNode } from 'react';

import { readEntryPhotos } from '../../database/queries/photos';
import { readStuckPhotos } from '../../database/queries/unsentPhotos';
import { useFarmQuery } from '../../database/useLiveQuery';
import { useWords } from '../../i18n/useWords';
import { useSyncStatus } from '../../sync/SyncProvider';
import { Wrap } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { useAskedSync } from '../sync/useAskedSync';
import { Thumbnail } from './Thumbnail';

export function PhotoGallery({
  farmId,
  subjectId,
}: {
  farmId: string;
  subjectId: string;
}): ReactNode {
  const photos = useFarmQuery(readEntryPhotos, farmId, subjectId);
  if (photos.length === 0) return null;

  return (
    <>
      <Wrap>
        {photos.map(({ id, sha256 }, index) => (
          <Thumbnail key={id} photo={{ farmId, sha256 }} number={index + 1} />
        ))}
      </Wrap>
      <StuckPhotoNotices farmId={farmId} photos={photos} />
    </>
  );
}

function StuckPhotoNotices({ farmId, photos }: { farmId: string; photos: Photo[] }): ReactNode {
  const { t } = useWords();
  const stuck = useFarmQuery(readStuckPhotos, farmId);
  const busy = useSyncStatus(({ isSyncing }) => isSyncing);
  const retry = { label: t('common.tryAgain'), busy, onPress: useAskedSync() };

  return photos.map(({ id, sha256 }, index) => {
    const obstacle = stuck.find((file) => file.sha256 === sha256)?.obstacle;
    return (
      obstacle && (
        <Notice
          key={id}
          tone="error"
          title={t('photos.notSent', { number: index + 1 })}
          text={t(`photos.obstacles.${obstacle}`)}
          actions={[retry]}
        />
      )
    );
  });
}
