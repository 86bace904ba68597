import type { ReactNode } from 'react';

import { failureText } from '../../errors/failureText';
import type { Draft } from '../../forms/useDraft';
import { useWords } from '../../i18n/useWords';
import { Notice } from '../../ui/Notice';
import type { Ticks } from './ticks';
import type { Lookups } from './useLookups';

type Props = { draft: Draft<Ticks>; places: Lookups };

/** Nothing shows while SIGPAC is answering. */
export function WaitingTaps({ draft, places: { failure, retry } }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  if (failure === null) return null;

  return (
    <Notice
      tone="warning"
      title={t('plotMap.waiting', { count: draft.values.taps.length })}
      text={failureText(failure, words)}
      actions={[
        { label: t('common.discard'), onPress: () => draft.update({ taps: [] }) },
        { label: t('common.tryAgain'), onPress: retry },
      ]}
    />
  );
}
