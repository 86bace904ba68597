import { cropName } from '@notebook/domain/crops/crops';
import { signerOf } from '@notebook/domain/recommendations/signerOf';
import { sharesPlot } from '@notebook/domain/records/envelope';
import type { Treatment } from '@notebook/domain/records/treatment';
import type { ReactNode } from 'react';

import type { CropMix } from '../../assistant/cropParts';
import { useMembers } from '../../components/farms/useMembers';
import { useOwnerIdOn } from '../../components/farms/useOwnerIdOn';
import { CannotSignNotice } from '../../components/treatments/CannotSignNotice';
import { SignedNotice } from '../../components/treatments/SignedNotice';
import { useSigner } from '../../components/treatments/useSigner';
import { readAdviceOn } from '../../database/queries/advice';
import { useFarmQuery } from '../../database/useLiveQuery';
import type { Form } from '../../forms/useForm';
import { useWords } from '../../i18n/useWords';
import { SwitchField } from '../../ui/fields/SwitchField';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import type { TreatmentDraft } from './treatmentDraft';

type Props = {
  form: Form<TreatmentDraft>;
  farmId: string;
  cropMixes: CropMix[];
  edited: Treatment[];
};

/** An advisor may sign. Whoever follows a recommendation or edits what is signed sees if a signature is lost. */
export function SignatureField({ form, farmId, cropMixes, edited }: Props): ReactNode {
  const { t, language } = useWords();
  const { may } = useMembers(farmId);
  const canSign = useSigner() !== null;
  const { recommendationId } = form.values;
  const cited = [...edited, { id: '', recommendationId }];
  const advice = useFarmQuery(readAdviceOn, farmId, cited);
  const ownerId = useOwnerIdOn(farmId, form.values.date);

  function signerOfMix(share: CropMix) {
    const id = edited.find((treatment) => sharesPlot(share, treatment))?.id ?? '';
    return signerOf({ ...form.values, ...share, id }, advice, ownerId);
  }

  const followed = advice.recommendations.find(({ id }) => id === recommendationId);
  const mix = followed && cropMixes.find((share) => sharesPlot(share, followed));
  const signer = mix && signerOfMix(mix);
  const isAdjusted = followed && !signer;
  const losesSignature = edited.some(
    (treatment) =>
      signerOf(treatment, advice, ownerId) &&
      !cropMixes.some((share) => sharesPlot(share, treatment) && signerOfMix(share)),
  );

  if (signer && cropMixes.length === 1) return <SignedNotice signer={signer} />;
  return (
    <>
      {mix && signer && (
        <Section title={cropName(mix.crop, language)}>
          <SignedNotice signer={signer} />
        </Section>
      )}
      {(isAdjusted || losesSignature) && !form.values.signs && (
        <Notice
          title={t('treatments.adjusted')}
          text={t(isAdjusted ? 'treatments.adjustedText' : 'treatments.unsignedText')}
        />
      )}
      {may('sign') && canSign && (
        <SwitchField label={t('treatments.sign')} {...form.field('signs')} />
      )}
      {may('sign') && !canSign && <CannotSignNotice />}
    </>
  );
}
