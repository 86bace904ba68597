import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useMyChanges } from '../../catalogue/useMyChanges';
import { useMarkedStock } from '../../components/store/useMarkedStock';
import { useWords } from '../../i18n/useWords';
import { Reminder } from '../../ui/Reminder';

export function MyChangesNotice(): ReactNode {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const count = useMyChanges().unseenCount;
  const storedCount = (useMarkedStock() ?? []).filter(({ isSeen }) => !isSeen).length;
  if (count + storedCount === 0) return null;

  const changed = count > 0 && t('changes.count', { count });
  const stored = storedCount > 0 && t('inStore.markedCount', { count: storedCount });

  return (
    <Reminder
      tone="warning"
      icon="book-sync-outline"
      title={[changed, stored].filter(Boolean).join(' · ')}
      verb={t('changes.title')}
      onPress={() => navigate('MyChanges')}
    />
  );
}
