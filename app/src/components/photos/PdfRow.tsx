import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { useApi } from '../../api/signedIn';
import { useAttempt } from '../../forms/useAttempt';
import { useWords } from '../../i18n/useWords';
import { useServices } from '../../services/services';
import { downloadPhoto, type PhotoFile } from '../../sync/downloadPhoto';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useSharePhoto } from './useSharePhoto';
import { whyMissing } from './whyMissing';

type Props = { file: PhotoFile; name: string; number: number; onRemove?(): void };

/** The app never draws a PDF: a tap fetches it, if need be, and hands it to the share sheet. */
export function PdfRow({ file, name, number, onRemove }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const api = useApi();
  const { photoFiles } = useServices();
  const sharePhoto = useSharePhoto();
  const attempt = useAttempt();
  const download = useMutation({ mutationFn: () => downloadPhoto({ api, photoFiles }, file) });

  function open(): void {
    download.mutate(undefined, {
      onSuccess: () => void attempt(() => sharePhoto(file.sha256, number, name)),
    });
  }

  return (
    <Column gap="small">
      <RowGroup>
        <Row
          icon="file-pdf-box"
          title={name}
          subtitle={t('papers.openPdf')}
          disabled={download.isPending}
          end={download.isPending ? <ActivityIndicator /> : undefined}
          onPress={open}
        >
          {download.isError && (
            <Text kind="small" tone="error">
              {whyMissing(download.error, t('papers.pdfNotHere'), words)}
            </Text>
          )}
        </Row>
      </RowGroup>
      {onRemove && <Button kind="plain" danger label={t('papers.removePdf')} onPress={onRemove} />}
    </Column>
  );
}
