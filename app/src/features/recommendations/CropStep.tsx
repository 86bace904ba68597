import type { Growing } from '@notebook/domain/catalogue/offers';
import { cropName } from '@notebook/domain/crops/crops';
import type { ReactNode } from 'react';

import { OpeningFields } from '../../assistant/OpeningFields';
import { StepScreen } from '../../assistant/StepScreen';
import type { Assistant } from '../../assistant/useAssistant';
import { useLiveQuery } from '../../database/useLiveQuery';
import { joinParts } from '../../describe/recordWords';
import { DraftNotice } from '../../forms/DraftNotice';
import type { Draft } from '../../forms/useDraft';
import { useWords } from '../../i18n/useWords';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/Text';
import { readGrownCrops } from './clientPlans';
import type { RecommendationDraft } from './recommendationDraft';

type Props = { assistant: Assistant; draft: Draft<RecommendationDraft> };

/** Stands in for the choice of plots, when the recommendation is for every client with a crop. */
export function CropStep({ assistant, draft }: Props): ReactNode {
  const { t, language } = useWords();
  const grown = useLiveQuery(readGrownCrops, draft.values.date);

  function choose(growing: Growing): void {
    draft.update({ growing });
    assistant.move({ type: 'next' });
  }

  return (
    <StepScreen assistant={assistant} scrolls={false}>
      <List
        data={grown}
        ListHeaderComponent={
          <Column padded>
            <DraftNotice draft={draft} />
            <OpeningFields assistant={assistant} />
            <Text kind="title">{t('recommendations.cropQuestion')}</Text>
          </Column>
        }
        ListEmptyComponent={
          <EmptyState
            icon="land-plots"
            title={t('recommendations.noCrops')}
            text={t('plots.emptyText')}
          />
        }
        renderItem={({ item: { growing, plotsByFarm } }) => (
          <Row
            title={cropName(growing.crop, language)}
            subtitle={joinParts(
              t('farms.count', { count: plotsByFarm.size }),
              growing.setting === 'greenhouse' ? t('terms.covers.greenhouse') : '',
            )}
            onPress={() => choose(growing)}
          />
        )}
      />
    </StepScreen>
  );
}
