import { grazingSpecies } from '@notebook/domain/records/grazing';
import type { ReactNode } from 'react';

import { useWords } from '../../../i18n/useWords';
import type { RecordFormParameters } from '../../../routes';
import { ChoiceField } from '../../../ui/fields/ChoiceField';
import { CountField } from '../../../ui/fields/CountField';
import { DayField } from '../../../ui/fields/DayField';
import { optionsOf } from '../../../ui/fields/options';
import { SwitchField } from '../../../ui/fields/SwitchField';
import { CodeField } from '../../../ui/fields/TextField';
import { MoreDetails } from '../../../ui/MoreDetails';
import { grazingModel } from '../model/everydayModels';
import { RecordFrame } from '../RecordFrame';
import { needsDetails, useRecordForm } from '../useRecordForm';

export function GrazingForm(parameters: RecordFormParameters): ReactNode {
  const { t } = useWords();
  const form = useRecordForm(parameters, grazingModel);

  return (
    <RecordFrame form={form}>
      <CountField label={t('recordFields.headCount')} {...form.field('headCount')} />
      <ChoiceField
        label={t('recordFields.species')}
        options={optionsOf(grazingSpecies, (species) => t(`recordFields.speciesNames.${species}`))}
        {...form.field('species')}
      />
      <DayField
        label={t('recordFields.endDate')}
        hint={t('recordFields.endDateHint')}
        {...form.optional('endDate')}
      />
      <MoreDetails
        needed={needsDetails(form, 'headCount', 'endDate')}
        hasValues={!form.values.ownAnimals}
      >
        <SwitchField label={t('recordFields.ownAnimals')} {...form.field('ownAnimals')} />
        <CodeField label={t('recordFields.regaCode')} {...form.field('regaCode')} />
      </MoreDetails>
    </RecordFrame>
  );
}
