import {
  absenceOf,
  appliesTo,
  availabilityOn,
  type Growing,
} from '@notebook/domain/catalogue/offers';
import type { Product } from '@notebook/domain/catalogue/release';
import type { Day } from '@notebook/domain/values/day';
import type { ReactNode } from 'react';

import { isPlainlyAuthorised, ProductStatus } from '../../components/catalogue/ProductStatus';
import { fact, joinParts } from '../../describe/recordWords';
import { describeProduct } from '../../describe/treatmentWords';
import { useWords } from '../../i18n/useWords';
import { Facts } from '../../ui/Facts';
import { Column } from '../../ui/layout';
import { MoreDetails } from '../../ui/MoreDetails';
import { Text } from '../../ui/Text';

type Props = { product: Product; name: string; growing: Growing | null; day: Day };

/** What the register says of the product as a whole. `name` is the one that the page goes by. */
export function ProductFacts({ product, name, growing, day }: Props): ReactNode {
  const words = useWords();
  const { t, format } = words;
  const otherNames = [product.name, ...product.otherNames].filter((other) => other !== name);
  const kinds = product.kinds.map((kind) => t(`products.kinds.${kind}`));

  const onDay = availabilityOn(product, day);
  const isAbsent = growing !== null && !product.uses.some((use) => appliesTo(use, growing));
  const availability =
    isAbsent && onDay === 'authorised' ? absenceOf(product.uses, growing) : onDay;
  const isPlain = isPlainlyAuthorised({ product, availability });

  return (
    <>
      <Column gap="tiny">
        <Text kind="strong">{describeProduct(product, words)}</Text>
        <Text tone="neutral">
          {joinParts(...kinds, isPlain ? t('products.statuses.authorised') : '')}
        </Text>
        <ProductStatus product={product} availability={availability} />
      </Column>
      <MoreDetails>
        <Facts
          facts={[
            fact(t('products.formulation'), product.formulation),
            fact(t('products.holder'), product.holder),
            fact(t('products.expiry'), product.expiry && format.day(product.expiry)),
            fact(t('products.otherNames'), otherNames.join(', ')),
            fact(t('assistant.generalConditions'), product.conditions),
          ]}
        />
      </MoreDetails>
    </>
  );
}
