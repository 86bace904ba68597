import { type HarvestBody, harvestDeclarations } from '@notebook/domain/records/harvest';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { readLatestRecords } from '../../../database/queries/records';
import { useFarmQuery, useRow } from '../../../database/useLiveQuery';
import { describePerHectare } from '../../../describe/recordWords';
import { summaryOfRecord } from '../../../describe/summaryOfRecord';
import { SaveButton } from '../../../forms/FormScreen';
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
import { SideBySide, Wrap } from '../../../ui/layout';
import { MoreDetails } from '../../../ui/MoreDetails';
import { Notice } from '../../../ui/Notice';
import { useOverlays } from '../../../ui/Overlays';
import { harvestModel, modelOfTicketAfter } from '../model/harvestModel';
import { RecordFrame } from '../RecordFrame';
import { IntervalNotices, LotOffer, QualityFields } from '../tickets/TicketFields';
import { TicketLists } from '../tickets/TicketLists';
import { holdsAny, useRecordForm } from '../useRecordForm';

export function HarvestForm(parameters: RecordFormParameters): ReactNode {
  const words = useWords();
  const { t } = words;
  const { farmId, recordId, repeatOf, isFurtherTicket = false } = parameters;
  const navigation = useNavigation();
  const { toast } = useOverlays();
  const previous = useRow('records', isFurtherTicket ? repeatOf : undefined);
  const form = useRecordForm(
    parameters,
    previous?.type === 'harvest' ? modelOfTicketAfter(previous) : harvestModel,
  );
  const { date, plotIds } = form.values;
  const isUnused = isFurtherTicket && !form.isTyped;
  const hasPlots = form.frame.plots.length > 0;
  const yieldText = describePerHectare(
    numberIn(form.values.kg),
    form.frame.wholeAreaHa,
    'kg',
    words,
  );
  const hasDetails =
    holdsAny(form, 'buyerTaxId', 'buyerAddress', 'buyerRegisterNumber', 'mown') ||
    form.values.declarations.length > 0;

  function openTicketAfter(id?: string): void {
    const next = { farmId, type: 'harvest', repeatOf: id, isFurtherTicket: true };
    // It would cover the next ticket's fields, so that form says what was saved.
    toast(null);
    navigation.dispatch(StackActions.replace('RecordForm', next));
  }

  function leave(): void {
    form.finish();
    navigation.goBack();
  }

  const footer = (
    <SideBySide alwaysFit>
      <SaveButton
        kind="beside-main"
        label={t('tickets.another')}
        disabled={isUnused}
        onPress={() => form.submitAnd(openTicketAfter)}
      />
      {isUnused ? (
        <SaveButton label={t('common.done')} onPress={leave} />
      ) : (
        <SaveButton onPress={form.submit} />
      )}
    </SideBySide>
  );

  return (
    <RecordFrame form={form} footer={recordId === undefined ? footer : undefined}>
      {previous && (
        <Notice
          tone="good"
          text={t('tickets.saved', { summary: summaryOfRecord(previous, words) })}
        />
      )}
      {isFurtherTicket && <IntervalNotices form={form} />}
      <NumberField
        autoFocus={isFurtherTicket}
        label={t('recordFields.harvested')}
        unit="kg"
        {...form.field('kg')}
      />
      {!isFurtherTicket && <Figure label={t('recordFields.yield')} value={yieldText} />}
      <CodeField label={t('tickets.number')} {...form.field('deliveryNote')} />
      {hasPlots && <QualityFields form={form} />}
      <TextField label={t('recordFields.buyer')} {...form.field('buyer')} />
      {form.values.buyer === '' && <RecentBuyers farmId={farmId} onPick={form.update} />}
      <CodeField label={t('recordFields.lot')} {...form.field('lot')} />
      {form.values.lot === '' && hasPlots && <LotOffer form={form} />}
      <TicketLists farmId={farmId} date={date} plotIds={plotIds} shownId={recordId} />
      <MoreDetails
        needed={form.hasErrorIn('buyerTaxId', 'buyerAddress', 'buyerRegisterNumber')}
        hasValues={hasDetails && !isFurtherTicket}
      >
        <CodeField label={t('recordFields.buyerTaxId')} {...form.field('buyerTaxId')} />
        <TextField label={t('recordFields.buyerAddress')} {...form.field('buyerAddress')} />
        <CodeField
          label={t('recordFields.buyerRegisterNumber')}
          {...form.field('buyerRegisterNumber')}
        />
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
