import { areaOn } from '@notebook/domain/farms/plot';
import { writeUngroupedDecimal } from '@notebook/domain/values/language';
import type { ReactNode } from 'react';

import { useFarmQuery } from '../../database/useLiveQuery';
import type { Warning } from '../../forms/useWarnings';
import { bindFields } from '../../forms/values';
import { useWords } from '../../i18n/useWords';
import { Button } from '../../ui/Button';
import { DayField } from '../../ui/fields/DayField';
import { NumberField } from '../../ui/fields/NumberField';
import { Column, SideBySide } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { MachineField, PersonField } from '../crew/CrewFields';
import { PlotsField } from '../plots/PlotFields';
import type { ClientDetails, ClientEntry, JobForMany } from './jobForMany';
import { reviewClient } from './reviewClient';

type Props<Shared> = {
  job: JobForMany<Shared>;
  name: string;
  entry: ClientEntry;
  onChange(own: Partial<ClientDetails>): void;
  onClose(): void;
};

/** What one client's paper says differently, and in full what their notebook says of it. */
export function ClientSheet<Shared>(props: Props<Shared>): ReactNode {
  const { job, name, entry, onChange, onClose } = props;
  const { farmId, own } = entry;
  const { t, language } = useWords();
  const { details, plots, blocks, warnings } = useFarmQuery(reviewClient<Shared>, farmId, own, job);
  const { field } = bindFields(details, onChange, {});

  return (
    <Sheet
      title={name}
      onClose={onClose}
      footer={<Button kind="main" label={t('common.done')} onPress={onClose} />}
    >
      <Column padded>
        <Problems tone="error" problems={blocks} />
        <Problems tone="warning" problems={warnings} />
        <DayField label={t('common.date')} {...field('date')} />
        <PlotsField farmId={farmId} day={details.date} {...field('plotIds')} />
        {job.type !== 'work' && (
          <>
            <PersonField
              farmId={farmId}
              label={job.type === 'fertiliser' ? t('recordFields.operator') : undefined}
              {...field('personId')}
            />
            <MachineField farmId={farmId} {...field('machineId')} />
          </>
        )}
        <SideBySide>
          {job.figures.map(({ name: figure, label, unit, usual }) => {
            const blank = figure === 'areaHa' ? areaOn(plots, details.date) : usual;
            return (
              <NumberField
                key={figure}
                label={label}
                unit={unit}
                placeholder={blank ? writeUngroupedDecimal(blank, language) : undefined}
                {...field(figure)}
              />
            );
          })}
        </SideBySide>
      </Column>
    </Sheet>
  );
}

function Problems({
  tone,
  problems,
}: {
  tone: 'error' | 'warning';
  problems: Warning[];
}): ReactNode {
  return problems.map(({ title, text }, index) => (
    <Notice key={index} tone={tone} {...(text === '' ? { text: title } : { title, text })} />
  ));
}
