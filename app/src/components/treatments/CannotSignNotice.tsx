import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useWords } from '../../i18n/useWords';
import { Notice } from '../../ui/Notice';

export function CannotSignNotice(): ReactNode {
  const { t } = useWords();
  const { navigate } = useNavigation();

  return (
    <Notice
      tone="warning"
      icon="draw-pen"
      text={t('treatments.cannotSign')}
      actions={[{ label: t('treatments.openProfile'), onPress: () => navigate('Profile') }]}
    />
  );
}
