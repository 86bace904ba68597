import type { FertiliserBody } from '@notebook/domain/records/fertiliser';
import { nutrientsPerHectare } from '@notebook/domain/records/nutrients';
import { feedInTank } from '@notebook/domain/treatments/pass';
import type { Decimal } from '@notebook/domain/values/decimal';
import type { ReactNode } from 'react';

import { describeNutrients } from '../../describe/recordWords';
import { describeProductAmount } from '../../describe/treatmentWords';
import { useWords } from '../../i18n/useWords';
import { Wrap } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

type Props = { feed: FertiliserBody; tankVolumeL: Decimal | null; onPress?(): void };

export function FeedRow({ feed, tankVolumeL, onPress }: Props): ReactNode {
  const words = useWords();
  const { totalProduct, totalMeasure } = feedInTank(feed, tankVolumeL);
  const supplied = nutrientsPerHectare(feed);

  return (
    <Row title={feed.product} subtitle={words.t('passes.feed')} onPress={onPress}>
      <Wrap gap="medium">
        <Text kind="headline">{describeProductAmount(totalProduct, totalMeasure, words)}</Text>
        <Text tone="neutral">{words.format.rounded(feed.dose, feed.doseUnit)}</Text>
      </Wrap>
      {supplied && <Text kind="small">{describeNutrients(supplied, words)}</Text>}
    </Row>
  );
}
