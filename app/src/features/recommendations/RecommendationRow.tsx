import type { Recommendation } from '@notebook/domain/recommendations/recommendation';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useWords } from '../../i18n/useWords';
import { Row } from '../../ui/Row';
import { treatmentSummary } from '../../widgets/treatments/treatmentWords';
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
      title={words.t('recommendations.by', recommendation.signer)}
      subtitle={treatmentSummary(recommendation, words)}
      onPress={() => navigate('Recommendation', { recommendationId: recommendation.id })}
    >
      <StateTag recommendation={recommendation} />
    </Row>
  );
}
