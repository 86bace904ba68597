import { isRice } from '@notebook/domain/crops/crops';
import { skies } from '@notebook/domain/records/treatment';
import type { Decimal } from '@notebook/domain/values/decimal';
import type { ReactNode } from 'react';

import { BlockNotices } from '../../assistant/BlockNotices';
import { tankIn } from '../../assistant/feedDraft';
import { editedBy } from '../../assistant/mixFacts';
import { MixReview } from '../../assistant/MixReview';
import { verdictOn } from '../../assistant/mixView';
import { StepScreen } from '../../assistant/StepScreen';
import type { Assistant } from '../../assistant/useAssistant';
import { useMixGuard } from '../../assistant/useMixGuard';
import { MachineField, PersonField } from '../../components/crew/CrewFields';
import { StageField } from '../../components/crops/StageField';
import { PhotoField } from '../../components/photos/PhotoField';
import { EfficacyField, ReasonField } from '../../components/treatments/OutcomeFields';
import { TankLoads } from '../../components/treatments/TankLoads';
import { useRow } from '../../database/useLiveQuery';
import { EntryDayField } from '../../forms/EntryDayField';
import { SaveButton } from '../../forms/FormScreen';
import type { Draft } from '../../forms/useDraft';
import type { Form } from '../../forms/useForm';
import { useWords } from '../../i18n/useWords';
import { Button } from '../../ui/Button';
import { ChoiceField } from '../../ui/fields/ChoiceField';
import { DayField, TimeField } from '../../ui/fields/DayField';
import { NumberField } from '../../ui/fields/NumberField';
import { optionsOf } from '../../ui/fields/options';
import { TextField } from '../../ui/fields/TextField';
import { SideBySide } from '../../ui/layout';
import { MoreDetails } from '../../ui/MoreDetails';
import { Notice } from '../../ui/Notice';
import { crewWarningsOn } from './crewWarnings';
import { SignatureField } from './SignatureField';
import { stageOfCrop, type TreatmentDraft, type TreatmentParameters } from './treatmentDraft';
import { useTreatmentForm } from './useTreatmentForm';

type Props = {
  assistant: Assistant;
  draft: Draft<TreatmentDraft>;
  parameters: TreatmentParameters;
  tankCapacityL: Decimal | null;
};

/** The last step, and the only one of an edit, a repeat or a recommendation that is confirmed. */
export function ApplicationStep({ assistant, draft, parameters, tankCapacityL }: Props): ReactNode {
  const { farmId, recordId } = parameters;
  const { t } = useWords();
  const { mix, cropMixes, growings } = assistant;
  const tank = tankIn(assistant);
  const form = useTreatmentForm(draft, assistant, parameters);
  const { blocks } = verdictOn(assistant);
  const save = useMixGuard(assistant, form.submit);
  // Such a farm has a SIEX file, which leaves out a treatment that has no reason.
  const hasReaCode = Boolean(useRow('farms', farmId)?.reaCode);
  const reason = <ReasonField {...form.optional('justification')} />;

  return (
    <StepScreen
      assistant={assistant}
      refusals={form.refusals}
      footer={<SaveButton onPress={save} />}
    >
      <BlockNotices assistant={assistant} blocks={blocks} />
      <EntryDayField
        label={t('common.date')}
        isEdit={recordId !== undefined}
        {...form.field('date')}
      />
      <MixReview assistant={assistant} />
      <PersonField farmId={farmId} {...form.field('applicatorId')} />
      <MachineField farmId={farmId} {...form.field('machineId')} />
      <CrewNotices values={form.values} />
      {hasReaCode && reason}
      {tank && <TankLoads mix={tank} capacityL={tankCapacityL} />}
      {mix?.tankVolumeL && <TodaysTankOffer form={form} tankCapacityL={tankCapacityL} />}
      <WeatherFields form={form} />
      <SignatureField
        form={form}
        farmId={farmId}
        cropMixes={cropMixes}
        edited={editedBy(assistant.purpose)}
      />
      <MoreDetails>
        <EfficacyField {...form.optional('efficacy')} />
        {!hasReaCode && reason}
        <TimeField label={t('treatments.startTime')} {...form.optional('startTime')} />
        <StageFields form={form} assistant={assistant} />
        {growings.some(({ crop }) => isRice(crop)) && (
          <DayField label={t('treatments.drainedOn')} {...form.optional('drainedOn')} />
        )}
      </MoreDetails>
      <PhotoField farmId={farmId} subjectId={recordId} {...form.field('photos')} />
      <TextField multiline label={t('common.notes')} {...form.field('notes')} />
    </StepScreen>
  );
}

function CrewNotices({ values }: { values: TreatmentDraft }): ReactNode {
  const words = useWords();
  const person = useRow('people', values.applicatorId);
  const machine = useRow('machines', values.machineId);

  return crewWarningsOn(values.date, { person, machine }, words).map(({ code, title, text }) => (
    <Notice key={code} tone="warning" title={title} text={text} />
  ));
}

/** Each crop of a pass is at its own stage. */
function StageFields({
  form,
  assistant,
}: {
  form: Form<TreatmentDraft>;
  assistant: Assistant;
}): ReactNode {
  const { values, update } = form;
  const { growings, growing } = assistant;
  if (growings.length === 1 && !(growing.crop in values.stages))
    return <StageField crop={growing.crop} {...form.optional('stageCode')} />;

  return growings.map(({ crop }) => {
    const set = (stage: string | null) => update({ stages: { ...values.stages, [crop]: stage } });
    return (
      <StageField
        key={crop}
        namesCrop
        crop={crop}
        value={stageOfCrop(crop, values, assistant)}
        onChange={set}
        onClear={() => set(null)}
      />
    );
  });
}

type OfferProps = { form: Form<TreatmentDraft>; tankCapacityL: Decimal | null };

/** For a treatment that was saved while its sprayer's capacity was blank or wrong. */
function TodaysTankOffer({ form, tankCapacityL }: OfferProps): ReactNode {
  const { t, format } = useWords();
  const todays = useRow('machines', form.values.machineId)?.tankCapacityL;
  if (!todays || todays === tankCapacityL) return null;

  return (
    <Button
      kind="plain"
      label={t('treatments.useTodaysTank', { capacity: format.exact(todays, 'l') })}
      onPress={() => form.update({ usesTodaysTank: true })}
    />
  );
}

function WeatherFields({ form }: { form: Form<TreatmentDraft> }): ReactNode {
  const { t } = useWords();

  return (
    <>
      <ChoiceField
        label={t('treatments.sky')}
        options={optionsOf(skies, (sky) => t(`treatments.skies.${sky}`))}
        {...form.optional('sky')}
      />
      <SideBySide>
        <NumberField
          label={t('treatments.wind')}
          unit="m/s"
          hint={t('treatments.windHint')}
          {...form.field('windSpeed')}
        />
        <NumberField
          label={t('treatments.temperature')}
          unit="°C"
          mayBeNegative
          {...form.field('temperatureC')}
        />
      </SideBySide>
    </>
  );
}
