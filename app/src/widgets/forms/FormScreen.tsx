import { type ReactNode, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { useWords } from '../../i18n/useWords';
import { Button } from '../../ui/Button';
import { ErrorScroller } from '../../ui/fields/ErrorScroller';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import type { Draft } from './useDraft';
import type { Form } from './useForm';

type Props<Values> = { form: Form<Values>; saveLabel?: string; children: ReactNode };

export function FormScreen<Values>({ form, saveLabel, children }: Props<Values>): ReactNode {
  const { t } = useWords();
  const scrollRef = useRef<ScrollView>(null);

  return (
    <Screen
      title={form.title}
      scrollRef={scrollRef}
      footer={<Button kind="main" label={saveLabel ?? t('common.save')} onPress={form.submit} />}
    >
      <ErrorScroller scrollRef={scrollRef} refusals={form.refusals}>
        <RestoredNotice draft={form} />
        {children}
      </ErrorScroller>
    </Screen>
  );
}

export function RestoredNotice<Values>({ draft }: { draft: Draft<Values> }): ReactNode {
  const { t } = useWords();
  if (!draft.isRestored) return null;

  return (
    <Notice
      icon="history"
      text={t('common.draftRestored')}
      actions={[{ label: t('common.startAgain'), onPress: draft.startAgain }]}
    />
  );
}
