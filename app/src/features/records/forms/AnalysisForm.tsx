import { analysedMaterials, analysisKinds } from '@notebook/domain/records/analysis';
import type { ReactNode } from 'react';

import { useWords } from '../../../i18n/useWords';
import type { RecordFormParameters } from '../../../routes';
import { ChoiceField } from '../../../ui/fields/ChoiceField';
import { optionsOf } from '../../../ui/fields/options';
import { CodeField, TextField } from '../../../ui/fields/TextField';
import { analysisModel } from '../model/occasionalModels';
import { RecordFrame } from '../RecordFrame';
import { useRecordForm } from '../useRecordForm';

export function AnalysisForm(parameters: RecordFormParameters): ReactNode {
  const { t } = useWords();
  const form = useRecordForm(parameters, analysisModel);

  return (
    <RecordFrame form={form}>
      <ChoiceField
        label={t('occasional.material')}
        options={optionsOf(analysedMaterials, (material) => t(`occasional.materials.${material}`))}
        {...form.field('material')}
      />
      <ChoiceField
        label={t('occasional.analysisKind')}
        options={optionsOf(analysisKinds, (kind) => t(`occasional.analysisKinds.${kind}`))}
        {...form.field('kind')}
      />
      <TextField label={t('occasional.laboratory')} {...form.field('laboratory')} />
      <TextField label={t('occasional.laboratoryAddress')} {...form.field('laboratoryAddress')} />
      <CodeField label={t('occasional.reportNumber')} {...form.field('reportNumber')} />
      <TextField
        multiline
        label={t('occasional.results')}
        hint={t('occasional.resultsHint')}
        {...form.field('results')}
      />
    </RecordFrame>
  );
}
