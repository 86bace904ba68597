import type { CatalogueInfo } from '@notebook/catalogue/readCatalogue';
import { toDecimal } from '@notebook/domain/values/decimal';
import type { ReactNode } from 'react';

import { useAskedUpdate } from '../../catalogue/useAskedUpdate';
import { useCatalogue } from '../../catalogue/useCatalogue';
import { CatalogueBanner } from '../../components/catalogue/CatalogueBanner';
import { useWords } from '../../i18n/useWords';
import { Button } from '../../ui/Button';
import { Facts } from '../../ui/Facts';
import { Section } from '../../ui/Section';

export function CatalogueSettings(): ReactNode {
  const { t } = useWords();
  const catalogue = useCatalogue();

  return (
    <Section title={t('catalogue.title')}>
      <CatalogueBanner />
      {catalogue && <StoredRelease info={catalogue.info} />}
    </Section>
  );
}

function StoredRelease({ info }: { info: CatalogueInfo }): ReactNode {
  const { t, format } = useWords();

  return (
    <>
      <Facts
        facts={[
          { label: t('catalogue.version'), value: format.day(info.version) },
          { label: t('catalogue.products'), value: format.exact(toDecimal(info.productCount)) },
          { label: t('catalogue.source'), value: info.source },
        ]}
      />
      <Button icon="refresh" label={t('catalogue.check')} {...useAskedUpdate()} />
    </>
  );
}
