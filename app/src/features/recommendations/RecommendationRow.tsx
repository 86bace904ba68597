import type { Recommendation } from '@notebook/domain/recommendations/recommendation';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useWords } from '../../i18n/useWords';
import { Row } from '../../ui/Row';
import { StateTag } from './StateTag';

export function RecommendationRow({
  recommendation,
}: {
  recommendation: Recommendation;
}): ReactNode {
  const words = useWords();
  const { navigate } = useNavigation();

  return (
    <Row
      icon="clipboard-text-outline"
      title={recommendation.lines.map(({ productName }) => productName).join(' + ')}
      subtitle={words.t('recommendations.by', recommendation.signer)}
      onPress={() => navigate('Recommendation', { recommendationId: recommendation.id })}
    >
      <StateTag recommendation={recommendation} />
    </Row>
  );
}
