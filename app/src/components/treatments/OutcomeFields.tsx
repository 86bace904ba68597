import {
  efficacies,
  type Efficacy,
  type Justification,
  justifications,
} from '@notebook/domain/records/treatment';
import type { ReactNode } from 'react';

import type { BoundField } from '../../forms/values';
import { useWords } from '../../i18n/useWords';
import { ChoiceField } from '../../ui/fields/ChoiceField';
import { optionsOf } from '../../ui/fields/options';
import { SelectField } from '../../ui/fields/SelectField';

type Clearable<Value> = BoundField<Value | null> & { onClear(): void };
type Props = { justification: Clearable<Justification>; efficacy?: Clearable<Efficacy> };

/** How well acting on a pest worked, and why it was done. */
export function OutcomeFields({ justification, efficacy }: Props): ReactNode {
  return (
    <>
      {efficacy && <EfficacyField {...efficacy} />}
      <ReasonField {...justification} />
    </>
  );
}

export function ReasonField(field: Clearable<Justification>): ReactNode {
  const { t } = useWords();
  const options = optionsOf(justifications, (value) => t(`terms.justifications.${value}`));
  return <SelectField label={t('terms.justification')} options={options} {...field} />;
}

export function EfficacyField(field: Clearable<Efficacy>): ReactNode {
  const { t } = useWords();
  const options = optionsOf(efficacies, (value) => t(`terms.efficacies.${value}`));
  return <ChoiceField label={t('terms.efficacy')} options={options} {...field} />;
}
