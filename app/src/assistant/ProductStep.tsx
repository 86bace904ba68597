import { pestsSettledBy, type ProductOffer } from '@notebook/catalogue/productOffer';
import { pestCalled } from '@notebook/catalogue/searchPests';
import { type Filters, noFilters } from '@notebook/catalogue/searchProducts';
import { leftWithout } from '@notebook/domain/stock/stock';
import { type ReactNode, useState } from 'react';

import { useCatalogue } from '../catalogue/useCatalogue';
import { useShelf } from '../catalogue/useShelf';
import { ProductFinder } from '../components/catalogue/ProductFinder';
import { listCrops } from '../describe/treatmentWords';
import { DraftNotice } from '../forms/DraftNotice';
import { useWords } from '../i18n/useWords';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { AddFeedButton } from './AddFeedButton';
import { moveForProduct, outsideLine } from './lineChoices';
import { isForMany, savedPartsOf } from './mixFacts';
import { OpeningFields } from './OpeningFields';
import { StepScreen } from './StepScreen';
import { UnavailableSheet } from './UnavailableSheet';
import type { Assistant } from './useAssistant';

type Props = {
  assistant: Assistant;
  /** What the trap or incident that led here calls its pest. */
  seenPest?: string;
  /** Null until the user changes them. They outlive the step, so that going back finds them. */
  filters: Filters | null;
  onChangeFilters(filters: Filters): void;
};

export function ProductStep({
  assistant,
  seenPest = '',
  filters,
  onChangeFilters,
}: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const { step, around, growings, purpose, move } = assistant;
  const catalogue = useCatalogue();
  const shelf = useShelf(growings);
  const crops = listCrops(
    growings.map(({ crop }) => crop),
    words,
  );
  const ownIds = savedPartsOf(purpose).map(({ id }) => id);
  const stockLeft = assistant.stock
    .map((stocked) => ({ ...stocked, left: leftWithout(stocked, ownIds) }))
    .filter(({ left }) => Number(left) > 0);
  const [text, setText] = useState('');
  const [refused, setRefused] = useState<{ offer: ProductOffer; name: string } | null>(null);
  // A further product of the mix is, as a rule, for something else.
  const isFirst = step.name === 'product' && step.line === 0;
  const seen = isFirst && shelf && pestCalled(shelf, seenPest);
  const shownFilters = filters ?? { ...noFilters, pests: seen ? [seen] : [] };

  function choose(offer: ProductOffer, name: string): void {
    const found = { regNo: offer.product.regNo, name, pests: pestsSettledBy(offer) };
    if (offer.availability !== 'authorised') setRefused({ offer, name });
    else if (catalogue) move(moveForProduct(catalogue, found, growings));
  }

  return (
    <StepScreen assistant={assistant} scrolls={false}>
      <ProductFinder
        shelf={shelf}
        around={around}
        farmId={isForMany(purpose) ? undefined : purpose.farmId}
        stock={stockLeft}
        text={text}
        onChangeText={setText}
        filters={shownFilters}
        onChangeFilters={onChangeFilters}
        onChoose={choose}
        above={
          <>
            <DraftNotice draft={assistant.draft} />
            <OpeningFields assistant={assistant} />
          </>
        }
        below={
          <>
            <ChosenProductButton assistant={assistant} />
            <AddFeedButton assistant={assistant} />
            {growings.length > 1 && (
              <Text kind="small" tone="neutral">
                {t('passes.onEveryCrop', { crops })}
              </Text>
            )}
            {growings.some(({ organic }) => organic) && (
              <Notice tone="good" icon="leaf" text={t('products.organicOnly')} />
            )}
            {growings.some(({ setting }) => setting === 'mixed') && (
              <Notice text={t('products.bothSettings')} />
            )}
          </>
        }
        footer={
          <>
            {text !== '' && <AddFeedButton assistant={assistant} />}
            <Button
              kind="plain"
              label={t('assistant.notListed')}
              onPress={() => move({ type: 'choose-line', draft: outsideLine(text) })}
            />
          </>
        }
      />
      {refused && (
        <UnavailableSheet
          assistant={assistant}
          {...refused}
          ticked={shownFilters.pests}
          onClose={() => setRefused(null)}
        />
      )}
    </StepScreen>
  );
}

/** After going back. Choosing the product again would clear all that was typed for it. */
function ChosenProductButton({ assistant }: { assistant: Assistant }): ReactNode {
  const { t } = useWords();
  const { step, values, move } = assistant;
  if (step.name !== 'product') return null;

  const product = values.lines[step.line]?.productName;
  if (!product) return null;

  return (
    <Button
      label={t('assistant.goOnWith', { product })}
      onPress={() => move({ type: 'open-line', line: step.line })}
    />
  );
}
