import type { Decimal } from '@notebook/domain/values/decimal';
import type { ReactNode } from 'react';

import { useWords } from '../i18n/useWords';
import { Chip } from '../ui/Chip';
import type { NumberEntry } from '../ui/fields/numberEntry';
import { NumberField } from '../ui/fields/NumberField';
import { Column, SideBySide, Wrap } from '../ui/layout';
import type { DoseErrors } from './lineErrors';
import { isForMany } from './mixFacts';
import { type Spray, sprayRateIn, sprayVolumeIn } from './spread';
import type { Assistant } from './useAssistant';

type Props = { assistant: Assistant; errors: DoseErrors; asksForSpray: boolean };

/** What the whole mix is spread over: the area and the water. */
export function SpreadFields({ assistant, errors, asksForSpray }: Props): ReactNode {
  const { t, format } = useWords();
  const { spread, wholeAreaHa, purpose, draft } = assistant;
  const { areaHa, spray } = spread;
  const hasPlots = !isForMany(purpose);

  const sprayField = (per: Spray['per'], workedOut: Decimal | null) => ({
    value: spray.per === per ? spray.litres : workedOut,
    error: spray.per === per ? errors.spray : undefined,
    onChange: (litres: NumberEntry) => draft.update({ typedSpray: { per, litres } }),
  });

  return (
    <>
      {hasPlots && (
        <Column gap="small">
          <NumberField
            label={t('treatments.area')}
            unit="ha"
            value={areaHa}
            error={errors.areaHa}
            onChange={(ha) => draft.update({ typedArea: { ha } })}
          />
          {wholeAreaHa !== null && areaHa !== wholeAreaHa && (
            <Wrap>
              <Chip
                icon="land-plots"
                label={t('assistant.wholeArea', { area: format.exact(wholeAreaHa, 'ha') })}
                onPress={() => draft.update({ typedArea: null })}
              />
            </Wrap>
          )}
        </Column>
      )}
      {asksForSpray && (
        <SideBySide>
          <NumberField
            label={t('treatments.sprayRate')}
            unit="l/ha"
            {...sprayField('hectare', sprayRateIn(spread))}
          />
          {hasPlots && (
            <NumberField
              label={t('treatments.sprayVolume')}
              unit="l"
              {...sprayField('job', sprayVolumeIn(spread))}
            />
          )}
        </SideBySide>
      )}
    </>
  );
}
