import type { Plot } from '@notebook/domain/farms/plot';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useLocalData } from '../../database/localData';
import { isCited } from '../../database/queries/citations';
import { deleteRow, updateRow } from '../../database/saveRow';
import { useFarmQuery } from '../../database/useLiveQuery';
import { useAttempt } from '../../forms/useAttempt';
import { useWords } from '../../i18n/useWords';
import { Button } from '../../ui/Button';
import { useOverlays } from '../../ui/Overlays';

type Props = { plot: Plot; finish(save: () => void): void };

/** A plot with records is archived, never deleted, so that the notebook can still name it. */
export function RemovePlotButton({ plot, finish }: Props): ReactNode {
  const { t } = useWords();
  const local = useLocalData();
  const navigation = useNavigation();
  const { confirm } = useOverlays();
  const attempt = useAttempt();
  const hasRecords = useFarmQuery(isCited, plot.farmId, plot.id);
  const label = hasRecords ? t('plots.archive') : t('plots.delete');

  function restore(): void {
    finish(() => updateRow(local, 'plots', plot, { archived: false }));
    navigation.goBack();
  }

  async function remove(): Promise<void> {
    const text = hasRecords ? t('plots.archiveText') : t('plots.deleteText', { name: plot.name });
    if (!(await confirm({ title: plot.name, text, agreeLabel: label, danger: true }))) return;

    finish(() =>
      hasRecords
        ? updateRow(local, 'plots', plot, { archived: true })
        : deleteRow(local, 'plots', plot),
    );
    navigation.dispatch(
      StackActions.popTo('FarmHome', { farmId: plot.farmId, screen: 'Records' }, { merge: true }),
    );
  }

  if (plot.archived)
    return <Button kind="plain" label={t('plots.restore')} onPress={() => attempt(restore)} />;
  return <Button kind="plain" danger label={label} onPress={() => attempt(remove)} />;
}
