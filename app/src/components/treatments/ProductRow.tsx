import { cropName } from '@notebook/domain/crops/crops';
import { nameTargets } from '@notebook/domain/records/lineTargets';
import type { ProductLine } from '@notebook/domain/records/productLine';
import type { Mix } from '@notebook/domain/records/treatment';
import { linesWith } from '@notebook/domain/treatments/productInMix';
import type { ReactNode } from 'react';

import { joinParts } from '../../describe/recordWords';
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

type Props = {
  line: ProductLine;
  /** Of a pass. With several, each crop's pests and intervals show in place of the line's. */
  cropMixes?: Mix[];
  onPress?(): void;
};

export function ProductRow({ line, cropMixes = [], onPress }: Props): ReactNode {
  const words = useWords();
  const isByCrop = cropMixes.length > 1;

  return (
    <Row title={line.productName} subtitle={describeProduct(line, words)} onPress={onPress}>
      {!isByCrop && <Text kind="small">{nameTargets(line)}</Text>}
      <Wrap gap="medium">
        <Text kind="headline">
          {describeProductAmount(line.totalProduct, line.totalMeasure, words)}
        </Text>
        <Text tone="neutral">{describeDose(line, words)}</Text>
      </Wrap>
      {isByCrop ? (
        cropMixes.map((mix, place) => <CropShare key={place} mix={mix} product={line} />)
      ) : (
        <LineTags line={line} />
      )}
    </Row>
  );
}

function CropShare({ mix, product }: { mix: Mix; product: ProductLine }): ReactNode {
  const words = useWords();
  const [line] = linesWith(product, mix);
  if (line === undefined) return null;

  const amount = describeProductAmount(line.totalProduct, line.totalMeasure, words);
  return (
    <>
      <Text kind="small">
        {joinParts(cropName(mix.crop, words.language), amount, nameTargets(line))}
      </Text>
      <LineTags line={line} />
    </>
  );
}

function LineTags({ line }: { line: ProductLine }): ReactNode {
  const { t } = useWords();
  const { origin } = line;

  return (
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
  );
}
