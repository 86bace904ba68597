import { type TrapBody, trapShape } from '@notebook/domain/monitoring/trap';
import { bodyOf } from '@notebook/domain/values/saved';
import type { ReactNode } from 'react';

import { PestField } from '../../components/crops/PestField';
import { PlotField } from '../../components/plots/PlotFields';
import { readCampaignRefusing } from '../../database/closedCampaigns';
import { useLocalData } from '../../database/localData';
import { readTraps } from '../../database/queries/traps';
import { saveRow } from '../../database/saveRow';
import { useFarmQuery, useRow } from '../../database/useLiveQuery';
import { FormScreen } from '../../forms/FormScreen';
import { startingPlotIds } from '../../forms/startingPlotIds';
import { useForm } from '../../forms/useForm';
import type { ValuesOf } from '../../forms/values';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { useToday } from '../../services/useToday';
import { CountField } from '../../ui/fields/CountField';
import { SwitchField } from '../../ui/fields/SwitchField';
import { TextField } from '../../ui/fields/TextField';

export function TrapFormScreen({ route }: ScreenPropsOf<'TrapForm'>): ReactNode {
  const { farmId, trapId } = route.params;
  const { t } = useWords();
  const local = useLocalData();
  const trap = useRow('traps', trapId);
  const others = useFarmQuery(readTraps, farmId);
  const [plotId = ''] = useFarmQuery(startingPlotIds, farmId, useToday());
  // Traps are hung in sets, for one pest.
  const { pest = '', threshold = null } = others.at(-1) ?? {};

  const form = useForm<ValuesOf<TrapBody>, TrapBody>({
    title: t(trapId ? 'monitoring.edit' : 'monitoring.add'),
    farmId,
    subject: { table: 'traps', id: trapId },
    firstChoices: ['plotId'],
    initial: trap
      ? bodyOf(trap)
      : {
          plotId,
          name: `${t('monitoring.trap')} ${others.length + 1}`,
          pest,
          threshold,
          archived: false,
        },
    shape: trapShape,
    check(body) {
      const closed =
        trap && readCampaignRefusing(local.db, farmId, { table: 'traps', rowId: trap.id }, body);
      const changed = body.pest === trap?.pest ? 'plotId' : 'pest';
      return closed ? { [changed]: t('closed.trap', { year: closed.year }) } : {};
    },
    save: (body, baseRevision) =>
      saveRow(local, 'traps', { farmId, id: trapId, baseRevision, body }),
  });

  return (
    <FormScreen form={form}>
      <PlotField farmId={farmId} day={useToday()} {...form.field('plotId')} />
      <TextField label={t('monitoring.name')} {...form.field('name')} />
      <PestField {...form.field('pest')} onPick={(picked) => form.update({ pest: picked.pest })} />
      <CountField
        label={t('monitoring.threshold')}
        hint={t('monitoring.thresholdHint')}
        {...form.field('threshold')}
      />
      {trap && (
        <SwitchField
          label={t('monitoring.takenDown')}
          hint={t('monitoring.takenDownHint')}
          {...form.field('archived')}
        />
      )}
    </FormScreen>
  );
}
