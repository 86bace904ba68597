import { irrigationSystems } from '@notebook/domain/farms/plot';
import {
  type IrrigationBody,
  irrigationShape,
  waterSources,
} from '@notebook/domain/records/irrigation';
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
import { AreaField, RecordFrame } from '../RecordFrame';
import { needsDetails, type OwnValues, useRecordForm } from '../useRecordForm';

export function IrrigationForm(parameters: RecordFormParameters): ReactNode {
  const words = useWords();
  const { t } = words;
  const form = useRecordForm(parameters, {
    type: 'irrigation',
    shape: irrigationShape,
    blank: (last): OwnValues<IrrigationBody, 'source'> => ({
      m3: null,
      durationMin: null,
      areaHa: null,
      source: last?.source ?? null,
      system: null,
      nitricNitrogen: last?.nitricNitrogen ?? null,
      solublePhosphorus: last?.solublePhosphorus ?? null,
    }),
  });
  const { values, frame } = form;
  const areaHa = numberIn(values.areaHa) ?? frame.wholeAreaHa;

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
      <MoreDetails needed={needsDetails(form, 'm3', 'durationMin', 'source')}>
        <SelectField
          label={t('plots.irrigationSystem')}
          hint={t('recordFields.systemHint')}
          options={optionsOf(irrigationSystems, (system) => t(`terms.irrigationSystems.${system}`))}
          {...form.optional('system')}
        />
        <AreaField frame={frame} {...form.field('areaHa')} />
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
