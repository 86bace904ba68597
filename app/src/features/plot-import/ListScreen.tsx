import type { ReactNode } from 'react';

import { useWords } from '../../i18n/useWords';
import { Screen } from '../../ui/Screen';

type Props = { title: string; footer: ReactNode; onAnother(): void; children: ReactNode };

/** Shows what was read from a file, with a way to choose another. Its list does the scrolling. */
export function ListScreen({ title, footer, onAnother, children }: Props): ReactNode {
  const { t } = useWords();

  return (
    <Screen
      title={title}
      scrolls={false}
      headerActions={[
        { icon: 'file-replace-outline', label: t('plotImport.another'), onPress: onAnother },
      ]}
      footer={footer}
    >
      {children}
    </Screen>
  );
}
