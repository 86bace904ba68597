import { readWholeProduct } from '@notebook/catalogue/readCatalogue';
import { appliesTo } from '@notebook/domain/catalogue/offers';
import type { AuthorisedUse, Product } from '@notebook/domain/catalogue/release';
import { cropName } from '@notebook/domain/crops/crops';
import { applicationsLeftIn } from '@notebook/domain/treatments/applications';
import { copyUse } from '@notebook/domain/treatments/copiedUse';
import type { Day } from '@notebook/domain/values/day';
import { matchesSearch } from '@notebook/domain/values/text';
import { type ReactNode, useMemo, useState } from 'react';

import { LabelFacts } from '../../assistant/LabelFacts';
import { useCatalogue } from '../../catalogue/useCatalogue';
import { UseTerms } from '../../components/catalogue/UseTerms';
import { GoneScreen } from '../../components/GoneScreen';
import { dosesText } from '../../describe/offerWords';
import { joinParts } from '../../describe/recordWords';
import { useAttempt } from '../../forms/useAttempt';
import { useWords, type Words } from '../../i18n/useWords';
import type { Routes, ScreenPropsOf } from '../../routes';
import { useServices } from '../../services/services';
import { Button } from '../../ui/Button';
import { mostWithoutSearch } from '../../ui/fields/OptionSheet';
import { SearchField } from '../../ui/fields/SearchField';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/Text';
import { ProductFacts } from './ProductFacts';
import { useLookupSurroundings } from './useLookupSurroundings';

export function ProductScreen({ route }: ScreenPropsOf<'Product'>): ReactNode {
  const { regNo } = route.params;
  const { t } = useWords();
  const catalogue = useCatalogue();
  const product = useMemo(
    () => catalogue && readWholeProduct(catalogue.db, regNo),
    [catalogue, regNo],
  );
  if (catalogue === null || product === null) return <GoneScreen title={t('products.gone')} />;

  return <ProductPage {...route.params} product={product} version={catalogue.info.version} />;
}

type Props = Routes['Product'] & { product: Product; version: Day };

function ProductPage({ product, version, name, growing, farmId, plotId }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const { links } = useServices();
  const attempt = useAttempt();
  const { regNo, sheetUrl } = product;
  const open = product.uses.filter((use) => growing && appliesTo(use, growing));
  const [showsAll, setShowsAll] = useState(open.length === 0);
  const [search, setSearch] = useState('');
  const [opened, setOpened] = useState<AuthorisedUse | null>(null);
  const around = useLookupSurroundings(showsAll ? {} : { farmId, plotId });

  const uses = showsAll ? product.uses : open;
  const applicationsLeft = applicationsLeftIn(around);
  const switchCrops = {
    label: t(showsAll ? 'products.onlyThisCrop' : 'products.allCrops'),
    onPress: () => setShowsAll(!showsAll),
  };

  return (
    <Screen
      title={name}
      scrolls={false}
      footer={
        sheetUrl && (
          <Button
            icon="open-in-new"
            label={t('assistant.sheet')}
            onPress={() => attempt(() => links.openInBrowser(sheetUrl))}
          />
        )
      }
    >
      <List
        data={uses.filter(
          (use) => search === '' || matchesSearch(`${use.pest} ${scopeText(use, words)}`, search),
        )}
        renderItem={({ item: use }) => (
          <Row title={use.pest} subtitle={scopeText(use, words)} onPress={() => setOpened(use)}>
            <UseTerms
              uses={[use]}
              left={[applicationsLeft({ regNo, productName: name }, use)]}
              isOnPlots={around.plots.length > 0}
            />
          </Row>
        )}
        ListHeaderComponent={
          <Column padded gap="medium">
            <ProductFacts product={product} name={name} growing={growing} day={around.date} />
            <Section title={t('products.uses')} action={open.length > 0 ? switchCrops : undefined}>
              {(uses.length > mostWithoutSearch || search !== '') && (
                <SearchField label={t('products.searchUses')} value={search} onChange={setSearch} />
              )}
            </Section>
          </Column>
        }
        ListEmptyComponent={<EmptyState icon="magnify" title={t('common.nothingFound')} />}
      />
      {opened && (
        <Sheet title={opened.pest} onClose={() => setOpened(null)}>
          <Column padded>
            <Column gap="tiny">
              <Text tone="neutral">{scopeText(opened, words)}</Text>
              <Text kind="title">{dosesText([opened], words)}</Text>
            </Column>
            <LabelFacts line={copyUse(product, opened, version)} around={around} />
          </Column>
        </Sheet>
      )}
    </Screen>
  );
}

/** "Citrus · except lemon · Open air" */
function scopeText({ crop, exceptCrops, setting }: AuthorisedUse, { t, language }: Words): string {
  const crops = exceptCrops.map((id) => cropName(id, language).toLowerCase()).join(', ');
  return joinParts(
    cropName(crop, language),
    crops && t('products.except', { crops }),
    setting ? t(`products.settings.${setting}`) : '',
  );
}
