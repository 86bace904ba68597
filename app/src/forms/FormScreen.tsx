import { useIsMutating } from '@tanstack/react-query';
import { type ReactNode, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { useWords } from '../i18n/useWords';
import { Button } from '../ui/Button';
import { ErrorScroller } from '../ui/fields/ErrorScroller';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import type { Draft } from './useDraft';
import type { Form } from './useForm';
import { photoPickingKey } from './usePhotoPicking';

type Props<Values> = { form: Form<Values>; saveLabel?: string; children: ReactNode };

export function FormScreen<Values>({ form, saveLabel, children }: Props<Values>): ReactNode {
  const scrollRef = useRef<ScrollView>(null);

  return (
    <Screen
      title={form.title}
      scrollRef={scrollRef}
      footer={<SaveButton label={saveLabel} onPress={form.submit} />}
    >
      <ErrorScroller scrollRef={scrollRef} refusals={form.refusals}>
        <RestoredNotice draft={form} />
        {children}
      </ErrorScroller>
    </Screen>
  );
}

/** It waits while a photo is being compressed, which would otherwise be left out. */
export function SaveButton({ label, onPress }: { label?: string; onPress(): void }): ReactNode {
  const { t } = useWords();
  const isAddingPhotos = useIsMutating({ mutationKey: photoPickingKey }) > 0;
  return (
    <Button kind="main" label={label ?? t('common.save')} busy={isAddingPhotos} onPress={onPress} />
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
