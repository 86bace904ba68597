import { plantingOn } from '@notebook/domain/farms/plot';
import { proposedLot } from '@notebook/domain/notebook/tickets';
import { checkIntervals } from '@notebook/domain/records/checkIntervals';
import { qualitiesOf, type Quality, qualityFigures } from '@notebook/domain/records/harvest';
import { pick } from '@notebook/domain/values/pick';
import type { ReactNode } from 'react';

import { readRecordsOfType } from '../../../database/queries/records';
import { readTreatmentsAround } from '../../../database/queries/surroundings';
import { useFarmQuery } from '../../../database/useLiveQuery';
import { describeInterval } from '../../../describe/describeInterval';
import { useWords } from '../../../i18n/useWords';
import { Chip } from '../../../ui/Chip';
import { NumberField } from '../../../ui/fields/NumberField';
import { TextField } from '../../../ui/fields/TextField';
import { SideBySide, Wrap } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import type { HarvestValues } from '../model/harvestModel';
import type { RecordForm } from '../useRecordForm';

type Props = { form: RecordForm<HarvestValues> };

/** Those of the plots' crops, and any other that the ticket holds, so that none is saved unseen. */
export function QualityFields({ form }: Props): ReactNode {
  const { t } = useWords();
  const { values, frame } = form;
  const usual = frame.plots.flatMap((plot) => qualitiesOf(plantingOn(plot, values.date).crop));
  const isShown = (name: Quality) => usual.includes(name) || Boolean(values[name]);

  return (
    <SideBySide>
      {qualityFigures.filter(isShown).map((figure) => (
        <NumberField
          key={figure}
          label={t(`tickets.figures.${figure}`)}
          unit={t(`tickets.units.${figure}`)}
          {...form.field(figure)}
        />
      ))}
      {isShown('grade') && <TextField label={t('tickets.grade')} {...form.field('grade')} />}
    </SideBySide>
  );
}

export function LotOffer({ form }: Props): ReactNode {
  const { t } = useWords();
  const { date } = form.values;
  const ofDay = useFarmQuery(readRecordsOfType<'harvest'>, form.frame.farmId, 'harvest', {
    start: date,
    end: date,
  });
  const lot = proposedLot(date, form.frame.plots, ofDay);

  return (
    <Wrap>
      <Chip
        icon="tag-outline"
        label={t('tickets.useLot', { lot })}
        onPress={() => form.update({ lot })}
      />
    </Wrap>
  );
}

/** A further ticket is not asked again about an interval, so its form keeps the warning in sight. */
export function IntervalNotices({ form }: Props): ReactNode {
  const words = useWords();
  const occasion = pick(form.values, ['date', 'plotIds']);
  const treatments = useFarmQuery(readTreatmentsAround, form.frame.farmId, occasion);

  return checkIntervals({ ...occasion, type: 'harvest' }, treatments)
    .map((finding) => describeInterval(finding, form.frame.plots, words))
    .map(({ title, text }, index) => (
      <Notice key={index} tone="warning" title={title} text={text} />
    ));
}
