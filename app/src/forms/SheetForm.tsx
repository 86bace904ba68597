import type { ArkErrors } from 'arktype';
import type { ReactNode } from 'react';

import { failureText } from '../errors/failureText';
import { useWords } from '../i18n/useWords';
import { Button } from '../ui/Button';
import { Column } from '../ui/layout';
import { Notice } from '../ui/Notice';
import { useShortForm } from './useShortForm';
import type { Fields, ValuesOf } from './values';

type Props<Parsed> = {
  initial: ValuesOf<NoInfer<Parsed>>;
  shape: (values: unknown) => Parsed | ArkErrors;
  submitLabel?: string;
  onValid(parsed: Parsed): void;
  children(form: Fields<ValuesOf<Parsed>>): ReactNode;
};

/** Two or three fields and "Add", for the inside of a `Sheet`. */
export function SheetForm<Parsed>({
  initial,
  shape,
  submitLabel,
  onValid,
  children,
}: Props<Parsed>): ReactNode {
  const words = useWords();
  const { t } = words;
  const form = useShortForm({ initial, shape, send: async (parsed) => onValid(parsed) });

  return (
    <Column padded>
      {children(form)}
      {form.failure && <Notice tone="error" text={failureText(form.failure, words)} />}
      <Button kind="main" label={submitLabel ?? t('common.add')} onPress={form.submit} />
    </Column>
  );
}
