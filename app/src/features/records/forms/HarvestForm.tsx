import { type HarvestBody, harvestDeclarations } from '@notebook/domain/records/harvest';
import type { ReactNode } from 'react';

import { readLatestRecords } from '../../../database/queries/records';
import { useFarmQuery } from '../../../database/useLiveQuery';
import { describePerHectare } from '../../../describe/recordWords';
import { useWords } from '../../../i18n/useWords';
import type { RecordFormParameters } from '../../../routes';
import { Chip } from '../../../ui/Chip';
import { ManyChoicesField } from '../../../ui/fields/ChoiceField';
import { numberIn } from '../../../ui/fields/numberEntry';
import { NumberField } from '../../../ui/fields/NumberField';
import { optionsOf } from '../../../ui/fields/options';
import { SwitchField } from '../../../ui/fields/SwitchField';
import { CodeField, TextField } from '../../../ui/fields/TextField';
import { Figure } from '../../../ui/Figure';
import { Wrap } from '../../../ui/layout';
import { MoreDetails } from '../../../ui/MoreDetails';
import { harvestModel } from '../model/everydayModels';
import { RecordFrame } from '../RecordFrame';
import { holdsAny, needsDetails, useRecordForm } from '../useRecordForm';

export function HarvestForm(parameters: RecordFormParameters): ReactNode {
  const words = useWords();
  const { t } = words;
  const form = useRecordForm(parameters, harvestModel);
  const yieldText = describePerHectare(
    numberIn(form.values.kg),
    form.frame.wholeAreaHa,
    'kg',
    words,
  );
  const hasDetails =
    holdsAny(form, 'buyerTaxId', 'buyerAddress', 'buyerRegisterNumber', 'mown') ||
    form.values.declarations.length > 0;

  return (
    <RecordFrame form={form}>
      <NumberField label={t('recordFields.harvested')} unit="kg" {...form.field('kg')} />
      <Figure label={t('recordFields.yield')} value={yieldText} />
      <CodeField label={t('recordFields.lot')} {...form.field('lot')} />
      <TextField label={t('recordFields.buyer')} {...form.field('buyer')} />
      {form.values.buyer === '' && <RecentBuyers farmId={parameters.farmId} onPick={form.update} />}
      <MoreDetails needed={needsDetails(form, 'kg', 'lot', 'buyer')} hasValues={hasDetails}>
        <CodeField label={t('recordFields.buyerTaxId')} {...form.field('buyerTaxId')} />
        <TextField label={t('recordFields.buyerAddress')} {...form.field('buyerAddress')} />
        <CodeField
          label={t('recordFields.buyerRegisterNumber')}
          {...form.field('buyerRegisterNumber')}
        />
        <CodeField label={t('recordFields.deliveryNote')} {...form.field('deliveryNote')} />
        <SwitchField label={t('recordFields.mown')} {...form.field('mown')} />
        <ManyChoicesField
          label={t('recordFields.declarations')}
          options={optionsOf(harvestDeclarations, (name) =>
            t(`recordFields.declarationNames.${name}`),
          )}
          {...form.field('declarations')}
        />
      </MoreDetails>
    </RecordFrame>
  );
}

type Buyer = Pick<HarvestBody, 'buyer' | 'buyerTaxId' | 'buyerAddress' | 'buyerRegisterNumber'>;

function RecentBuyers({
  farmId,
  onPick,
}: {
  farmId: string;
  onPick(buyer: Buyer): void;
}): ReactNode {
  const sales = useFarmQuery(readLatestRecords<'harvest'>, farmId, 'harvest', 10).filter(
    ({ buyer }) => buyer !== '',
  );
  const latestToEach = sales.filter(
    (sale) => sale === sales.find(({ buyer }) => buyer === sale.buyer),
  );
  if (sales.length === 0) return null;

  return (
    <Wrap>
      {latestToEach.map(({ buyer, buyerTaxId, buyerAddress, buyerRegisterNumber }) => (
        <Chip
          key={buyer}
          icon="history"
          label={buyer}
          onPress={() => onPick({ buyer, buyerTaxId, buyerAddress, buyerRegisterNumber })}
        />
      ))}
    </Wrap>
  );
}
