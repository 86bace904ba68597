import type { Product } from '@notebook/domain/catalogue/release';
import type { ReactNode } from 'react';

import { fact } from '../../describe/recordWords';
import { useWords } from '../../i18n/useWords';
import { Facts } from '../../ui/Facts';

/** What the register says of the product as a whole. `name` is the one that the page goes by. */
export function ProductFacts({ product, name }: { product: Product; name: string }): ReactNode {
  const { t, format } = useWords();
  const otherNames = [product.name, ...product.otherNames].filter((other) => other !== name);

  return (
    <Facts
      facts={[
        fact(t('products.formulation'), product.formulation),
        fact(t('products.holder'), product.holder),
        fact(t('products.expiry'), product.expiry && format.day(product.expiry)),
        fact(t('products.otherNames'), otherNames.join(', ')),
        fact(t('assistant.generalConditions'), product.conditions),
      ]}
    />
  );
}
