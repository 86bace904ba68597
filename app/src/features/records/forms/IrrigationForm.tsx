import { irrigationSystems } from '@notebook/domain/farms/plot';
import { waterSources } from '@notebook/domain/records/irrigation';
import type { ReactNode } from 'react';

import { describePerHectare } from '../../../describe/recordWords';
import { useWords } from '../../../i18n/useWords';
import type { RecordFormParameters } from '../../../routes';
import { ChoiceField } from '../../../ui/fields/ChoiceField';
import { CountField } from '../../../ui/fields/CountField';
import { numberIn } from '../../../ui/fields/numberEntry';
import { NumberField } from '../../../ui/fields/NumberField';
import { optionsOf } from '../../../ui/fields/options';
import { SelectField } from '../../../ui/fields/SelectField';
import { Figure } from '../../../ui/Figure';
import { SideBySide } from '../../../ui/layout';
import { MoreDetails } from '../../../ui/MoreDetails';
import { areaIn } from '../model/area';
import { irrigationModel } from '../model/everydayModels';
import { RecordFrame } from '../RecordFrame';
import { holdsAny, needsDetails, useRecordForm } from '../useRecordForm';

export function IrrigationForm(parameters: RecordFormParameters): ReactNode {
  const words = useWords();
  const { t } = words;
  const form = useRecordForm(parameters, irrigationModel);
  const { values, frame } = form;
  const areaHa = numberIn(areaIn(values, frame.plots)) ?? '0';

  return (
    <RecordFrame form={form}>
      <SideBySide>
        <NumberField label={t('recordFields.water')} unit="m³" {...form.field('m3')} />
        <CountField label={t('recordFields.duration')} unit="min" {...form.field('durationMin')} />
      </SideBySide>
      <Figure
        label={t('recordFields.perHectare')}
        value={describePerHectare(numberIn(values.m3), areaHa, 'm³', words)}
      />
      <ChoiceField
        label={t('recordFields.source')}
        options={optionsOf(waterSources, (source) => t(`recordFields.sources.${source}`))}
        {...form.field('source')}
      />
      <MoreDetails
        needed={needsDetails(form, 'm3', 'durationMin', 'source')}
        hasValues={holdsAny(form, 'system', 'nitricNitrogen', 'solublePhosphorus')}
      >
        <SelectField
          label={t('plots.irrigationSystem')}
          hint={t('recordFields.systemHint')}
          options={optionsOf(irrigationSystems, (system) => t(`terms.irrigationSystems.${system}`))}
          {...form.optional('system')}
        />
        <NumberField
          label={t('recordFields.waterNitrogen')}
          unit="mg/l"
          {...form.field('nitricNitrogen')}
        />
        <NumberField
          label={t('recordFields.waterPhosphorus')}
          unit="mg/l"
          {...form.field('solublePhosphorus')}
        />
      </MoreDetails>
    </RecordFrame>
  );
}
