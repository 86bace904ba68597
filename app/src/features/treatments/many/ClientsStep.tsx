import { can } from '@notebook/domain/access/can';
import { roleAmong } from '@notebook/domain/farms/member';
import { signingOn } from '@notebook/domain/recommendations/signing';
import { type ReactNode, useRef } from 'react';

import { useUser } from '../../../api/signedIn';
import { MixReview } from '../../../assistant/MixReview';
import { StepScreen } from '../../../assistant/StepScreen';
import type { Assistant } from '../../../assistant/useAssistant';
import { useMixGuard } from '../../../assistant/useMixGuard';
import { ClientList, type ClientListRef } from '../../../components/many/ClientList';
import { SaveClientsButton } from '../../../components/many/SaveClientsButton';
import { useClients } from '../../../components/many/useClients';
import { useSaveClients } from '../../../components/many/useSaveClients';
import { EfficacyField, ReasonField } from '../../../components/treatments/OutcomeFields';
import { useSigner } from '../../../components/treatments/useSigner';
import { useLocalData } from '../../../database/localData';
import { readMembers } from '../../../database/queries/members';
import { DraftNotice } from '../../../forms/DraftNotice';
import type { Draft } from '../../../forms/useDraft';
import { bindFields } from '../../../forms/values';
import { useWords } from '../../../i18n/useWords';
import { useToday } from '../../../services/useToday';
import { DayField } from '../../../ui/fields/DayField';
import { SwitchField } from '../../../ui/fields/SwitchField';
import { TextField } from '../../../ui/fields/TextField';
import { MoreDetails } from '../../../ui/MoreDetails';
import { Text } from '../../../ui/Text';
import { signPass } from '../signPass';
import { type TreatmentForManyDraft, treatmentJobOf } from './treatmentForMany';

type Props = { assistant: Assistant; draft: Draft<TreatmentForManyDraft> };

/** The last step of a treatment for many: who did it, and when. */
export function ClientsStep({ assistant, draft }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const local = useLocalData();
  const user = useUser();
  const signer = useSigner();
  const job = treatmentJobOf(draft.values, assistant, { today: useToday(), words });
  const clients = useClients(job, draft);
  const listRef: ClientListRef = useRef(null);
  const { field, optional } = bindFields(draft.values, draft.update, {});

  function sign(farmId: string, recordIds: string[]): void {
    if (!draft.values.signs || !signer) return;
    const members = readMembers(local.db, farmId);
    if (can(roleAmong(members, user.id), 'sign', { accountType: user.role }))
      signPass(local, recordIds, signingOn(signer, members, user.id));
  }
  const save = useMixGuard(assistant, useSaveClients(job, clients, { draft, saveMore: sign }));

  const header = (
    <>
      <DraftNotice draft={draft} />
      <MixReview assistant={assistant} />
      <Text kind="small" tone="neutral">
        {t('recommendations.perHectare')}
      </Text>
      <ReasonField {...optional('justification')} />
      <EfficacyField {...optional('efficacy')} />
      <MoreDetails title={t('forMany.forAll')}>
        <DayField label={t('common.date')} hint={t('forMany.dateHint')} {...field('date')} />
        {signer && <SwitchField label={t('treatments.sign')} {...field('signs')} />}
        <TextField multiline label={t('common.notes')} {...field('notes')} />
      </MoreDetails>
    </>
  );

  return (
    <StepScreen
      assistant={assistant}
      scrolls={false}
      footer={<SaveClientsButton listRef={listRef} clients={clients} onPress={save} />}
    >
      <ClientList listRef={listRef} job={job} clients={clients} header={header} />
    </StepScreen>
  );
}
