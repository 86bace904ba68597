import { nameTargets } from '@notebook/domain/records/lineTargets';
import type { ProductLine } from '@notebook/domain/records/productLine';
import type { ReactNode } from 'react';

import {
  describeDose,
  describeProduct,
  describeProductAmount,
} from '../../describe/treatmentWords';
import { useWords } from '../../i18n/useWords';
import { Wrap } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { IntervalTags } from './IntervalTags';

type Props = { line: ProductLine; onPress?(): void };

export function ProductRow({ line, onPress }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const { origin } = line;

  return (
    <Row title={line.productName} subtitle={describeProduct(line, words)} onPress={onPress}>
      <Text kind="small">{nameTargets(line)}</Text>
      <Wrap gap="medium">
        <Text kind="headline">
          {describeProductAmount(line.totalProduct, line.totalMeasure, words)}
        </Text>
        <Text tone="neutral">{describeDose(line, words)}</Text>
      </Wrap>
      <Wrap gap="tiny">
        <IntervalTags {...line} />
        {origin.kind === 'outside' && (
          <Tag
            tone="warning"
            icon="book-remove-outline"
            label={`${t('terms.outsideCatalogue')}: ${t(`terms.outsideReasons.${origin.reason}`)}`}
          />
        )}
      </Wrap>
    </Row>
  );
}
