import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { FailureNotice } from '../../../components/FailureNotice';
import { useWords } from '../../../i18n/useWords';
import { writeClientTemplate } from '../../../reports/writeClientTemplate';
import { workbookMimeType } from '../../../reports/writeWorkbook';
import { useServices } from '../../../services/services';
import { Button } from '../../../ui/Button';
import { Text } from '../../../ui/Text';
import { ListPicker } from '../ListPicker';
import { ClientPreview } from './ClientPreview';

export function ClientImportScreen(): ReactNode {
  const words = useWords();
  const { t } = words;
  const { shareSheet } = useServices();
  const template = useMutation({
    mutationFn: async () =>
      shareSheet.shareFile({
        name: `${t('clientImport.sample.file')}.xlsx`,
        mimeType: workbookMimeType,
        content: await writeClientTemplate(words),
      }),
  });

  return (
    <ListPicker
      title={t('clientImport.title')}
      example={t('clientImport.example')}
      intro={
        <>
          <Text>{t('clientImport.intro')}</Text>
          <FailureNotice error={template.error} />
          <Button
            kind="plain"
            icon="download-outline"
            label={t('clientImport.template')}
            busy={template.isPending}
            onPress={() => template.mutate()}
          />
        </>
      }
      renderPreview={(list, onAnother) => <ClientPreview list={list} onAnother={onAnother} />}
    />
  );
}
