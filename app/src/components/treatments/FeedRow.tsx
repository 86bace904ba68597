import type { FertiliserBody } from '@notebook/domain/records/fertiliser';
import { nutrientsPerHectare } from '@notebook/domain/records/nutrients';
import { feedInTank, shareOfSpray } from '@notebook/domain/treatments/pass';
import type { Decimal } from '@notebook/domain/values/decimal';
import type { ReactNode } from 'react';

import { describeNutrients, joinParts } from '../../describe/recordWords';
import { describeProductAmount } from '../../describe/treatmentWords';
import { useWords } from '../../i18n/useWords';
import { Wrap } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

type Props = { feed: FertiliserBody; tankVolumeL: Decimal | null; onPress?(): void };

export function FeedRow({ feed, tankVolumeL, onPress }: Props): ReactNode {
  const words = useWords();
  const { t, format } = words;
  const { totalProduct, totalMeasure } = feedInTank(feed, tankVolumeL);
  const share = shareOfSpray(feed);
  const supplied = nutrientsPerHectare(feed);

  return (
    <Row
      title={feed.product}
      subtitle={joinParts(
        t('passes.feed'),
        share ? format.exact(share, t('passes.shareOfSpray')) : '',
      )}
      onPress={onPress}
    >
      <Wrap gap="medium">
        <Text kind="headline">{describeProductAmount(totalProduct, totalMeasure, words)}</Text>
        <Text tone="neutral">{format.rounded(feed.dose, feed.doseUnit)}</Text>
      </Wrap>
      {supplied && (
        <Text kind="small">{`${t('recordFields.supplied')}: ${describeNutrients(supplied, words)}`}</Text>
      )}
    </Row>
  );
}
