import type { Machine } from '@notebook/domain/farms/machine';
import type { Person } from '@notebook/domain/farms/person';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useLocalData } from '../../database/localData';
import { isCited } from '../../database/queries/citations';
import { deleteRow } from '../../database/saveRow';
import { useAttempt } from '../../forms/useAttempt';
import { useWords } from '../../i18n/useWords';
import { Button } from '../../ui/Button';
import { useOverlays } from '../../ui/Overlays';

type Props = {
  table: 'people' | 'machines';
  row: Person | Machine;
  finish(save: () => void): void;
};

export function DeleteUncitedButton({ table, row, finish }: Props): ReactNode {
  const { t } = useWords();
  const local = useLocalData();
  const navigation = useNavigation();
  const { confirm } = useOverlays();
  const attempt = useAttempt();
  const { name } = row;

  async function askToDelete(): Promise<void> {
    const question = isCited(local.db, row.farmId, row.id)
      ? { title: t('crew.citedTitle', { name }), text: t('crew.citedText') }
      : {
          title: t('crew.deleteQuestion', { name }),
          text: t('crew.deleteText'),
          agreeLabel: t('common.delete'),
          danger: true,
        };
    if (!(await confirm(question))) return;

    finish(() => deleteRow(local, table, row));
    navigation.goBack();
  }

  return (
    <Button kind="plain" danger label={t('common.delete')} onPress={() => attempt(askToDelete)} />
  );
}
