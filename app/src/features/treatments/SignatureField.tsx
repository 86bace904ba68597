import { cropName } from '@notebook/domain/crops/crops';
import { signerOf } from '@notebook/domain/recommendations/signerOf';
import { sharesPlot } from '@notebook/domain/records/envelope';
import type { ReactNode } from 'react';

import type { CropMix } from '../../assistant/cropParts';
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
import { Section } from '../../ui/Section';
import type { TreatmentDraft } from './treatmentDraft';

type Props = { form: Form<TreatmentDraft>; farmId: string; cropMixes: CropMix[] };

/** An advisor may sign. Whoever follows a recommendation sees whether its signature still holds. */
export function SignatureField({ form, farmId, cropMixes }: Props): ReactNode {
  const { t, language } = useWords();
  const { may } = useMembers(farmId);
  const canSign = useSigner() !== null;
  const { recommendationId } = form.values;
  const [followed] = useLiveQuery(readFollowed, recommendationId ? [recommendationId] : []);
  const ownerId = useOwnerIdOn(farmId, form.values.date);
  const mix = followed && cropMixes.find((share) => sharesPlot(share, followed));
  const signer =
    followed &&
    mix &&
    signerOf(
      { ...form.values, ...mix, id: '' },
      { signatures: [], recommendations: [followed] },
      ownerId,
    );

  if (signer && cropMixes.length === 1) return <SignedNotice signer={signer} />;
  return (
    <>
      {mix && signer && (
        <Section title={cropName(mix.crop, language)}>
          <SignedNotice signer={signer} />
        </Section>
      )}
      {followed && !signer && (
        <Notice title={t('treatments.adjusted')} text={t('treatments.adjustedText')} />
      )}
      {may('sign') && canSign && (
        <SwitchField label={t('treatments.sign')} {...form.field('signs')} />
      )}
      {may('sign') && !canSign && <CannotSignNotice />}
    </>
  );
}
