import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { useWords } from '../i18n/useWords';
import { EmptyState } from '../ui/states';

/** Around each screen, so that a crash in one leaves a way back to the others. */
export function CrashBoundary({ children }: { children: ReactNode }): ReactNode {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;
}

function Crashed({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  const action = navigation.canGoBack()
    ? { label: t('common.back'), onPress: navigation.goBack }
    : { label: t('common.tryAgain'), onPress: resetErrorBoundary };

  return (
    <EmptyState
      icon="lifebuoy"
      title={t('common.crashed')}
      text={t('common.crashedText')}
      action={action}
    />
  );
}
