import type { Recommendation } from '@notebook/domain/recommendations/recommendation';
import { signerIn } from '@notebook/domain/recommendations/signerOf';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useOwnerIdOn } from '../../components/farms/useOwnerIdOn';
import { nameProducts } from '../../describe/adviceWords';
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
  const signer = signerIn(recommendation, useOwnerIdOn(recommendation.farmId, recommendation.from));

  return (
    <Row
      icon="clipboard-text-outline"
      title={nameProducts(recommendation)}
      subtitle={words.t(signer.byOwner ? 'recommendations.byOwner' : 'recommendations.by', signer)}
      onPress={() => navigate('Recommendation', { recommendationId: recommendation.id })}
    >
      <StateTag recommendation={recommendation} />
    </Row>
  );
}
