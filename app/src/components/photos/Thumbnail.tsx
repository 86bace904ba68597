import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { useApi } from '../../api/signedIn';
import { useAttempt } from '../../forms/useAttempt';
import { useWords } from '../../i18n/useWords';
import { useServices } from '../../services/services';
import { downloadPhoto, type PhotoFile } from '../../sync/downloadPhoto';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Column } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { FailedState, LoadingState } from '../../ui/states';
import { Tappable } from '../../ui/Tappable';
import { radius, useColors } from '../../ui/theme';
import { useSharePhoto } from './useSharePhoto';
import { whyMissing } from './whyMissing';

type Props = { photo: PhotoFile; number: number; onRemove?(): void };

/** Fetches the file when it is first looked at, and opens it large. */
export function Thumbnail({ photo, number, onRemove }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const api = useApi();
  const { photoFiles } = useServices();
  const sharePhoto = useSharePhoto();
  const attempt = useAttempt();
  const backgroundColor = useColors().surfaceVariant;
  const [isOpen, setOpen] = useState(false);
  const label = t('photos.numbered', { number });
  const file = useQuery({
    queryKey: ['photo', photo],
    queryFn: () => downloadPhoto({ api, photoFiles }, photo),
  });
  const uri = file.data;

  return (
    <>
      <Tappable
        aria-label={label}
        onPress={() => setOpen(true)}
        style={[styles.thumbnail, { backgroundColor }]}
      >
        {uri && <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />}
        {!uri && <Icon name={file.isError ? 'cloud-off-outline' : 'cloud-download-outline'} />}
      </Tappable>
      {isOpen && (
        <Sheet tall title={label} onClose={() => setOpen(false)}>
          <View style={styles.fill}>
            {uri && <Image source={{ uri }} resizeMode="contain" style={styles.fill} />}
            {file.isPending && <LoadingState />}
            {file.isError && (
              <FailedState
                text={whyMissing(file.error, t('photos.notHere'), words)}
                onRetry={file.refetch}
              />
            )}
          </View>
          <Column padded gap="small">
            {uri && (
              <Button
                icon="share-variant-outline"
                label={t('photos.share')}
                onPress={() => attempt(() => sharePhoto(photo.sha256, number))}
              />
            )}
            {onRemove && (
              <Button kind="plain" danger label={t('photos.remove')} onPress={onRemove} />
            )}
          </Column>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  thumbnail: {
    width: 100,
    height: 100,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.small,
  },
});
