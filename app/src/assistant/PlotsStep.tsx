import { plantingOn } from '@notebook/domain/farms/plot';
import { type ReactNode, useState } from 'react';

import { PlotChecklist } from '../components/plots/PlotChecklist';
import { usePlotChoices } from '../components/plots/usePlotChoices';
import { listCrops } from '../describe/treatmentWords';
import { DraftNotice } from '../forms/DraftNotice';
import { useWords } from '../i18n/useWords';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { OpeningFields } from './OpeningFields';
import { StepScreen } from './StepScreen';
import type { Assistant } from './useAssistant';

export function PlotsStep({
  assistant,
  farmId,
}: {
  assistant: Assistant;
  farmId: string;
}): ReactNode {
  const words = useWords();
  const { t } = words;
  const { values, around, draft } = assistant;
  const plots = usePlotChoices(farmId, values.date, values.plotIds);
  const [wasRefused, setRefused] = useState(false);
  const crops = [...new Set(around.plots.map((plot) => plantingOn(plot, values.date).crop))];
  const mixedCrops = assistant.purpose.kind === 'recommendation' && crops.length > 1;

  function next(): void {
    if (around.plots.length === 0 || mixedCrops) setRefused(true);
    else assistant.move({ type: 'next' });
  }

  const footer = (
    <>
      {mixedCrops && (
        <Notice
          tone="error"
          title={t('passes.oneCropAdvice')}
          text={t('passes.oneCropAdviceText', { crops: listCrops(crops, words) })}
        />
      )}
      {wasRefused && around.plots.length === 0 && (
        <Notice tone="error" text={t('assistant.choosePlot')} />
      )}
      <Button kind="main" label={t('common.next')} onPress={next} />
    </>
  );

  return (
    <StepScreen assistant={assistant} scrolls={false} footer={footer}>
      <PlotChecklist
        farmId={farmId}
        plots={plots}
        day={values.date}
        value={values.plotIds}
        onChange={(plotIds) => draft.update({ plotIds })}
        header={
          <>
            <DraftNotice draft={draft} />
            <OpeningFields assistant={assistant} />
          </>
        }
      />
    </StepScreen>
  );
}
