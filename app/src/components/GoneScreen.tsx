import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useWords } from '../i18n/useWords';
import { Screen } from '../ui/Screen';
import { EmptyState } from '../ui/states';

/** For a screen whose row was taken away by a pull while it was open. */
export function GoneScreen({ title }: { title?: string }): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <Screen title="">
      <EmptyState
        icon="file-remove-outline"
        title={title ?? t('common.gone')}
        text={t('common.goneText')}
        action={{ label: t('common.back'), onPress: navigation.goBack }}
      />
    </Screen>
  );
}
