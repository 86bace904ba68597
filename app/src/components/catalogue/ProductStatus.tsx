import type { ProductOffer } from '@notebook/catalogue/productOffer';
import { readProduct } from '@notebook/catalogue/readCatalogue';
import type { Product } from '@notebook/domain/catalogue/release';
import type { ReactNode } from 'react';

import { useCatalogue } from '../../catalogue/useCatalogue';
import { statusText } from '../../describe/offerWords';
import { joinParts } from '../../describe/recordWords';
import { listCrops } from '../../describe/treatmentWords';
import { useWords } from '../../i18n/useWords';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';

type Props = Pick<ProductOffer, 'availability' | 'absentFor'> & {
  product: Pick<Product, 'regNo' | 'expiry' | 'withdrawnOn'>;
};

export function isPlainlyAuthorised({ availability, product }: Props): boolean {
  return availability === 'authorised' && product.withdrawnOn === null;
}

/** Any status but the usual one, with a withdrawn product's last day of sale. */
export function ProductStatus({ availability, absentFor, product }: Props): ReactNode {
  const words = useWords();
  const { t, format } = words;
  const catalogue = useCatalogue();
  if (isPlainlyAuthorised({ availability, product })) return null;

  const isOpen = availability === 'authorised';
  const hasLapsed = availability === 'withdrawn' || availability === 'expired';
  const status = statusText(availability, product, words);
  const crops = listCrops(absentFor ?? [], words);
  const saleUntil =
    product.withdrawnOn && catalogue && readProduct(catalogue.db, product.regNo)?.saleUntil;

  return (
    <>
      <Tag
        tone={isOpen ? 'warning' : 'error'}
        icon={isOpen ? 'alert-outline' : 'cancel'}
        label={
          crops && availability === 'other-crop'
            ? t('passes.notFor', { crops })
            : joinParts(status, hasLapsed ? '' : crops)
        }
      />
      {saleUntil && (
        <Text kind="small">{t('products.saleUntil', { day: format.day(saleUntil) })}</Text>
      )}
    </>
  );
}
