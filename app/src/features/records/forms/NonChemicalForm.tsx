import { nonChemicalMeasures } from '@notebook/domain/records/nonChemical';
import type { ReactNode } from 'react';

import { MachineField, PersonField } from '../../../components/crew/CrewFields';
import { PestField } from '../../../components/crops/PestField';
import { OutcomeFields } from '../../../components/treatments/OutcomeFields';
import { useWords } from '../../../i18n/useWords';
import type { RecordFormParameters } from '../../../routes';
import { optionsOf } from '../../../ui/fields/options';
import { SelectField } from '../../../ui/fields/SelectField';
import { MoreDetails } from '../../../ui/MoreDetails';
import { AmountFields, BasicSubstanceField, GoodsFields } from '../measures/MeasureFields';
import { Releases } from '../measures/Releases';
import { useMeasureForm } from '../measures/useMeasureForm';
import { usesGoods } from '../model/measureModel';
import { RecordFrame } from '../RecordFrame';

export function NonChemicalForm(parameters: RecordFormParameters): ReactNode {
  const { t } = useWords();
  const form = useMeasureForm(parameters);
  const { measure, tradeName, supplier, mdfNumber } = form.values;
  const isOtherMeasure = measure !== null && measure !== 'natural-enemies';
  const showsGoods = isOtherMeasure && usesGoods(measure);

  return (
    <RecordFrame form={form}>
      <SelectField
        label={t('occasional.measure')}
        options={optionsOf(nonChemicalMeasures, (name) => t(`occasional.measures.${name}`))}
        {...form.field('measure')}
      />
      {measure === 'basic-substances' && <BasicSubstanceField {...form.field('basicSubstance')} />}
      {isOtherMeasure ? (
        <>
          <PestField {...form.field('pest')} onPick={form.update} />
          <AmountFields measure={measure} fields={form} />
        </>
      ) : (
        <Releases form={form} />
      )}
      <MoreDetails
        needed={showsGoods && form.hasErrorIn('tradeName', 'supplier', 'lot', 'mdfNumber')}
        hasValues={showsGoods && Boolean(tradeName || supplier || mdfNumber)}
      >
        {showsGoods && <GoodsFields measure={measure} fields={form} />}
        <PersonField farmId={parameters.farmId} {...form.field('applicatorId')} />
        <MachineField farmId={parameters.farmId} {...form.field('machineId')} />
        <OutcomeFields
          justification={form.optional('justification')}
          efficacy={isOtherMeasure ? form.optional('efficacy') : undefined}
        />
      </MoreDetails>
    </RecordFrame>
  );
}
