import type { ReactNode } from 'react';

import { namePlots } from '../describe/plotWords';
import { LateDayOffer } from '../forms/EntryDayField';
import { bindFields } from '../forms/values';
import { useWords } from '../i18n/useWords';
import { DayField } from '../ui/fields/DayField';
import { PickBox } from '../ui/fields/PickBox';
import { Column, SideBySide } from '../ui/layout';
import { editedBy, isForMany, isWorkDone } from './mixFacts';
import type { Assistant } from './useAssistant';

/**
 * The date decides the crop, the products on offer and the label's count, so whichever step opens the
 * assistant shows it. Plots that were taken for granted show beside it.
 */
export function OpeningFields({ assistant }: { assistant: Assistant }): ReactNode {
  const words = useWords();
  const { t } = words;
  const { step, values, around, purpose, draft, move } = assistant;
  if (values.trail.length > 1) return null;

  const date = bindFields(values, draft.update, {}).field('date');
  const isTreatment = isWorkDone(purpose);

  return (
    <Column gap="small">
      <SideBySide>
        <DayField label={t(isTreatment ? 'common.date' : 'recommendations.from')} {...date} />
        {step.name !== 'plots' && !isForMany(purpose) && (
          <PickBox
            label={t('terms.plots')}
            icon="chevron-down"
            text={around.plots.length > 0 ? namePlots(around.plots, words) : null}
            onPress={() => move({ type: 'open-plots' })}
          />
        )}
      </SideBySide>
      {isTreatment && editedBy(purpose).length === 0 && <LateDayOffer {...date} />}
    </Column>
  );
}
