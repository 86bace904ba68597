import type { ReactNode } from 'react';

import { DoseStep } from './DoseStep';
import { OutsideStep } from './OutsideStep';
import { PestStep } from './PestStep';
import { PlotsStep } from './PlotsStep';
import { ProductStep } from './ProductStep';
import type { Assistant } from './useAssistant';

/** Every step but the last, which a treatment and a recommendation each have their own of. */
export function MixStep({ assistant }: { assistant: Assistant }): ReactNode {
  const { step, values, purpose } = assistant;
  const line = values.lines[values.lineIndex];

  if (step === 'plots' && purpose.kind !== 'recommendation-to-many')
    return <PlotsStep assistant={assistant} farmId={purpose.farmId} />;
  if (step === 'outside') return <OutsideStep assistant={assistant} />;
  if (step === 'pest') return <PestStep assistant={assistant} />;
  if (step === 'dose' && line) return <DoseStep assistant={assistant} line={line} />;
  return <ProductStep assistant={assistant} />;
}
