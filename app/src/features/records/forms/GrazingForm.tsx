import { type GrazingBody, grazingShape, grazingSpecies } from '@notebook/domain/records/grazing';
import type { ReactNode } from 'react';

import { useRow } from '../../../database/useLiveQuery';
import { useWords } from '../../../i18n/useWords';
import type { RecordFormParameters } from '../../../routes';
import { ChoiceField } from '../../../ui/fields/ChoiceField';
import { CountField } from '../../../ui/fields/CountField';
import { DayField } from '../../../ui/fields/DayField';
import { optionsOf } from '../../../ui/fields/options';
import { SwitchField } from '../../../ui/fields/SwitchField';
import { CodeField } from '../../../ui/fields/TextField';
import { MoreDetails } from '../../../ui/MoreDetails';
import { RecordFrame } from '../RecordFrame';
import { needsDetails, type OwnValues, useRecordForm } from '../useRecordForm';

export function GrazingForm(parameters: RecordFormParameters): ReactNode {
  const { t } = useWords();
  const farm = useRow('farms', parameters.farmId);
  const form = useRecordForm(parameters, {
    type: 'grazing',
    shape: grazingShape,
    notRepeated: { endDate: null },
    blank: (last): OwnValues<GrazingBody> => ({
      endDate: null,
      headCount: null,
      species: last?.species ?? 'cattle',
      regaCode: last?.regaCode ?? farm?.regaCode ?? '',
      ownAnimals: last?.ownAnimals ?? true,
    }),
  });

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
      <MoreDetails needed={needsDetails(form, 'headCount', 'endDate')}>
        <SwitchField label={t('recordFields.ownAnimals')} {...form.field('ownAnimals')} />
        <CodeField label={t('recordFields.regaCode')} {...form.field('regaCode')} />
      </MoreDetails>
    </RecordFrame>
  );
}
