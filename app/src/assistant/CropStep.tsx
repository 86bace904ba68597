import type { Growing } from '@notebook/domain/catalogue/offers';
import { cropName } from '@notebook/domain/crops/crops';
import type { ReactNode } from 'react';

import { ClientScopeChoice } from '../components/farms/ClientScopeChoice';
import { useClientScope } from '../components/farms/useClientScope';
import { readGrowers } from '../database/queries/growers';
import { useLiveQuery } from '../database/useLiveQuery';
import { joinParts } from '../describe/recordWords';
import { DraftNotice } from '../forms/DraftNotice';
import { useWords } from '../i18n/useWords';
import { Column } from '../ui/layout';
import { List } from '../ui/List';
import { Row } from '../ui/Row';
import { EmptyState } from '../ui/states';
import { Text } from '../ui/Text';
import { OpeningFields } from './OpeningFields';
import { StepScreen } from './StepScreen';
import type { Assistant } from './useAssistant';

type Props = { assistant: Assistant; onChoose(growing: Growing): void };

/** Stands in for the choice of plots, when the mix is for many clients. */
export function CropStep({ assistant, onChoose }: Props): ReactNode {
  const { t, language } = useWords();
  const { hiddenIds } = useClientScope(
    assistant.purpose.kind === 'recommendation-to-many' ? 'recommend' : 'write:records',
  );
  const grown = useLiveQuery(readGrowers, assistant.values.date, hiddenIds);

  function choose(growing: Growing): void {
    onChoose(growing);
    assistant.move({ type: 'next' });
  }

  return (
    <StepScreen assistant={assistant} scrolls={false}>
      <List
        data={grown}
        ListHeaderComponent={
          <Column padded>
            <DraftNotice draft={assistant.draft} />
            <OpeningFields assistant={assistant} />
            <ClientScopeChoice />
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
        renderItem={({ item: { growing, farmIds } }) => (
          <Row
            title={cropName(growing.crop, language)}
            subtitle={joinParts(
              t('farms.count', { count: farmIds.length }),
              growing.setting === 'greenhouse' ? t('terms.covers.greenhouse') : '',
            )}
            onPress={() => choose(growing)}
          />
        )}
      />
    </StepScreen>
  );
}
