import { useNavigation } from '@react-navigation/native';
import { type ArkErrors, type } from 'arktype';
import { useState } from 'react';

import { useWords } from '../i18n/useWords';
import { type FieldErrors, fieldErrorsOf, hasErrors } from './fieldErrors';
import { type Draft, type DraftOptions, useDraft } from './useDraft';
import { useDraftGuard } from './useDraftGuard';
import { useSaveOnce } from './useSaveOnce';
import { bindFields, type Fields } from './values';

type FormOptions<Values, Parsed> = {
  shape: (values: Values) => Parsed | ArkErrors;
  /** Errors that the shape cannot see, because they depend on other rows. */
  check?(parsed: Parsed): FieldErrors;
  /** Asks what must be asked first. Answers with what to save, or null to stay on the form. */
  ask?(parsed: Parsed): Promise<Parsed | null>;
  /** A long job, for what is too much for one transaction. False stays on the form, with its draft. */
  saveFirst?(parsed: Parsed): Promise<boolean>;
  /** Runs in one transaction. */
  save(parsed: Parsed, baseRevision: string | null): void;
};

export type Form<Values> = Draft<Values> &
  Fields<Values> & {
    /** How often Save was refused. Errors show from the first time on. */
    refusals: number;
    /** Once saved, it goes back, unless it is given another way to `leave`. */
    submit(leave?: () => void): Promise<void>;
  };

/** A draft that is parsed by a shape of `domain`, saved, and left. */
export function useForm<Values extends object, Parsed>(
  options: DraftOptions<Values> & FormOptions<NoInfer<Values>, Parsed>,
): Form<Values> {
  return useDraftForm(useDraft(options), options);
}

/** The same, for a screen that needs the draft's values to say how they are saved. */
export function useDraftForm<Values extends object, Parsed>(
  draft: Draft<Values>,
  options: FormOptions<NoInfer<Values>, Parsed>,
): Form<Values> {
  const words = useWords();
  const navigation = useNavigation();
  const saveOnce = useSaveOnce();
  const guard = useDraftGuard(draft);
  const [refusals, setRefusals] = useState(0);

  function parse(): { parsed: Parsed | null; errors: FieldErrors } {
    const parsed = options.shape(draft.values);
    if (parsed instanceof type.errors)
      return { parsed: null, errors: fieldErrorsOf(parsed, words) };
    return { parsed, errors: options.check?.(parsed) ?? {} };
  }

  async function trySaving(leave: () => void): Promise<boolean> {
    if (await guard.isAnythingGone()) return false;

    const { parsed, errors } = parse();
    if (parsed === null || hasErrors(errors)) {
      setRefusals(refusals + 1);
      return false;
    }

    const agreed = options.ask ? await options.ask(parsed) : parsed;
    if (agreed === null) return false;

    const base = await guard.agreeOnBase();
    if (base === null || (await guard.isAnythingGone())) return false;

    if (options.saveFirst && !(await options.saveFirst(agreed))) return false;

    draft.finish(() => options.save(agreed, base.baseRevision));
    leave();
    return true;
  }

  return {
    ...draft,
    ...bindFields(draft.values, draft.update, refusals > 0 ? parse().errors : {}),
    refusals,
    submit: (leave = navigation.goBack) => saveOnce(() => trySaving(leave)),
  };
}
