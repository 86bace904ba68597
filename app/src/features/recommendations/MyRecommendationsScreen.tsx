import { cropName } from '@notebook/domain/crops/crops';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { useUser } from '../../api/signedIn';
import { usePullToRefresh } from '../../components/sync/usePullToRefresh';
import { outcomes, readSendings, type Sending } from '../../database/queries/sentAdvice';
import { useLiveQuery, useRow } from '../../database/useLiveQuery';
import { nameProducts } from '../../describe/adviceWords';
import { joinParts } from '../../describe/recordWords';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { Button } from '../../ui/Button';
import { Wrap } from '../../ui/layout';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { EmptyState } from '../../ui/states';
import { Tag } from '../../ui/Tag';
import { outcomeLooks } from './outcomeLooks';

const sendingsPerPage = 12;

export function MyRecommendationsScreen({
  navigation,
}: ScreenPropsOf<'MyRecommendations'>): ReactNode {
  const { t } = useWords();
  const [limit, setLimit] = useState(sendingsPerPage);
  const sendings = useLiveQuery(readSendings, useUser().id, limit);
  const footer = (
    <Button
      kind="main"
      icon="plus"
      label={t('recommendations.new')}
      onPress={() => navigation.navigate('Recommend', {})}
    />
  );

  return (
    <Screen title={t('followUp.title')} scrolls={false} footer={footer}>
      <List
        {...usePullToRefresh()}
        data={sendings}
        keyExtractor={({ advice }) => advice.id}
        onEndReached={() => setLimit(sendings.length + sendingsPerPage)}
        renderItem={({ item }) => <SendingRow {...item} />}
        ListEmptyComponent={
          <EmptyState
            icon="clipboard-text-outline"
            title={t('recommendations.emptyTitle')}
            text={t('followUp.emptyText')}
          />
        }
      />
    </Screen>
  );
}

function SendingRow({ advice, counts }: Sending): ReactNode {
  const { t, format, language } = useWords();
  const { navigate } = useNavigation();
  const farmCount = Object.values(counts).reduce((total, count) => total + count, 0);
  const onlyFarm = useRow('farms', farmCount === 1 ? advice.farmId : null);

  return (
    <Row
      title={nameProducts(advice)}
      subtitle={joinParts(
        onlyFarm?.name ?? t('farms.count', { count: farmCount }),
        cropName(advice.crop, language),
        t('recommendations.applyBy', { day: format.day(advice.until) }),
      )}
      onPress={() => navigate('RecommendationFarms', { recommendationId: advice.id })}
    >
      <Wrap gap="tiny">
        {outcomes
          .filter((outcome) => outcome in counts)
          .map((outcome) => (
            <Tag
              key={outcome}
              {...outcomeLooks[outcome]}
              label={t(`followUp.outcomes.${outcome}`, { total: counts[outcome] })}
            />
          ))}
      </Wrap>
    </Row>
  );
}
