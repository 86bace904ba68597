import { type ProductOffer, searchProducts } from '@notebook/catalogue/searchProducts';
import { cropName } from '@notebook/domain/crops/crops';
import { type ReactNode, useState } from 'react';

import { useCatalogue } from '../catalogue/useCatalogue';
import { CatalogueBanner } from '../components/catalogue/CatalogueBanner';
import { readLatestRecords } from '../database/queries/records';
import { useLiveQuery } from '../database/useLiveQuery';
import { describeProduct } from '../describe/treatmentWords';
import { DraftNotice } from '../forms/DraftNotice';
import { useWords } from '../i18n/useWords';
import type { Database } from '../services/databases';
import { Button } from '../ui/Button';
import { SearchField } from '../ui/fields/SearchField';
import { Column, Wrap } from '../ui/layout';
import { List } from '../ui/List';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { EmptyState } from '../ui/states';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { moveForProduct, outsideLine } from './lineChoices';
import type { Purpose } from './mixFacts';
import { OpeningFields } from './OpeningFields';
import { StepScreen } from './StepScreen';
import type { Assistant } from './useAssistant';

const recentTreatments = 12;

export function ProductStep({ assistant }: { assistant: Assistant }): ReactNode {
  const { t, language } = useWords();
  const { values, growing, purpose, move } = assistant;
  const catalogue = useCatalogue();
  const [text, setText] = useState('');
  const recent = useLiveQuery(readRecentProducts, purpose);

  const offers = catalogue
    ? searchProducts(catalogue.db, { ...growing, day: values.date, text })
    : [];
  const isRecent = (offer: ProductOffer) =>
    offer.availability === 'authorised' && recent.includes(offer.regNo);

  function choose({ regNo, name }: ProductOffer): void {
    if (catalogue) move(moveForProduct(catalogue, { regNo, name, pests: [] }, growing));
  }

  return (
    <StepScreen assistant={assistant} scrolls={false}>
      <List
        data={[...new Set([...offers.filter(isRecent), ...offers])]}
        keyExtractor={(offer) => offer.regNo}
        renderItem={({ item }) => (
          <OfferRow offer={item} isRecent={isRecent(item)} onPress={() => choose(item)} />
        )}
        ListHeaderComponent={
          <Column padded gap="medium">
            {text === '' && <DraftNotice draft={assistant.draft} />}
            <OpeningFields assistant={assistant} />
            <SearchField autoFocus label={t('assistant.search')} value={text} onChange={setText} />
            {text === '' && <ChosenProductButton assistant={assistant} />}
            <CatalogueBanner brief={text !== ''} />
            {growing.organic && (
              <Notice tone="good" icon="leaf" text={t('assistant.organicOnly')} />
            )}
          </Column>
        }
        ListEmptyComponent={
          catalogue && (
            <EmptyState
              icon="magnify"
              title={t('assistant.noProducts', {
                crop: cropName(growing.crop, language).toLowerCase(),
              })}
              text={t('assistant.noProductsText')}
            />
          )
        }
        ListFooterComponent={
          <Column padded>
            <Button
              kind="plain"
              label={t('assistant.notListed')}
              onPress={() => move({ type: 'choose-line', draft: outsideLine(text) })}
            />
          </Column>
        }
      />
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

function readRecentProducts(db: Database, purpose: Purpose): string[] {
  if (purpose.kind === 'recommendation-to-many') return [];
  const latest = readLatestRecords(db, purpose.farmId, 'treatment', recentTreatments);
  return latest.flatMap(({ lines }) => lines.map(({ regNo }) => regNo));
}

type OfferProps = { offer: ProductOffer; isRecent: boolean; onPress(): void };

function OfferRow({ offer, isRecent, onPress }: OfferProps): ReactNode {
  const words = useWords();
  const { t, format } = words;
  const { availability, expiry, otherNames } = offer;
  const isOpen = availability === 'authorised';
  const status = t(`assistant.${availability}`, { day: expiry && format.day(expiry) });

  return (
    <Row
      title={offer.name}
      subtitle={describeProduct(offer, words)}
      disabled={!isOpen}
      onPress={onPress}
    >
      {otherNames.length > 0 && (
        <Text kind="small" tone="neutral" numberOfLines={2}>
          {otherNames.join(', ')}
        </Text>
      )}
      <Wrap gap="tiny">
        <Tag tone={isOpen ? 'good' : 'error'} icon={isOpen ? 'check' : 'cancel'} label={status} />
        {isRecent && <Tag icon="history" label={t('assistant.recent')} />}
      </Wrap>
    </Row>
  );
}
