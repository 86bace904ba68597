import { dayCountOf, periodOf } from '@notebook/domain/records/dayRange';
import { isSamePeriod } from '@notebook/domain/values/period';
import type { ReactNode } from 'react';

import { useFarmQuery } from '../../../database/useLiveQuery';
import { useWords } from '../../../i18n/useWords';
import { useToday } from '../../../services/useToday';
import { Chip } from '../../../ui/Chip';
import { ChoiceField } from '../../../ui/fields/ChoiceField';
import { DayField } from '../../../ui/fields/DayField';
import { FieldFrame } from '../../../ui/fields/FieldFrame';
import { SideBySide, Wrap } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { daysToOffer, readWatered, recentDays } from './days';
import { onDays, outgrownDays } from './fertigationValues';
import type { FertigationFormState } from './useFertigationForm';

type Props = { farmId: string; form: FertigationFormState; isEdit: boolean };

/** The days of a fertigation, and whether its amounts are for each of them or for all. */
export function DayFields({ farmId, form, isEdit }: Props): ReactNode {
  const { t } = useWords();
  const { values } = form;
  const count = dayCountOf(values);
  const outgrown = outgrownDays(values);

  return (
    <>
      {!isEdit && <OfferedDays farmId={farmId} form={form} />}
      <SideBySide>
        <DayField label={t('fertigation.firstDay')} {...form.field('date')} />
        <DayField label={t('fertigation.lastDay')} {...form.field('endDate')} />
      </SideBySide>
      {count > 1 && (
        <ChoiceField
          label={t('fertigation.span')}
          options={[
            { value: 'each', label: t('fertigation.eachDay') },
            { value: 'all', label: t('fertigation.allDays', { count }) },
          ]}
          value={values.isDaily ? 'each' : 'all'}
          onChange={(span) => form.update({ isDaily: span === 'each' })}
        />
      )}
      {outgrown && <Notice tone="warning" text={t('fertigation.copiedDays', outgrown)} />}
    </>
  );
}

function OfferedDays({ farmId, form }: Omit<Props, 'isEdit'>): ReactNode {
  const { t, format } = useWords();
  const today = useToday();
  const recorded = useFarmQuery(readWatered, farmId, form.values.plotIds, recentDays(today));

  return (
    <FieldFrame label={t('fertigation.days')}>
      <Wrap>
        {daysToOffer(today, recorded.map(periodOf)).map((days) => (
          <Chip
            key={days.start}
            role="radio"
            label={days.start === today ? t('fertigation.today') : format.shortDays(days)}
            selected={isSamePeriod(days, periodOf(form.values))}
            onPress={() => form.update(onDays(days))}
          />
        ))}
      </Wrap>
    </FieldFrame>
  );
}
