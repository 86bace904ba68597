import { findCrop } from '@notebook/domain/crops/crops';
import { stageLabel, stagesOf } from '@notebook/domain/crops/stages';
import { plantingOn } from '@notebook/domain/farms/plot';
import { type Occasion, sharesPlot } from '@notebook/domain/records/envelope';
import { type PhenologyBody, phenologyShape } from '@notebook/domain/records/phenology';
import type { ReactNode } from 'react';

import { StageField } from '../../../components/crops/StageField';
import { readLatestRecords } from '../../../database/queries/records';
import { useFarmQuery } from '../../../database/useLiveQuery';
import type { BoundField } from '../../../forms/values';
import { useWords } from '../../../i18n/useWords';
import type { RecordFormParameters } from '../../../routes';
import { RowGroup } from '../../../ui/Card';
import { Notice } from '../../../ui/Notice';
import { Row } from '../../../ui/Row';
import { RecordFrame } from '../RecordFrame';
import { type OwnValues, useRecordForm } from '../useRecordForm';

const stagesInSight = 4;
const observationsLookedAt = 50;

export function PhenologyForm(parameters: RecordFormParameters): ReactNode {
  const { t, language } = useWords();
  const form = useRecordForm(parameters, {
    type: 'phenology',
    shape: phenologyShape,
    blank: (): OwnValues<PhenologyBody, 'stageCode'> => ({ stageCode: null, stageLabel: '' }),
  });
  const { value, error } = form.field('stageCode');
  const crop = cropForStages(
    form.frame.plots.map((plot) => plantingOn(plot, form.values.date).crop),
  );
  const choose = (stageCode: string) =>
    form.update({ stageCode, stageLabel: stageLabel(crop, stageCode, language) ?? '' });

  return (
    <RecordFrame form={form}>
      {form.frame.plots.length === 0 ? (
        <Notice text={t('recordFields.choosePlotsFirst')} />
      ) : (
        <>
          <StageField crop={crop} value={value} error={error} onChange={choose} />
          <NextStages
            farmId={parameters.farmId}
            occasion={form.values}
            crop={crop}
            value={value}
            onChange={choose}
          />
        </>
      )}
    </RecordFrame>
  );
}

/** Crops with different scales share only the general one. */
function cropForStages(crops: string[]): string {
  const scales = new Set(crops.map((crop) => findCrop(crop)?.scale));
  return (scales.size === 1 && crops[0]) || 'all-plants';
}

type Props = BoundField<string> & { farmId: string; occasion: Occasion; crop: string };

/** The stage that was last seen on these plots and the few after it, each one tap away. */
function NextStages({
  farmId,
  occasion,
  crop,
  value,
  onChange,
}: Omit<Props, 'value'> & { value: string | null }): ReactNode {
  const { t, format, language } = useWords();
  const last = useFarmQuery(
    readLatestRecords<'phenology'>,
    farmId,
    'phenology',
    observationsLookedAt,
  ).find((seen) => seen.date <= occasion.date && sharesPlot(seen, occasion));
  const stages = stagesOf(crop);
  const from = Math.max(
    0,
    stages.findIndex(({ code }) => code === last?.stageCode),
  );

  return (
    <RowGroup>
      {/* After the last stage a tree starts its scale again. */}
      {[...stages, ...stages].slice(from, from + stagesInSight).map(({ code, label }) => (
        <Row
          key={code}
          title={`${code} · ${label[language]}`}
          subtitle={
            code === last?.stageCode
              ? t('recordFields.lastStage', { day: format.day(last.date) })
              : undefined
          }
          checked={code === value}
          onPress={() => onChange(code)}
        />
      ))}
    </RowGroup>
  );
}
