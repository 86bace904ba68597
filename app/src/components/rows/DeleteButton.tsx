import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useSaveOnce } from '../../forms/useSaveOnce';
import { useWords } from '../../i18n/useWords';
import { Button } from '../../ui/Button';
import { useOverlays } from '../../ui/Overlays';

type Props = { label?: string; title: string; text: string; disabled?: boolean; onDelete(): void };

/** Asks first, and then leaves the screen of what it deleted. */
export function DeleteButton({ label, title, text, disabled, onDelete }: Props): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  const { confirm } = useOverlays();
  const saveOnce = useSaveOnce();
  const agreeLabel = label ?? t('common.delete');

  async function askAndDelete(): Promise<boolean> {
    if (!(await confirm({ title, text, agreeLabel, danger: true }))) return false;

    onDelete();
    navigation.goBack();
    return true;
  }

  return (
    <Button
      kind="plain"
      danger
      label={agreeLabel}
      disabled={disabled}
      onPress={() => saveOnce(askAndDelete)}
    />
  );
}
