import type { Pest } from '@notebook/catalogue/pestTree';
import { pestsAskedOf, type ProductOffer } from '@notebook/catalogue/productOffer';
import { readWholeProduct } from '@notebook/catalogue/readCatalogue';
import type { Day } from '@notebook/domain/values/day';
import type { ReactNode } from 'react';

import { useCatalogue } from '../catalogue/useCatalogue';
import { ProductStatus } from '../components/catalogue/ProductStatus';
import { listCrops } from '../describe/treatmentWords';
import { useWords } from '../i18n/useWords';
import { Button } from '../ui/Button';
import { DayField } from '../ui/fields/DayField';
import { Column } from '../ui/layout';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { moveForSprayed } from './lineChoices';
import { isWorkDone } from './mixFacts';
import type { Assistant } from './useAssistant';
import { reasonAfterEnd } from './waysOn';

type Props = {
  assistant: Assistant;
  offer: ProductOffer;
  name: string;
  ticked: Pest[];
  onClose(): void;
};

/** Why a product that the search found cannot be chosen, and the ways on. */
export function UnavailableSheet({ assistant, offer, name, ticked, onClose }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const { growing, purpose, move } = assistant;
  const { availability, absentFor } = offer;
  const catalogue = useCatalogue();
  const product = catalogue && readWholeProduct(catalogue.db, offer.product.regNo);
  if (product === null || availability === 'authorised') return null;

  const hasLapsed = availability === 'withdrawn' || availability === 'expired';
  const reason = hasLapsed
    ? reasonAfterEnd(product.withdrawnOn ?? product.expiry, assistant.values.date)
    : 'applied-outside-label';
  const pests = pestsAskedOf(offer, ticked);
  const suitsNoCrop =
    availability === 'other-crop' && (absentFor?.length ?? 1) === assistant.growings.length;
  const fewerPlotsMayDo = !hasLapsed && !suitsNoCrop && assistant.around.plots.length > 1;
  const crop = listCrops(absentFor ?? [growing.crop], words);

  function changeDate(date: Day): void {
    assistant.draft.update({ date });
    onClose();
  }

  return (
    <Sheet
      title={name}
      onClose={onClose}
      footer={<Button kind="main" label={t('products.chooseAnother')} onPress={onClose} />}
    >
      <Column padded gap="medium">
        <ProductStatus product={product} availability={availability} absentFor={absentFor} />
        <Text>{t(`products.reasons.${availability}`, { crop })}</Text>
        {hasLapsed && isWorkDone(purpose) && (
          <DayField label={t('common.date')} value={assistant.values.date} onChange={changeDate} />
        )}
        {fewerPlotsMayDo && (
          <Button label={t('products.changePlots')} onPress={() => move({ type: 'open-plots' })} />
        )}
        {isWorkDone(purpose) && (
          <Button
            label={t('products.recordSprayed')}
            onPress={() => move(moveForSprayed(product, { name, pests, reason }))}
          />
        )}
      </Column>
    </Sheet>
  );
}
