import { saltBases, waterBases } from '@notebook/domain/records/fertigationAmounts';
import { mostSalts } from '@notebook/domain/records/recipe';
import { type ReactNode, use, useState } from 'react';

import { changedProduct } from '../../../components/fertilisers/changedProduct';
import { FertiliserSheet } from '../../../components/fertilisers/FertiliserSheet';
import { saltUnitOf, waterUnits } from '../../../describe/fertigationWords';
import type { Fields } from '../../../forms/values';
import { useWords } from '../../../i18n/useWords';
import { ChoiceField } from '../../../ui/fields/ChoiceField';
import { NumberField } from '../../../ui/fields/NumberField';
import { optionsOf } from '../../../ui/fields/options';
import { PickBox } from '../../../ui/fields/PickBox';
import { WantedContext } from '../../../ui/fields/WantedMark';
import { type FeedValues, newSalt } from './feedValues';
import { SaltFields } from './SaltFields';

type Props = {
  farmId: string;
  form: Fields<FeedValues> & { values: FeedValues; refusals: number };
  /** What the amounts are for, which every label then says. Null for a single day. */
  span: { isDaily: boolean; dayCount: number } | null;
  /** The salt that the notebook check opened the form for. */
  wantedProduct?: string;
};

/** The water and the salts of a fertigation or a recipe. */
export function FeedFields({ farmId, form, span, wantedProduct }: Props): ReactNode {
  const { t } = useWords();
  const wanted = use(WantedContext);
  const [isPicking, setPicking] = useState(false);
  const { salts, saltsPer, waterPer } = form.values;
  const { onChange: setSalts, error } = form.field('salts');
  const basisName = (basis: FeedValues['saltsPer']) => t(`fertigation.bases.${basis}`);

  function labelOf(name: string): string {
    if (span === null) return name;
    return span.isDaily
      ? t('fertigation.amountEachDay', { name })
      : t('fertigation.amountOverDays', { name, count: span.dayCount });
  }

  return (
    <>
      <NumberField
        label={labelOf(t('recordFields.water'))}
        unit={waterUnits[waterPer]}
        {...form.field('water')}
        fieldName="m3"
      />
      <ChoiceField
        label={t('fertigation.waterPer')}
        options={optionsOf(waterBases, basisName)}
        {...form.field('waterPer')}
      />
      <ChoiceField
        label={t('fertigation.saltsPer')}
        options={optionsOf(saltBases, basisName)}
        {...form.field('saltsPer')}
      />
      {salts.map((salt, index) => (
        <WantedContext
          key={`${index} ${salt.product}`}
          value={salt.product === wantedProduct ? wanted : []}
        >
          <SaltFields
            label={saltsPer === 'litre' ? salt.product : labelOf(salt.product)}
            unit={saltUnitOf(salt, saltsPer)}
            salt={salt}
            showsErrors={form.refusals > 0}
            onChange={(changes) =>
              setSalts(salts.map((one) => (one === salt ? changedProduct(salt, changes) : one)))
            }
            onRemove={() => setSalts(salts.filter((one) => one !== salt))}
          />
        </WantedContext>
      ))}
      {salts.length < mostSalts && (
        <PickBox
          label={t('fertigation.addSalt')}
          icon="plus"
          text={null}
          error={salts.length === 0 && error ? t('fertigation.noSalts') : undefined}
          onPress={() => setPicking(true)}
        />
      )}
      {isPicking && (
        <FertiliserSheet
          farmId={farmId}
          onPick={(product) => setSalts([...salts, newSalt(product)])}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
