import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useMyChanges } from '../../catalogue/useMyChanges';
import { useWords } from '../../i18n/useWords';
import { Notice } from '../../ui/Notice';

export function MyChangesNotice(): ReactNode {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const count = useMyChanges().unseenCount;
  if (count === 0) return null;

  return (
    <Notice
      tone="warning"
      icon="book-sync-outline"
      title={t('changes.count', { count })}
      text={t('changes.hint')}
      actions={[{ label: t('changes.title'), onPress: () => navigate('MyChanges') }]}
    />
  );
}
