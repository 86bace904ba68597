import { isTreatedToOrder, seedTreatmentPlaces } from '@notebook/domain/records/treatedSeed';
import type { ReactNode } from 'react';

import { MeasureField } from '../../../components/treatments/MeasureField';
import { EfficacyField } from '../../../components/treatments/OutcomeFields';
import { useWords } from '../../../i18n/useWords';
import type { RecordFormParameters } from '../../../routes';
import { ChoiceField } from '../../../ui/fields/ChoiceField';
import { NumberField } from '../../../ui/fields/NumberField';
import { optionsOf } from '../../../ui/fields/options';
import { CodeField, TextField } from '../../../ui/fields/TextField';
import { MoreDetails } from '../../../ui/MoreDetails';
import { treatedSeedModel } from '../model/occasionalModels';
import { RecordFrame } from '../RecordFrame';
import { holdsAny, needsDetails, useRecordForm } from '../useRecordForm';

export function TreatedSeedForm(parameters: RecordFormParameters): ReactNode {
  const { t } = useWords();
  const form = useRecordForm(parameters, treatedSeedModel);

  return (
    <RecordFrame form={form}>
      <NumberField label={t('occasional.seed')} unit="kg" {...form.field('seedKg')} />
      <ChoiceField
        label={t('occasional.treatedAt')}
        options={optionsOf(seedTreatmentPlaces, (place) =>
          t(`occasional.treatmentPlaces.${place}`),
        )}
        {...form.field('treatedAt')}
      />
      <TextField label={t('occasional.product')} {...form.field('productName')} />
      <CodeField label={t('occasional.regNo')} {...form.field('regNo')} />
      <CodeField label={t('recordFields.lot')} {...form.field('lot')} />
      <MoreDetails
        needed={needsDetails(form, 'seedKg', 'treatedAt', 'productName', 'regNo', 'lot')}
        hasValues={holdsAny(form, 'substance', 'totalProduct')}
      >
        <TextField label={t('occasional.substance')} {...form.field('substance')} />
        {isTreatedToOrder(form.values.treatedAt) && (
          <>
            <NumberField
              label={t('occasional.totalProduct')}
              unit={form.values.totalMeasure}
              {...form.field('totalProduct')}
            />
            <MeasureField {...form.field('totalMeasure')} />
          </>
        )}
        <EfficacyField {...form.optional('efficacy')} />
      </MoreDetails>
    </RecordFrame>
  );
}
