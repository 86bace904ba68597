import { errorAsText, supportRequestShape } from '@notebook/domain/api/support';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useUser } from '../../api/signedIn';
import { useCatalogue } from '../../catalogue/useCatalogue';
import { SyncMark } from '../../components/sync/SyncMark';
import { useLocalData } from '../../database/localData';
import { addSupportRequest, readSupportRequests } from '../../database/queries/supportRequests';
import { useLiveQuery } from '../../database/useLiveQuery';
import { useErrorLog } from '../../errors/useErrorLog';
import { FormScreen } from '../../forms/FormScreen';
import { useForm } from '../../forms/useForm';
import { useWords } from '../../i18n/useWords';
import { useServices } from '../../services/services';
import { RowGroup } from '../../ui/Card';
import { TextField } from '../../ui/fields/TextField';
import { MoreDetails } from '../../ui/MoreDetails';
import { useOverlays } from '../../ui/Overlays';
import { Row } from '../../ui/Row';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';

const formShape = supportRequestShape.pick('subject', 'text');

export function SupportScreen(): ReactNode {
  const { t, format } = useWords();
  const local = useLocalData();
  const { appVersion } = useServices();
  const { toast } = useOverlays();
  const { email } = useUser();
  const catalogueVersion = useCatalogue()?.info.version ?? null;
  const errors = useStore(useErrorLog().noted);
  const earlier = useLiveQuery(readSupportRequests);

  const form = useForm({
    title: t('help.support'),
    farmId: null,
    subject: { table: 'support_requests' },
    initial: { subject: '', text: '' },
    shape: formShape,
    save(written) {
      const request = { ...written, id: local.randomId(), appVersion, catalogueVersion, errors };
      addSupportRequest(local.db, request, local.clock.now().toISOString());
      toast(t('help.queued'));
    },
  });

  return (
    <FormScreen form={form} saveLabel={t('messages.send')}>
      <Text>{t('help.supportText', { email })}</Text>
      <TextField label={t('help.subject')} {...form.field('subject')} />
      <TextField multiline label={t('help.question')} {...form.field('text')} />
      {errors.length > 0 && (
        <>
          <Text kind="small" tone="neutral">
            {t('help.errorsGoToo')}
          </Text>
          <MoreDetails title={t('help.seeErrors')}>
            {errors.map((error, index) => (
              <Text key={index} selectable kind="small">
                {errorAsText(error)}
              </Text>
            ))}
          </MoreDetails>
        </>
      )}
      <RowGroup>
        {earlier.map(({ request, writtenAt, isSent }) => (
          <Row
            key={request.id}
            title={request.subject || request.text.slice(0, 60)}
            subtitle={format.instant(writtenAt)}
          >
            {isSent ? (
              <Tag tone="good" icon="check" label={t('help.sent')} />
            ) : (
              <SyncMark state="local" />
            )}
          </Row>
        ))}
      </RowGroup>
    </FormScreen>
  );
}
