import { type ReactNode, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { DraftNotice } from '../forms/DraftNotice';
import { useWanted } from '../forms/useWanted';
import { useWords } from '../i18n/useWords';
import { FieldScroller } from '../ui/fields/FieldScroller';
import { WantedContext } from '../ui/fields/WantedMark';
import { HeaderProgress } from '../ui/HeaderProgress';
import { Screen, type ScreenProps } from '../ui/Screen';
import type { Step } from './steps';
import type { Assistant } from './useAssistant';

const numbers: Record<Step['name'], number> = {
  plots: 1,
  product: 2,
  outside: 2,
  pest: 3,
  dose: 4,
  feed: 4,
  review: 5,
};

type Props = Pick<ScreenProps, 'footer' | 'scrolls' | 'children'> & {
  assistant: Assistant;
  /** How often the step's button was refused, which brings its first error into sight. */
  refusals?: number;
};

export function StepScreen({
  assistant,
  refusals = 0,
  scrolls = true,
  footer,
  children,
}: Props): ReactNode {
  const { t } = useWords();
  const scrollRef = useRef<ScrollView>(null);
  const { step, draft, leave } = assistant;
  const line = 'line' in step ? step.line : undefined;
  const wanted = useWanted().filter((field) => field.line === line);
  const number = numbers[step.name];
  const label = t('assistant.step', { number, name: t(`assistant.steps.${step.name}`) });

  return (
    <Screen
      title={draft.title}
      headerActions={[{ icon: 'close', label: t('common.close'), onPress: leave }]}
      subheader={<HeaderProgress label={label} done={number} total={numbers.review} />}
      scrolls={scrolls}
      scrollRef={scrollRef}
      footer={footer}
    >
      {scrolls ? (
        <FieldScroller scrollRef={scrollRef} refusals={refusals}>
          <DraftNotice draft={draft} />
          <WantedContext value={wanted}>{children}</WantedContext>
        </FieldScroller>
      ) : (
        children
      )}
    </Screen>
  );
}
