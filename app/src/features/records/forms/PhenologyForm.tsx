import { stagesOf } from '@notebook/domain/crops/stages';
import { type Occasion, sharesPlot } from '@notebook/domain/records/envelope';
import { cropForStages } from '@notebook/domain/records/phenology';
import type { ReactNode } from 'react';

import { StageField } from '../../../components/crops/StageField';
import { readLatestRecords } from '../../../database/queries/records';
import { useFarmQuery } from '../../../database/useLiveQuery';
import { useWords } from '../../../i18n/useWords';
import type { RecordFormParameters } from '../../../routes';
import { RowGroup } from '../../../ui/Card';
import type { PickProps } from '../../../ui/fields/FieldFrame';
import { Notice } from '../../../ui/Notice';
import { Row } from '../../../ui/Row';
import { phenologyModel } from '../model/everydayModels';
import { RecordFrame } from '../RecordFrame';
import { useRecordForm } from '../useRecordForm';

const stagesInSight = 4;
const observationsLookedAt = 50;

export function PhenologyForm(parameters: RecordFormParameters): ReactNode {
  const { t } = useWords();
  const form = useRecordForm(parameters, phenologyModel);
  const stage = form.field('stageCode');
  const crop = cropForStages(form.frame.plots, form.values.date);

  return (
    <RecordFrame form={form}>
      {form.frame.plots.length === 0 ? (
        <Notice text={t('recordFields.choosePlotsFirst')} />
      ) : (
        <>
          <StageField crop={crop} {...stage} />
          <NextStages farmId={parameters.farmId} occasion={form.values} crop={crop} {...stage} />
        </>
      )}
    </RecordFrame>
  );
}

type Props = Pick<PickProps<string>, 'value' | 'onChange'> & {
  farmId: string;
  occasion: Occasion;
  crop: string;
};

/** The stage that was last seen on these plots and the few after it, each one tap away. */
function NextStages({ farmId, occasion, crop, value, onChange }: Props): ReactNode {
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
