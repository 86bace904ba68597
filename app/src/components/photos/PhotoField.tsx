import { mostBytesPerPhoto } from '@notebook/domain/api/photos';
import { mostFilesPerPaper } from '@notebook/domain/papers/paper';
import { mostPhotos } from '@notebook/domain/photos/photo';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { type PhotoEdits, readEntryPhotos } from '../../database/queries/photos';
import { useFarmQuery } from '../../database/useLiveQuery';
import { useAttempt } from '../../forms/useAttempt';
import { usePhotoPicking } from '../../forms/usePhotoPicking';
import type { BoundField } from '../../forms/values';
import { useWords } from '../../i18n/useWords';
import { useServices } from '../../services/services';
import { Chip } from '../../ui/Chip';
import { FieldFrame } from '../../ui/fields/FieldFrame';
import { Wrap } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { FileList } from './FileList';

type Props = BoundField<PhotoEdits> & {
  farmId: string;
  subjectId: string | undefined;
  label?: string;
  /** They are a paper's pages: there may be more of them, and PDFs too. */
  ofPaper?: boolean;
  /** Between the label and the pictures. */
  children?: ReactNode;
};

export function PhotoField(props: Props): ReactNode {
  const { farmId, subjectId, value, onChange, ofPaper = false } = props;
  const { t } = useWords();
  const { links } = useServices();
  const attempt = useAttempt();
  const kept = useFarmQuery(readEntryPhotos, farmId, subjectId).filter(
    ({ id }) => !value.removedIds.includes(id),
  );
  const most = ofPaper ? mostFilesPerPaper : mostPhotos;
  const room = most - kept.length - value.added.length;
  const picking = usePhotoPicking({ value, onChange, room });
  const refusal = picking.data?.refusal;

  const files = [
    ...kept.map((photo) => ({
      ...photo,
      onRemove: () => onChange({ ...value, removedIds: [...value.removedIds, photo.id] }),
    })),
    ...value.added.map((photo) => ({
      ...photo,
      onRemove: () => onChange({ ...value, added: value.added.filter((other) => other !== photo) }),
    })),
  ];

  function findError(): string | undefined {
    if (picking.isError)
      return t(picking.variables === 'pdf' ? 'papers.pdfFailed' : 'photos.failed');
    if (refusal) return t(`papers.refusals.${refusal}`, { most: mostBytesPerPhoto / 1_000_000 });
    return props.error;
  }

  return (
    <FieldFrame
      label={props.label ?? t('photos.title')}
      error={findError()}
      hint={room > 0 ? undefined : t(ofPaper ? 'papers.full' : 'photos.full', { most })}
    >
      {props.children}
      <FileList farmId={farmId} files={files} />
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
          {ofPaper && (
            <Chip
              label={t('papers.pdf')}
              disabled={picking.isPending}
              onPress={() => picking.mutate('pdf')}
            />
          )}
          {picking.isPending && <ActivityIndicator />}
        </Wrap>
      )}
      {picking.data?.isCameraDenied && (
        <Notice
          tone="warning"
          text={t('photos.denied')}
          actions={[
            { label: t('photos.openSettings'), onPress: () => attempt(links.openPhoneSettings) },
          ]}
        />
      )}
    </FieldFrame>
  );
}
