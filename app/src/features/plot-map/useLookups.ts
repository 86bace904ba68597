import { useQueries, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent } from 'react';

import { useOnChanceOfSignal } from '../../services/useOnChanceOfSignal';

export type Lookups = { failure: Error | null; retry(): void };

type Options<Question, Answer> = {
  name: string;
  questions: Question[];
  ask(question: Question): Promise<Answer>;
  /** It must take the question off the list. */
  onAnswer(question: Question, answer: Answer): void;
};

const mostAtOnce = 3;

/** Asks the server each waiting question, a few at a time. One that fails waits for a retry or a better signal. */
export function useLookups<Question, Answer>(options: Options<Question, Answer>): Lookups {
  const { name, questions, ask, onAnswer } = options;
  const client = useQueryClient();
  const queries = useQueries({
    queries: questions.slice(0, mostAtOnce).map((question) => ({
      queryKey: [name, question],
      queryFn: async () => ({ question, answer: await ask(question) }),
    })),
  });

  const arrived = queries.find(({ data }) => data !== undefined)?.data;
  const take = useEffectEvent(onAnswer);
  useEffect(() => {
    if (arrived) take(arrived.question, arrived.answer);
  }, [arrived]);

  const retry = useCallback(() => {
    void client.refetchQueries({
      queryKey: [name],
      type: 'active',
      predicate: ({ state }) => state.status === 'error',
    });
  }, [client, name]);
  useOnChanceOfSignal(retry);

  return { failure: queries.find(({ error }) => error !== null)?.error ?? null, retry };
}
