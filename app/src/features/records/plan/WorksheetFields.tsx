import { plantingOn } from '@notebook/domain/farms/plot';
import type { Balance } from '@notebook/domain/plans/balance';
import { nutrients } from '@notebook/domain/records/nutrients';
import { creditNames, worksheetShape } from '@notebook/domain/records/worksheet';
import type { ReactNode } from 'react';

import { describeNutrients } from '../../../describe/recordWords';
import { balanceFacts } from '../../../describe/worksheetWords';
import { useWords } from '../../../i18n/useWords';
import { Facts } from '../../../ui/Facts';
import { amountIn } from '../../../ui/fields/numberEntry';
import { Figure } from '../../../ui/Figure';
import { Notice } from '../../../ui/Notice';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import type { RecordForm } from '../useRecordForm';
import { bindPart } from './bindPart';
import { CreditCard } from './CreditCard';
import { groundOf, type PlanValues, worksheetIn } from './planModel';
import { SoilFields } from './SoilFields';
import { UptakeFields } from './UptakeFields';

type Props = {
  form: RecordForm<PlanValues>;
  /** The form's values, with the crop that follows from its plots. */
  shown: PlanValues;
  balance: Balance | null;
};

/** The uptake, the credits, and what is left. */
export function WorksheetFields({ form, shown, balance }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const values = worksheetIn(shown);
  if (values.uptake === null) return null;

  const worksheet = bindPart({ ...form.field('worksheet'), value: values }, worksheetShape, words);
  const [plot] = form.frame.plots;
  const setting = {
    ...groundOf(shown),
    crop: values.uptake.crop,
    system: plot ? plantingOn(plot, shown.plannedFrom ?? form.values.date).irrigationSystem : null,
  };

  return (
    <>
      <UptakeFields
        yieldKgHa={amountIn(shown.expectedYieldKgHa)}
        {...worksheet.field('uptake')}
        value={values.uptake}
      />
      <SoilFields form={form} />
      <Section title={t('plan.creditsTitle')}>
        <Text kind="small" tone="neutral">
          {t('plan.creditsHint')}
        </Text>
        {creditNames.map((name) => (
          <CreditCard
            key={name}
            name={name}
            setting={setting}
            change={balance?.lines.find((line) => line.name === name)?.change}
            {...worksheet.field(name)}
          />
        ))}
      </Section>
      {balance === null ? (
        <Notice text={t('plan.incomplete')} />
      ) : (
        <>
          {balance.lines.length > 0 && <Facts facts={balanceFacts(balance, words)} />}
          <Figure label={t('occasional.needs')} value={describeNutrients(balance.needs, words)} />
          {form.hasErrorIn(...nutrients) && (
            <Notice tone="error" text={t('problems.out-of-range')} />
          )}
        </>
      )}
    </>
  );
}
