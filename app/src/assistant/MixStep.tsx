import type { Filters } from '@notebook/catalogue/searchProducts';
import type { Decimal } from '@notebook/domain/values/decimal';
import { type ReactNode, useState } from 'react';

import { DoseStep } from './DoseStep';
import { FeedStep } from './FeedStep';
import { isForMany } from './mixFacts';
import { OutsideStep } from './OutsideStep';
import { PestStep } from './PestStep';
import { PlotsStep } from './PlotsStep';
import { ProductStep } from './ProductStep';
import type { Assistant } from './useAssistant';

type Props = {
  assistant: Assistant;
  /** Of the treatment's sprayer, which splits the mix into loads. */
  tankCapacityL?: Decimal | null;
  /** What the trap or incident that led here calls its pest. */
  seenPest?: string;
};

/** Every step but the last, which a treatment and a recommendation each have their own of. */
export function MixStep({ assistant, tankCapacityL = null, seenPest }: Props): ReactNode {
  const { step, values, purpose } = assistant;
  const [filters, setFilters] = useState<Filters | null>(null);
  const line = 'line' in step ? values.lines[step.line] : undefined;
  const feed = step.name === 'feed' ? values.feeds[step.feed] : undefined;

  if (step.name === 'plots' && !isForMany(purpose))
    return <PlotsStep assistant={assistant} farmId={purpose.farmId} />;
  if (step.name === 'pest') return <PestStep assistant={assistant} step={step} />;
  if (step.name === 'outside' && line) return <OutsideStep assistant={assistant} line={line} />;
  if (step.name === 'feed' && feed)
    return <FeedStep assistant={assistant} feed={feed} tankCapacityL={tankCapacityL} />;
  if (step.name === 'dose' && line)
    return <DoseStep assistant={assistant} line={line} tankCapacityL={tankCapacityL} />;
  return (
    <ProductStep
      assistant={assistant}
      seenPest={seenPest}
      filters={filters}
      onChangeFilters={setFilters}
    />
  );
}
