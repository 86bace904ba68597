import { useMutation } from '@tanstack/react-query';
import { type ArkErrors, type } from 'arktype';
import { useRef, useState } from 'react';

import { useWords } from '../i18n/useWords';
import { fieldErrorsOf } from './fieldErrors';
import { bindFields, type Fields } from './values';

type Options<Values, Parsed> = {
  /** A field follows these until it is edited. */
  initial: Values;
  shape: (values: Values) => Parsed | ArkErrors;
  send(parsed: Parsed): Promise<void>;
};

export type ShortForm<Values> = Fields<Values> & {
  values: Values;
  refusals: number;
  isSending: boolean;
  failure: Error | null;
  submit(): void;
};

/** A few fields that are not worth a draft, such as a sign-in code. */
export function useShortForm<Values, Parsed>({
  initial,
  shape,
  send,
}: Options<Values, Parsed>): ShortForm<Values> {
  const words = useWords();
  const [edits, setEdits] = useState<Partial<Values>>({});
  const values = { ...initial, ...edits };
  const [refusals, setRefusals] = useState(0);
  // A double tap is quicker than the render that would disable the button.
  const isUnderWay = useRef(false);
  const sending = useMutation({
    mutationFn: send,
    onSettled: () => {
      isUnderWay.current = false;
    },
  });
  const parsed = shape(values);
  const errors = refusals > 0 && parsed instanceof type.errors ? fieldErrorsOf(parsed, words) : {};

  return {
    ...bindFields(values, (changes) => setEdits((last) => ({ ...last, ...changes })), errors),
    values,
    refusals,
    isSending: sending.isPending,
    failure: sending.error,
    submit() {
      if (parsed instanceof type.errors) return setRefusals(refusals + 1);
      if (isUnderWay.current) return;
      isUnderWay.current = true;
      sending.mutate(parsed);
    },
  };
}
