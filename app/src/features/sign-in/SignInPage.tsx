import type { ReactNode } from 'react';

import { useWords } from '../../i18n/useWords';
import { type Action, Button } from '../../ui/Button';
import { Screen, type ScreenProps } from '../../ui/Screen';

type Props = Pick<ScreenProps, 'scrollRef' | 'children'> & { main: Action & { busy: boolean } };

/** The frame that the steps of signing in share. */
export function SignInPage({ main, ...screen }: Props): ReactNode {
  const { t } = useWords();
  return (
    <Screen title={t('common.appName')} footer={<Button kind="main" {...main} />} {...screen} />
  );
}
