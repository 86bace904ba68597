import { type ReactNode, useState } from 'react';

/** Null is a sheet that was closed with no answer. */
export type Answering<Answer> = { onAnswer(answer: Answer | null): void };

export type AskInSheet = <Answer>(
  draw: (onAnswer: Answering<Answer>['onAnswer']) => ReactNode,
) => Promise<Answer | null>;

/** For a question that needs more than yes or no. The screen draws `sheet`. */
export function useSheetQuestion(): { sheet: ReactNode; askInSheet: AskInSheet } {
  const [sheet, setSheet] = useState<ReactNode>(null);

  const askInSheet: AskInSheet = (draw) =>
    new Promise((resolve) =>
      setSheet(
        draw((answer) => {
          setSheet(null);
          resolve(answer);
        }),
      ),
    );
  return { sheet, askInSheet };
}
