import type { ReactNode } from 'react';

import { usePullToRefresh } from '../../components/sync/usePullToRefresh';
import { readRecommendations } from '../../database/queries/advice';
import { useFarmQuery } from '../../database/useLiveQuery';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { EmptyState } from '../../ui/states';
import { RecommendationRow } from './RecommendationRow';

export function RecommendationsScreen({ route }: ScreenPropsOf<'Recommendations'>): ReactNode {
  const { t } = useWords();
  const all = useFarmQuery(readRecommendations, route.params.farmId);

  return (
    <Screen title={t('recommendations.all')} scrolls={false}>
      <List
        {...usePullToRefresh()}
        data={[...all].sort((one, other) => other.from.localeCompare(one.from))}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <RecommendationRow recommendation={item} />}
        ListEmptyComponent={
          <EmptyState
            icon="clipboard-text-outline"
            title={t('recommendations.emptyTitle')}
            text={t('recommendations.emptyText')}
          />
        }
      />
    </Screen>
  );
}
