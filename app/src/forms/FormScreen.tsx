import { useIsMutating } from '@tanstack/react-query';
import { type ReactNode, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { useWords } from '../i18n/useWords';
import { Button } from '../ui/Button';
import { FieldScroller } from '../ui/fields/FieldScroller';
import { WantedContext } from '../ui/fields/WantedMark';
import { Screen } from '../ui/Screen';
import { DraftNotice } from './DraftNotice';
import type { Form } from './useForm';
import { photoPickingKey } from './usePhotoPicking';
import { useWanted } from './useWanted';

type Props<Values> = {
  form: Form<Values>;
  saveLabel?: string;
  /** In place of Save. */
  footer?: ReactNode;
  children: ReactNode;
};

export function FormScreen<Values extends object>({
  form,
  saveLabel,
  footer,
  children,
}: Props<Values>): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const wanted = useWanted();

  return (
    <Screen
      title={form.title}
      scrollRef={scrollRef}
      footer={footer ?? <SaveButton label={saveLabel} onPress={form.submit} />}
    >
      <FieldScroller scrollRef={scrollRef} refusals={form.refusals}>
        <DraftNotice draft={form} />
        <WantedContext value={wanted}>{children}</WantedContext>
      </FieldScroller>
    </Screen>
  );
}

type SaveProps = { label?: string; kind?: 'beside-main'; disabled?: boolean; onPress(): void };

/** It waits while a photo is being compressed, which would otherwise be left out. */
export function SaveButton({ label, ...button }: SaveProps): ReactNode {
  const { t } = useWords();
  const isAddingPhotos = useIsMutating({ mutationKey: photoPickingKey }) > 0;
  return <Button kind="main" label={label ?? t('common.save')} busy={isAddingPhotos} {...button} />;
}
