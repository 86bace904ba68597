import { fertiliserMethods } from '@notebook/domain/records/fertiliser';
import {
  mostPlannedDressings,
  type PlannedDressing,
  plannedDressingShape,
} from '@notebook/domain/records/fertiliserPlan';
import { byNutrient, type Nutrients } from '@notebook/domain/records/nutrients';
import { sum } from '@notebook/domain/values/decimal';
import type { ReactNode } from 'react';

import { describeNutrients, fact } from '../../../describe/recordWords';
import type { BoundField, ValuesOf } from '../../../forms/values';
import { useWords } from '../../../i18n/useWords';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Facts } from '../../../ui/Facts';
import { numberIn } from '../../../ui/fields/numberEntry';
import { optionsOf } from '../../../ui/fields/options';
import { SelectField } from '../../../ui/fields/SelectField';
import { TextField } from '../../../ui/fields/TextField';
import { MoreDetails } from '../../../ui/MoreDetails';
import { blanksAsZero } from '../model/fertiliserModel';
import { NutrientFields } from '../NutrientFields';
import type { RecordForm } from '../useRecordForm';
import { bindPart } from './bindPart';
import { blankDressing, type PlanValues } from './planModel';

type Props = { form: RecordForm<PlanValues>; needs: Nutrients | null };

/** When and how the needs are to be met. */
export function DressingFields({ form, needs }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const { value: dressings, onChange, error } = form.field('dressings');
  const shared = byNutrient((nutrient) =>
    sum(dressings.map((dressing) => numberIn(dressing[nutrient]) ?? '0')),
  );

  return (
    <MoreDetails
      title={t('plan.dressings')}
      needed={error !== undefined}
      hasValues={dressings.length > 0}
    >
      {dressings.map((dressing, index) => (
        <DressingCard
          key={index}
          value={dressing}
          error={error}
          onChange={(changed) =>
            onChange(dressings.map((other, place) => (place === index ? changed : other)))
          }
          onRemove={() => onChange(dressings.filter((_, place) => place !== index))}
        />
      ))}
      {dressings.length > 0 && (
        <Facts
          facts={[
            fact(t('plan.sharedOut'), describeNutrients(shared, words)),
            fact(t('occasional.needs'), needs && describeNutrients(needs, words)),
          ]}
        />
      )}
      <Button
        icon="plus"
        label={t('plan.addDressing')}
        disabled={dressings.length >= mostPlannedDressings}
        onPress={() => onChange([...dressings, blankDressing])}
      />
    </MoreDetails>
  );
}

function DressingCard({
  onRemove,
  ...field
}: BoundField<ValuesOf<PlannedDressing>> & { onRemove(): void }): ReactNode {
  const words = useWords();
  const { t } = words;
  const dressing = bindPart(
    field,
    (held) => plannedDressingShape({ ...held, ...blanksAsZero(held) }),
    words,
  );

  return (
    <Card>
      <TextField
        label={t('plan.timing')}
        placeholder={t('plan.timingExample')}
        {...dressing.field('timing')}
      />
      <TextField label={t('plan.material')} {...dressing.field('material')} />
      <NutrientFields label={t('plan.dose')} fields={dressing} />
      <SelectField
        label={t('recordFields.method')}
        options={optionsOf(fertiliserMethods, (method) => t(`recordFields.methods.${method}`))}
        {...dressing.field('method')}
      />
      <TextField label={t('plan.machinery')} {...dressing.field('machinery')} />
      <Button kind="plain" danger label={t('plan.removeDressing')} onPress={onRemove} />
    </Card>
  );
}
