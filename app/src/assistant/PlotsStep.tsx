import { differentCrops } from '@notebook/domain/treatments/blocks/differentCrops';
import { type ReactNode, useState } from 'react';

import { PlotChecklist } from '../components/plots/PlotChecklist';
import { usePlotChoices } from '../components/plots/usePlotChoices';
import { FindingNotice } from '../components/treatments/FindingNotice';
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
  const { t } = useWords();
  const { values, around, draft } = assistant;
  const plots = usePlotChoices(farmId, values.date, values.plotIds);
  const [wasRefused, setRefused] = useState(false);
  const mixedCrops = differentCrops(around);

  function next(): void {
    if (around.plots.length === 0 || mixedCrops) setRefused(true);
    else assistant.move({ type: 'next' });
  }

  const footer = (
    <>
      {mixedCrops && <FindingNotice tone="error" finding={mixedCrops} />}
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
