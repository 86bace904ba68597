import { landOn, type Plot } from '@notebook/domain/farms/plot';
import type { Day } from '@notebook/domain/values/day';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { usePlotEditing } from '../../components/plots/usePlotEditing';
import { useLocalData } from '../../database/localData';
import { canDeletePlot, deletePlot } from '../../database/plots/savePlots';
import { useFarmQuery } from '../../database/useLiveQuery';
import { useAttempt } from '../../forms/useAttempt';
import { useWords } from '../../i18n/useWords';
import { Button } from '../../ui/Button';
import { useOverlays } from '../../ui/Overlays';
import { DaySheet } from './DaySheet';

type Props = { plot: Plot; day: Day; finish(save: () => void): void };

/** A plot that a notebook needs is archived from a day, never deleted, and may be used again from another. */
export function RemovePlotButton({ plot, day, finish }: Props): ReactNode {
  const { farmId } = plot;
  const { t } = useWords();
  const local = useLocalData();
  const navigation = useNavigation();
  const { confirm } = useOverlays();
  const attempt = useAttempt();
  const editing = usePlotEditing();
  const canDelete = useFarmQuery(canDeletePlot, farmId, plot.id);
  const isArchived = landOn(plot, day).archived;
  const label = isArchived ? t('plots.restore') : t('plots.archive');

  function goHome(): void {
    navigation.dispatch(
      StackActions.popTo('FarmHome', { farmId, screen: 'Records' }, { merge: true }),
    );
  }

  async function remove(): Promise<void> {
    const text = t('plots.deleteText', { name: plot.name });
    if (!(await confirm({ title: plot.name, text, agreeLabel: t('plots.delete'), danger: true })))
      return;

    finish(() => deletePlot(local, plot));
    goHome();
  }

  async function archiveOrRestore(): Promise<void> {
    const from = await editing.askInSheet<Day>((onAnswer) => (
      <DaySheet
        title={plot.name}
        text={isArchived ? t('plots.restoreText') : t('plots.archiveText')}
        label={isArchived ? t('plots.restoredFrom') : t('plots.archivedFrom')}
        agreeLabel={label}
        initial={day}
        onAnswer={onAnswer}
      />
    ));
    if (from === null) return;

    const edit = { kind: 'details', day, from, changes: { archived: !isArchived } } as const;
    const agreed = await editing.agreeOn({ farmId, plotIds: [plot.id], edit });
    if (agreed === null) return;

    finish(() => editing.save(agreed));
    if (isArchived) navigation.goBack();
    else goHome();
  }

  if (canDelete && !isArchived)
    return <Button kind="plain" danger label={t('plots.delete')} onPress={() => attempt(remove)} />;
  return (
    <>
      <Button
        kind="plain"
        danger={!isArchived}
        label={label}
        onPress={() => attempt(archiveOrRestore)}
      />
      {editing.sheet}
    </>
  );
}
