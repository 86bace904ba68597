import type { PlotGroup } from '@notebook/domain/farms/plotGroup';
import { plotsOf } from '@notebook/domain/records/envelope';
import type { Day } from '@notebook/domain/values/day';
import { type ReactNode, useState } from 'react';

import { useLocalData } from '../../database/localData';
import { readPlotGroups } from '../../database/queries/plotGroups';
import { deleteRow, saveRow, updateRow } from '../../database/saveRow';
import { useFarmQuery } from '../../database/useLiveQuery';
import { useSaveOnce } from '../../forms/useSaveOnce';
import { useWords } from '../../i18n/useWords';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/fields/TextField';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { useOverlays } from '../../ui/Overlays';
import { Sheet } from '../../ui/Sheet';
import { errorsInGroup } from './plotSets';
import { PlotTicks } from './PlotTicks';
import { usePlotChoices } from './usePlotChoices';

type Props = {
  farmId: string;
  /** The plots in use on this day are offered. */
  day: Day;
  /** The one to change. */
  group?: PlotGroup;
  /** What a new one starts with. */
  tickedIds?: string[];
  onSaved?(plotIds: string[]): void;
  onClose(): void;
};

export function PlotGroupSheet({
  farmId,
  day,
  group,
  tickedIds = [],
  onSaved,
  onClose,
}: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const local = useLocalData();
  const saveOnce = useSaveOnce();
  const firstIds = group?.plotIds ?? tickedIds;
  const plots = usePlotChoices(farmId, day, firstIds);
  const others = useFarmQuery(readPlotGroups, farmId).filter(({ id }) => id !== group?.id);
  const [name, setName] = useState(group?.name ?? '');
  const [plotIds, setPlotIds] = useState(firstIds);
  const [wasRefused, setRefused] = useState(false);
  const body = { name, plotIds: plotsOf({ plotIds }, plots).map(({ id }) => id) };
  const errors = errorsInGroup(body, others, words);
  const shownErrors = wasRefused ? errors : {};

  function save(): boolean {
    if (Object.keys(errors).length > 0) {
      setRefused(true);
      return false;
    }
    if (group) updateRow(local, 'plot_groups', group, body);
    else saveRow(local, 'plot_groups', { farmId, body });
    onSaved?.(body.plotIds);
    onClose();
    return true;
  }

  const footer = (
    <Column gap="small">
      {shownErrors.plotIds !== undefined && <Notice tone="error" text={shownErrors.plotIds} />}
      {group && <RemoveButton group={group} onRemoved={onClose} />}
      <Button kind="main" label={t('common.save')} onPress={() => saveOnce(save)} />
    </Column>
  );

  return (
    <Sheet
      tall
      title={t(group ? 'plotGroups.one' : 'plotGroups.add')}
      footer={footer}
      onClose={onClose}
    >
      <Column padded>
        <TextField
          label={t('plotGroups.name')}
          placeholder={t('plotGroups.example')}
          autoFocus={!group}
          value={name}
          error={shownErrors.name}
          onChange={setName}
        />
      </Column>
      <PlotTicks farmId={farmId} plots={plots} day={day} value={plotIds} onChange={setPlotIds} />
    </Sheet>
  );
}

function RemoveButton({ group, onRemoved }: { group: PlotGroup; onRemoved(): void }): ReactNode {
  const { t } = useWords();
  const local = useLocalData();
  const { confirm } = useOverlays();
  const saveOnce = useSaveOnce();
  const agreeLabel = t('plotGroups.remove');

  async function askAndRemove(): Promise<boolean> {
    const question = {
      title: t('plotGroups.removeTitle', { name: group.name }),
      text: t('plotGroups.removeText'),
    };
    if (!(await confirm({ ...question, agreeLabel, danger: true }))) return false;

    deleteRow(local, 'plot_groups', group);
    onRemoved();
    return true;
  }

  return <Button kind="plain" danger label={agreeLabel} onPress={() => saveOnce(askAndRemove)} />;
}
