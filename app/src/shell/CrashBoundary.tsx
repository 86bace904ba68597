import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useErrorLog, useIsPhoneFull } from '../errors/useErrorLog';
import { useWords } from '../i18n/useWords';
import type { Action } from '../ui/Button';
import { EmptyState } from '../ui/states';
import { useColors } from '../ui/theme';

/** Around each screen, so that a crash in one leaves a way back to the others. */
export function CrashBoundary({
  name,
  children,
}: {
  name: string;
  children: ReactNode;
}): ReactNode {
  const { note } = useErrorLog();
  return (
    <ErrorBoundary
      FallbackComponent={CrashedScreen}
      onError={(error) => note(`screen ${name}`, error)}
    >
      {children}
    </ErrorBoundary>
  );
}

/** Around the navigator, for what fails outside any screen, such as opening the database. */
export function AppBoundary({ children }: { children: ReactNode }): ReactNode {
  const { note } = useErrorLog();
  return (
    <ErrorBoundary FallbackComponent={CrashedApp} onError={(error) => note('app', error)}>
      {children}
    </ErrorBoundary>
  );
}

function CrashedScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  const action = navigation.canGoBack()
    ? { label: t('common.back'), onPress: navigation.goBack }
    : { label: t('common.tryAgain'), onPress: resetErrorBoundary };

  return <Crashed title={t('common.crashed')} action={action} />;
}

function CrashedApp({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useWords();
  const { header, background } = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const action = { label: t('common.tryAgain'), onPress: resetErrorBoundary };

  return (
    <View style={[styles.fill, { paddingTop: top, backgroundColor: header }]}>
      <ScrollView
        style={{ backgroundColor: background }}
        contentContainerStyle={[styles.centred, { paddingBottom: bottom }]}
      >
        <Crashed title={t('common.notOpened')} action={action} />
      </ScrollView>
    </View>
  );
}

function Crashed({ title, action }: { title: string; action: Action }): ReactNode {
  const { t } = useWords();
  const isPhoneFull = useIsPhoneFull();
  const text = t(isPhoneFull ? 'common.crashedFullText' : 'common.crashedText');
  return <EmptyState icon="lifebuoy" title={title} text={text} action={action} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centred: { flexGrow: 1, justifyContent: 'center' },
});
