import type { PlotFacts } from '@notebook/domain/farms/plotStates';
import { cycleDayOf } from '@notebook/domain/notebook/cycles';
import type { Day } from '@notebook/domain/values/day';
import type { ReactNode } from 'react';

import type { BoundField, Fields, ValuesOf } from '../../forms/values';
import { useWords } from '../../i18n/useWords';
import { DayField, DayOfYearField } from '../../ui/fields/DayField';
import { MoreDetails } from '../../ui/MoreDetails';
import { LandFields } from './LandFields';
import { PlantingFields } from './PlantingFields';

type Props = {
  farmId: string;
  form: Fields<ValuesOf<PlotFacts>>;
  cropHint?: string;
  /** The first crop's sowing day, where this form may set it. */
  plantedOn?: BoundField<Day | null> & { onClear(): void };
  /** In sight, after the crop. */
  children?: ReactNode;
};

/** A plot on a day: its crop in sight, and its land under "More details". The form places `SigpacField`. */
export function PlotFactFields({ farmId, form, cropHint, plantedOn, children }: Props): ReactNode {
  const { t } = useWords();
  const { field, optional } = form;
  const crop = field('crop').value;
  const cycleDay = optional('cycleDay');

  return (
    <>
      <PlantingFields farmId={farmId} field={field} cropHint={cropHint} />
      {children}
      <MoreDetails needed={form.hasErrorIn('cadastralRef', 'sigpacAreaHa', 'waterPointDistanceM')}>
        <LandFields field={field} optional={optional} />
        {plantedOn && (
          <DayField label={t('plots.plantedOn')} hint={t('plots.plantedOnHint')} {...plantedOn} />
        )}
        {crop !== '' && (
          <DayOfYearField
            {...cycleDay}
            label={t('plots.cycleDay')}
            hint={t('plots.cycleDayHint')}
            value={cycleDayOf({ crop, cover: field('cover').value, cycleDay: cycleDay.value })}
            onClear={cycleDay.value === null ? undefined : cycleDay.onClear}
          />
        )}
      </MoreDetails>
    </>
  );
}
