import { isFertigation } from '@notebook/domain/records/fertiliser';
import { usesOf } from '@notebook/domain/stock/uses';
import { type } from 'arktype';
import type { ReactNode } from 'react';

import { MachineField, PersonField } from '../../../components/crew/CrewFields';
import { MaterialFields } from '../../../components/fertilisers/MaterialFields';
import { ShortfallNotes } from '../../../components/store/ShortfallNotes';
import { readCurrentStock } from '../../../database/queries/stock';
import { useFarmQuery, useRow } from '../../../database/useLiveQuery';
import { useWords } from '../../../i18n/useWords';
import type { RecordFormParameters } from '../../../routes';
import { NumberField } from '../../../ui/fields/NumberField';
import { CodeField } from '../../../ui/fields/TextField';
import { MoreDetails } from '../../../ui/MoreDetails';
import { fertiliserModel, type FertiliserValues } from '../model/fertiliserModel';
import { bodyFrom } from '../model/recordValues';
import { RecordFrame } from '../RecordFrame';
import { holdsAny, needsDetails, type RecordForm, useRecordForm } from '../useRecordForm';
import { FertiliserFields } from './FertiliserFields';

export function FertiliserForm(parameters: RecordFormParameters): ReactNode {
  const form = useRecordForm(parameters, fertiliserModel);

  return (
    <RecordFrame form={form}>
      <FertiliserFields
        form={form}
        farmId={parameters.farmId}
        plots={form.frame.plots}
        underAmount={<StoreNote form={form} />}
      />
      <MoreDetails
        needed={needsDetails(
          form,
          'product',
          'dose',
          'n',
          'p',
          'k',
          'compositionUnit',
          'density',
          'method',
        )}
        hasValues={holdsAny(form, 'waterM3Ha', 'supplier', 'supplierCode', 'contractorNumber')}
      >
        <FertiliserDetails form={form} />
      </MoreDetails>
    </RecordFrame>
  );
}

function StoreNote({ form: { values, frame } }: { form: RecordForm<FertiliserValues> }): ReactNode {
  const { language } = useWords();
  const edited = useRow('records', frame.recordId);
  // The method changes no amount, and is asked for further down.
  const filled = { ...values, method: values.method ?? 'broadcast' };
  const body = bodyFrom(fertiliserModel, filled, { plots: frame.plots, language });
  const stock = useFarmQuery(readCurrentStock, values.product ? frame.farmId : null, 'fertiliser');
  if (body instanceof type.errors) return null;

  const job = { date: values.date, saved: edited ? [edited] : [] };
  return <ShortfallNotes stock={stock} uses={usesOf(body)} job={job} />;
}

function FertiliserDetails({ form }: { form: RecordForm<FertiliserValues> }): ReactNode {
  const { t } = useWords();
  const { farmId } = form.frame;
  const unit = t(`recordFields.units.${form.values.compositionUnit}`);

  return (
    <>
      {isFertigation(form.values.method) && (
        <NumberField
          label={t('recordFields.fertigationWater')}
          unit="m³/ha"
          {...form.field('waterM3Ha')}
        />
      )}
      <MaterialFields fields={form} unit={unit} />
      <CodeField label={t('recordFields.deliveryNote')} {...form.field('deliveryNote')} />
      <PersonField
        farmId={farmId}
        label={t('recordFields.operator')}
        {...form.field('operatorId')}
      />
      <MachineField farmId={farmId} {...form.field('machineId')} />
      <CodeField label={t('recordFields.contractorNumber')} {...form.field('contractorNumber')} />
    </>
  );
}
