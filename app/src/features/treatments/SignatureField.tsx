import { signerOf } from '@notebook/domain/recommendations/signerOf';
import type { Mix } from '@notebook/domain/records/treatment';
import type { ReactNode } from 'react';

import { useMembers } from '../../components/farms/useMembers';
import { useOwnerIdOn } from '../../components/farms/useOwnerIdOn';
import { CannotSignNotice } from '../../components/treatments/CannotSignNotice';
import { SignedNotice } from '../../components/treatments/SignedNotice';
import { useSigner } from '../../components/treatments/useSigner';
import { readFollowed } from '../../database/queries/advice';
import { useLiveQuery } from '../../database/useLiveQuery';
import type { Form } from '../../forms/useForm';
import { useWords } from '../../i18n/useWords';
import { SwitchField } from '../../ui/fields/SwitchField';
import { Notice } from '../../ui/Notice';
import type { TreatmentDraft } from './treatmentDraft';

type Props = { form: Form<TreatmentDraft>; farmId: string; mix: Mix | null };

/** An advisor may sign. Whoever follows a recommendation sees whether its signature still holds. */
export function SignatureField({ form, farmId, mix }: Props): ReactNode {
  const { t } = useWords();
  const { may } = useMembers(farmId);
  const canSign = useSigner() !== null;
  const { recommendationId } = form.values;
  const [followed] = useLiveQuery(readFollowed, recommendationId ? [recommendationId] : []);
  const ownerId = useOwnerIdOn(farmId, form.values.date);
  const signer =
    followed &&
    mix &&
    signerOf(
      { ...form.values, ...mix, id: '' },
      { signatures: [], recommendations: [followed] },
      ownerId,
    );

  if (signer) return <SignedNotice signer={signer} />;
  return (
    <>
      {followed && <Notice title={t('treatments.adjusted')} text={t('treatments.adjustedText')} />}
      {may('sign') && canSign && (
        <SwitchField label={t('treatments.sign')} {...form.field('signs')} />
      )}
      {may('sign') && !canSign && <CannotSignNotice />}
    </>
  );
}
