import { areaOn } from '@notebook/domain/farms/plot';
import type { Decimal } from '@notebook/domain/values/decimal';
import type { ReactNode } from 'react';

import { useWords } from '../i18n/useWords';
import type { NumberEntry } from '../ui/fields/numberEntry';
import { NumberField } from '../ui/fields/NumberField';
import { SideBySide } from '../ui/layout';
import type { DoseErrors } from './doseErrors';
import { sprayRateIn, sprayVolumeIn } from './finishMix';
import type { MixDraft } from './mixDraft';
import type { Assistant } from './useAssistant';

type Props = { assistant: Assistant; errors: DoseErrors; asksForSpray: boolean };

/** What the whole mix is spread over: the area and the water. */
export function SpreadFields({ assistant, errors, asksForSpray }: Props): ReactNode {
  const { t, format } = useWords();
  const { values, draft, around } = assistant;
  const hasPlots = around.plots.length > 0;
  const plotsHa = format.exact(areaOn(around.plots, values.date), 'ha');

  const sprayField = (per: MixDraft['spray']['per'], workedOut: Decimal | null) => ({
    value: values.spray.per === per ? values.spray.litres : workedOut,
    error: values.spray.per === per ? errors.spray : undefined,
    onChange: (litres: NumberEntry) => draft.update({ spray: { per, litres } }),
  });

  return (
    <>
      {hasPlots && (
        <NumberField
          label={t('treatments.area')}
          unit="ha"
          value={values.areaHa}
          error={errors.areaHa}
          hint={errors.areaHa && t('treatmentFindings.area-too-large.text', { plotsHa })}
          onChange={(areaHa) => draft.update({ areaHa })}
        />
      )}
      {asksForSpray && (
        <SideBySide>
          <NumberField
            label={t('treatments.sprayRate')}
            unit="l/ha"
            {...sprayField('hectare', sprayRateIn(values))}
          />
          {hasPlots && (
            <NumberField
              label={t('treatments.sprayVolume')}
              unit="l"
              {...sprayField('job', sprayVolumeIn(values))}
            />
          )}
        </SideBySide>
      )}
    </>
  );
}
