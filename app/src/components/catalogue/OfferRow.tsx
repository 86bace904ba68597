import { pestNamesOf, type ProductOffer, usesOffered } from '@notebook/catalogue/productOffer';
import type { Shelf } from '@notebook/catalogue/shelf';
import type { StockItem } from '@notebook/domain/stock/stock';
import type { ApplicationsLeft } from '@notebook/domain/treatments/applications';
import type { ReactNode } from 'react';

import { describeStockLeft } from '../../describe/describeStockLeft';
import { withoutLatinName } from '../../describe/offerWords';
import { joinParts } from '../../describe/recordWords';
import { describeProduct } from '../../describe/treatmentWords';
import { useWords } from '../../i18n/useWords';
import { Row } from '../../ui/Row';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { isPlainlyAuthorised, ProductStatus } from './ProductStatus';
import { UseTerms } from './UseTerms';

type Props = {
  shelf: Shelf;
  offer: ProductOffer;
  /** The trade name that leads. */
  name: string;
  isRecent: boolean;
  /** What the store has of it. */
  held: StockItem[];
  isOnPlots: boolean;
  applicationsLeft: ApplicationsLeft;
  onPress(): void;
};

export function OfferRow(props: Props): ReactNode {
  const { offer, name, held, onPress } = props;
  const words = useWords();
  const { t } = words;
  const { product, availability } = offer;
  const status = isPlainlyAuthorised(offer) ? t('products.statuses.authorised') : '';
  const otherNames = [product.name, ...product.otherNames].filter((other) => other !== name);

  return (
    <Row
      title={name}
      subtitle={joinParts(describeProduct(product, words), status)}
      onPress={onPress}
    >
      <ProductStatus product={product} availability={availability} absentFor={offer.absentFor} />
      {held.length > 0 && (
        <Tag tone="good" icon="warehouse" label={describeStockLeft(held, words)} />
      )}
      {availability === 'authorised' && <WhatDecides {...props} />}
      {otherNames.length > 0 && (
        <Text kind="small" tone="neutral" numberOfLines={1}>
          {t('products.alsoSoldAs', { names: otherNames.join(', ') })}
        </Text>
      )}
    </Row>
  );
}

function WhatDecides({
  shelf,
  offer,
  name,
  isRecent,
  held,
  isOnPlots,
  applicationsLeft,
}: Props): ReactNode {
  const { t } = useWords();
  const pests = pestNamesOf(offer.targets).map(withoutLatinName);
  // Over all of a product's crops, the figures would say nothing.
  const uses = shelf.growing ? usesOffered(shelf, offer) : [];
  const named = { regNo: offer.product.regNo, productName: name };

  return (
    <>
      <UseTerms
        uses={uses}
        left={uses.map((use) => applicationsLeft(named, use))}
        isOnPlots={isOnPlots}
      />
      {pests.length > 0 && (
        <Text kind="small">{t('products.against', { pests: [...new Set(pests)].join('; ') })}</Text>
      )}
      {pests.length === 0 && offer.targets.length > 0 && (
        <Tag tone="warning" icon="bug-outline" label={t('products.notAgainst')} />
      )}
      {offer.delaysHarvest && (
        <Tag tone="warning" icon="timer-sand" label={t('products.delaysHarvest')} />
      )}
      {isRecent && held.length === 0 && <Tag icon="history" label={t('products.recent')} />}
    </>
  );
}
