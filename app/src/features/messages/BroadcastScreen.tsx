import { messageShape } from '@notebook/domain/messages/message';
import type { ReactNode } from 'react';

import { FarmsField } from '../../components/farms/FarmsField';
import { useSentWords } from '../../components/sync/useSentWords';
import { useLocalData } from '../../database/localData';
import { saveRow } from '../../database/saveRow';
import { FormScreen } from '../../forms/FormScreen';
import { useForm } from '../../forms/useForm';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { RowGroup } from '../../ui/Card';
import { SwitchField } from '../../ui/fields/SwitchField';
import { TextField } from '../../ui/fields/TextField';
import { useOverlays } from '../../ui/Overlays';
import { Row } from '../../ui/Row';

const formShape = messageShape.omit('sentAt').merge({ farmIds: 'string[] > 0' });
const blank: typeof formShape.infer = { farmIds: [], text: '', isAlert: true };

/** One message, which goes into the thread of each chosen farm. */
export function BroadcastScreen({ navigation }: ScreenPropsOf<'Broadcast'>): ReactNode {
  const { t } = useWords();
  const local = useLocalData();
  const { toast } = useOverlays();
  const sentWords = useSentWords();

  const form = useForm({
    title: t('messages.toMany'),
    farmId: null,
    subject: { table: 'messages' },
    initial: blank,
    shape: formShape,
    save({ farmIds, ...message }) {
      const body = { ...message, sentAt: local.clock.now().toISOString() };
      for (const farmId of farmIds) saveRow(local, 'messages', { farmId, body });
      toast(sentWords(farmIds.length));
    },
  });

  return (
    <FormScreen form={form} saveLabel={t('messages.send')}>
      <FarmsField label={t('messages.to')} {...form.field('farmIds')} />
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
