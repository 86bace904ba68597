import { copiedUseOf } from '@notebook/domain/treatments/copiedUse';
import type { Decimal } from '@notebook/domain/values/decimal';
import { type ReactNode, useState } from 'react';

import { FindingNotice } from '../components/treatments/FindingNotice';
import { TankLoads } from '../components/treatments/TankLoads';
import { describeProductAmount } from '../describe/treatmentWords';
import { useWords } from '../i18n/useWords';
import { Button } from '../ui/Button';
import { Figure } from '../ui/Figure';
import { ChosenAgainNotice } from './ChosenAgainNotice';
import { DoseFields, SafetyIntervalField } from './DoseFields';
import { finishLine } from './finishMix';
import { undercutIntervalOf } from './knownProduct';
import { LabelFacts } from './LabelFacts';
import type { LineDraft } from './lineDraft';
import { asksForSpray, doseErrorsOf, hasErrors, isDoseOutOfRange } from './lineErrors';
import { LineHeading } from './LineHeading';
import { SpreadFields } from './SpreadFields';
import { StepScreen } from './StepScreen';
import type { Assistant } from './useAssistant';
import { WantedLineFields } from './WantedLineFields';
import { actionsOf, waysOnFor } from './waysOn';

type Props = {
  assistant: Assistant;
  line: LineDraft;
  isRefused?: boolean;
  tankCapacityL: Decimal | null;
};

export function DoseStep({ assistant, line, isRefused, tankCapacityL }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const { values, spread, purpose, move } = assistant;
  const [refusals, setRefusals] = useState(isRefused ? 1 : 0);

  const blocks = assistant.blocksOfUse(line);
  const allErrors = doseErrorsOf(line, assistant, words);
  const finished = finishLine(line, spread);
  // More digits cannot mend a dose that is too high, so that is said at once.
  const isTooHigh = Number(line.doseValue) > (copiedUseOf(line)?.doseMax ?? Infinity);
  const errors =
    refusals > 0 ? allErrors : { doseValue: isTooHigh ? allErrors.doseValue : undefined };
  const update = (changes: Partial<LineDraft>) =>
    move({ type: 'change-line', draft: { ...line, ...changes } });

  function next(): void {
    if (hasErrors(allErrors)) setRefusals(refusals + 1);
    else move({ type: 'next' });
  }

  const ways = actionsOf(waysOnFor(values.lines.indexOf(line), assistant), move, words);
  const isOffLabel = Boolean(errors.doseValue) && isDoseOutOfRange(line);
  const [main, ...otherWays] =
    blocks.length > 0 ? ways : [{ label: t('common.next'), onPress: next }];

  return (
    <StepScreen
      assistant={assistant}
      refusals={refusals}
      footer={main && <Button kind="main" {...main} />}
    >
      <ChosenAgainNotice step={assistant.step} />
      <LineHeading assistant={assistant} line={line} />
      {blocks.map((block) => (
        <FindingNotice key={block.code} tone="error" finding={block} />
      ))}
      {otherWays.map((way) => (
        <Button key={way.label} {...way} />
      ))}
      {blocks.length === 0 && (
        <>
          <WantedLineFields line={line} update={update} />
          <DoseFields line={line} errors={errors} update={update} />
          {isOffLabel && ways.map((way) => <Button key={way.label} {...way} />)}
          <Figure
            label={t(
              purpose.kind === 'recommendation-to-many'
                ? 'assistant.totalPerHectare'
                : 'treatments.total',
            )}
            value={
              finished
                ? describeProductAmount(finished.totalProduct, finished.totalMeasure, words)
                : ''
            }
          />
          <SpreadFields assistant={assistant} errors={errors} asksForSpray={asksForSpray(line)} />
          <SafetyIntervalField
            undercutDays={undercutIntervalOf(line, assistant)}
            line={line}
            errors={errors}
            update={update}
          />
          {assistant.mix && <TankLoads mix={assistant.mix} capacityL={tankCapacityL} />}
        </>
      )}
      <LabelFacts line={line} around={assistant.around} />
      <Button
        kind="plain"
        danger
        label={t('assistant.removeProduct')}
        onPress={() => move({ type: 'remove-line' })}
      />
    </StepScreen>
  );
}
