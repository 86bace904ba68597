import type { Photo } from '@notebook/domain/photos/photo';
import type { ReactNode } from 'react';

import { readEntryPhotos } from '../../database/queries/photos';
import { readStuckPhotos } from '../../database/queries/unsentPhotos';
import { useFarmQuery } from '../../database/useLiveQuery';
import { useWords } from '../../i18n/useWords';
import { useSyncStatus } from '../../sync/SyncProvider';
import { Notice } from '../../ui/Notice';
import { useAskedSync } from '../sync/useAskedSync';
import { FileList } from './FileList';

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
      <FileList farmId={farmId} files={photos} />
      <StuckPhotoNotices farmId={farmId} photos={photos} />
    </>
  );
}

function StuckPhotoNotices({ farmId, photos }: { farmId: string; photos: Photo[] }): ReactNode {
  const { t } = useWords();
  const stuck = useFarmQuery(readStuckPhotos, farmId);
  const busy = useSyncStatus(({ isSyncing }) => isSyncing);
  const retry = { label: t('common.tryAgain'), busy, onPress: useAskedSync() };

  const pictures = photos.filter(({ pdfName }) => pdfName === undefined);

  return photos.map((photo) => {
    const { id, sha256, pdfName } = photo;
    const obstacle = stuck.find((file) => file.sha256 === sha256)?.obstacle;
    return (
      obstacle && (
        <Notice
          key={id}
          tone="error"
          title={
            pdfName === undefined
              ? t('photos.notSent', { number: pictures.indexOf(photo) + 1 })
              : t('papers.pdfNotSent', { name: pdfName })
          }
          text={t(`photos.obstacles.${obstacle}`)}
          actions={[retry]}
        />
      )
    );
  });
}
