import { messageShape } from '@notebook/domain/messages/message';
import type { ReactNode } from 'react';

import { FarmsField } from '../../components/farms/FarmsField';
import { useSentWords } from '../../components/sync/useSentWords';
import { useLocalData } from '../../database/localData';
import { countUnreached } from '../../database/queries/sentAdvice';
import { saveRow } from '../../database/saveRow';
import { useLiveQuery } from '../../database/useLiveQuery';
import { FormScreen } from '../../forms/FormScreen';
import { useDraft } from '../../forms/useDraft';
import { useDraftForm } from '../../forms/useForm';
import { useLongJob } from '../../forms/useLongJob';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { RowGroup } from '../../ui/Card';
import { SwitchField } from '../../ui/fields/SwitchField';
import { TextField } from '../../ui/fields/TextField';
import { Notice } from '../../ui/Notice';
import { useOverlays } from '../../ui/Overlays';
import { Row } from '../../ui/Row';
import { blankBroadcast, whatIsLeft } from './broadcast';

const formShape = messageShape.omit('sentAt', 'batchId').merge({ farmIds: 'string[] > 0' });

/** One message, which goes into the thread of each chosen farm. */
export function BroadcastScreen({ navigation }: ScreenPropsOf<'Broadcast'>): ReactNode {
  const { t } = useWords();
  const local = useLocalData();
  const { toast } = useOverlays();
  const sentWords = useSentWords();

  const job = useLongJob();
  const draft = useDraft({
    title: t('messages.toMany'),
    farmId: null,
    subject: { table: 'messages' },
    initial: blankBroadcast,
    openOn: (values) => whatIsLeft(local.db, values),
  });

  async function send({ farmIds, text, isAlert }: typeof formShape.infer): Promise<boolean> {
    const sending = { sentAt: local.clock.now().toISOString(), text };
    const body = { ...sending, isAlert, ...(farmIds.length > 1 && { batchId: local.randomId() }) };
    draft.update({ sending });
    try {
      const { done, stopped } = await job.run(
        farmIds,
        (farmId) => saveRow(local, 'messages', { farmId, body }),
        { title: t('messages.sending') },
      );
      if (stopped) toast(t('common.stoppedAt', { done, total: farmIds.length }));
      return !stopped;
    } finally {
      draft.update(whatIsLeft(local.db, draft.latestValues()));
    }
  }

  const unreached = useLiveQuery(countUnreached, local.userId, draft.values.farmIds);
  const form = useDraftForm(draft, {
    shape: formShape,
    saveFirst: send,
    save({ farmIds }) {
      const count = countUnreached(local.db, local.userId, farmIds);
      const news = [
        count < farmIds.length && sentWords(farmIds.length - count),
        count > 0 && t('followUp.tellThem', { count }),
      ];
      toast(news.filter(Boolean).join('. '));
    },
  });

  return (
    <FormScreen form={form} saveLabel={t('messages.send')}>
      <FarmsField needs="write:messages" label={t('messages.to')} {...form.field('farmIds')} />
      {unreached > 0 && (
        <Notice tone="warning" text={t('followUp.tellThem', { count: unreached })} />
      )}
      <TextField multiline label={t('messages.message')} {...form.field('text')} />
      <SwitchField
        label={t('messages.asAlert')}
        hint={t('messages.alertHint')}
        {...form.field('isAlert')}
      />
      <RowGroup>
        <Row
          icon="bell-check-outline"
          title={t('messages.sentAlerts')}
          subtitle={t('messages.sentAlertsHint')}
          onPress={() => navigation.navigate('SentAlerts')}
        />
      </RowGroup>
    </FormScreen>
  );
}
