import { copiedUseOf } from '@notebook/domain/treatments/copiedUse';
import { type ReactNode, useState } from 'react';

import { FindingNotice } from '../components/treatments/FindingNotice';
import { TankLoads } from '../components/treatments/TankLoads';
import { describeProductAmount } from '../describe/treatmentWords';
import { useWords } from '../i18n/useWords';
import { Button } from '../ui/Button';
import { Figure } from '../ui/Figure';
import { Column } from '../ui/layout';
import { Text } from '../ui/Text';
import { asksForSpray, doseErrorsOf } from './doseErrors';
import { DoseFields, SafetyIntervalField } from './DoseFields';
import { finishLine } from './finishMix';
import { LabelFacts } from './LabelFacts';
import { type LineDraft, withLine } from './mixDraft';
import { SpreadFields } from './SpreadFields';
import { StepScreen } from './StepScreen';
import type { Assistant } from './useAssistant';

export function DoseStep({
  assistant,
  line,
}: {
  assistant: Assistant;
  line: LineDraft;
}): ReactNode {
  const words = useWords();
  const { t } = words;
  const { values, draft, purpose, goTo } = assistant;
  const [refusals, setRefusals] = useState(0);

  const blocks = assistant.blocksOfUse(line);
  const allErrors = doseErrorsOf(line, assistant, words);
  const finished = finishLine(line, values);
  // More digits cannot mend a dose that is too high, so that is said at once.
  const isTooHigh = Number(line.doseValue) > (copiedUseOf(line)?.doseMax ?? Infinity);
  const errors =
    refusals > 0 ? allErrors : { doseValue: isTooHigh ? allErrors.doseValue : undefined };
  const update = (changes: Partial<LineDraft>) =>
    draft.update(withLine(values, { ...line, ...changes }));

  function next(): void {
    if (Object.values(allErrors).some(Boolean)) setRefusals(refusals + 1);
    else goTo('review');
  }

  function remove(): void {
    const lines = values.lines.filter((other) => other !== line);
    draft.update({
      lines,
      lineIndex: 0,
      trail: lines.length > 0 ? ['review'] : ['plots', 'product'],
    });
  }

  const removal = { label: t('assistant.removeProduct'), onPress: remove };
  const main = blocks.length > 0 ? removal : { label: t('common.next'), onPress: next };

  return (
    <StepScreen assistant={assistant} refusals={refusals} footer={<Button kind="main" {...main} />}>
      <Column gap="tiny">
        <Text kind="title">{line.productName}</Text>
        <Text kind="small" tone="neutral">
          {line.pest}
        </Text>
      </Column>
      {blocks.map((block) => (
        <FindingNotice key={block.code} tone="error" finding={block} />
      ))}
      {blocks.length === 0 && (
        <>
          <DoseFields line={line} errors={errors} update={update} />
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
          <SafetyIntervalField line={line} errors={errors} update={update} />
          {assistant.mix && <TankLoads mix={assistant.mix} machineId={values.machineId} />}
        </>
      )}
      <LabelFacts line={line} around={assistant.around} />
      {blocks.length === 0 && <Button kind="plain" danger {...removal} />}
    </StepScreen>
  );
}
