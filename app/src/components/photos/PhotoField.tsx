import { mostPhotos } from '@notebook/domain/photos/photo';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { type PhotoEdits, readEntryPhotos } from '../../database/queries/photos';
import { useFarmQuery } from '../../database/useLiveQuery';
import { usePhotoPicking } from '../../forms/usePhotoPicking';
import type { BoundField } from '../../forms/values';
import { useWords } from '../../i18n/useWords';
import { useServices } from '../../services/services';
import { Chip } from '../../ui/Chip';
import { FieldFrame } from '../../ui/fields/FieldFrame';
import { Wrap } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Thumbnail } from './Thumbnail';

type Props = BoundField<PhotoEdits> & { farmId: string; subjectId: string | undefined };

export function PhotoField({ farmId, subjectId, value, onChange }: Props): ReactNode {
  const { t } = useWords();
  const { links } = useServices();
  const kept = useFarmQuery(readEntryPhotos, farmId, subjectId).filter(
    ({ id }) => !value.removedIds.includes(id),
  );
  const room = mostPhotos - kept.length - value.added.length;
  const picking = usePhotoPicking({ value, onChange, room });

  const shown = [
    ...kept.map(({ id, sha256 }) => ({
      sha256,
      without: { removedIds: [...value.removedIds, id] },
    })),
    ...value.added.map((photo) => ({
      ...photo,
      without: { added: value.added.filter((other) => other !== photo) },
    })),
  ];

  return (
    <FieldFrame
      label={t('photos.title')}
      error={picking.isError ? t('photos.failed') : undefined}
      hint={room > 0 ? undefined : t('photos.full', { most: mostPhotos })}
    >
      {shown.length > 0 && (
        <Wrap>
          {shown.map(({ sha256, without }, index) => (
            <Thumbnail
              key={`${index} ${sha256}`}
              photo={{ farmId, sha256 }}
              number={index + 1}
              onRemove={() => onChange({ ...value, ...without })}
            />
          ))}
        </Wrap>
      )}
      {room > 0 && (
        <Wrap>
          <Chip
            icon="camera-outline"
            label={t('photos.camera')}
            disabled={picking.isPending}
            onPress={() => picking.mutate('camera')}
          />
          <Chip
            icon="image-outline"
            label={t('photos.gallery')}
            disabled={picking.isPending}
            onPress={() => picking.mutate('gallery')}
          />
          {picking.isPending && <ActivityIndicator />}
        </Wrap>
      )}
      {picking.data?.isCameraDenied && (
        <Notice
          tone="warning"
          text={t('photos.denied')}
          actions={[{ label: t('photos.openSettings'), onPress: links.openPhoneSettings }]}
        />
      )}
    </FieldFrame>
  );
}
