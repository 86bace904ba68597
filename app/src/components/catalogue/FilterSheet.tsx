import type { Filters } from '@notebook/catalogue/searchProducts';
import { productsByKind, type Shelf } from '@notebook/catalogue/shelf';
import { productKinds } from '@notebook/domain/catalogue/release';
import type { ReactNode } from 'react';

import { useWords } from '../../i18n/useWords';
import { Button } from '../../ui/Button';
import { ChoiceField } from '../../ui/fields/ChoiceField';
import { DayField } from '../../ui/fields/DayField';
import { optionsOf } from '../../ui/fields/options';
import { Column } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';

type Props = { shelf: Shelf; filters: Filters; onChange(filters: Filters): void; onClose(): void };

export function FilterSheet({ shelf, filters, onChange, onClose }: Props): ReactNode {
  const { t } = useWords();
  const kinds = productKinds.filter((kind) => productsByKind(shelf.db).has(kind));
  const set = (change: Partial<Filters>) => onChange({ ...filters, ...change });

  return (
    <Sheet
      title={t('products.filters')}
      onClose={onClose}
      footer={<Button kind="main" label={t('common.done')} onPress={onClose} />}
    >
      <Column padded>
        {kinds.length > 0 && (
          <ChoiceField
            label={t('products.kind')}
            options={optionsOf(kinds, (kind) => t(`products.kinds.${kind}`))}
            value={filters.kind}
            onChange={(kind) => set({ kind })}
            onClear={() => set({ kind: null })}
          />
        )}
        {shelf.growing && (
          <>
            <ChoiceField
              label={t('products.order')}
              options={optionsOf(['name', 'interval'] as const, (order) =>
                t(`products.orders.${order}`),
              )}
              value={filters.order}
              onChange={(order) => set({ order })}
            />
            <DayField
              label={t('products.harvestBy')}
              value={filters.harvestBy}
              onChange={(harvestBy) => set({ harvestBy })}
              onClear={() => set({ harvestBy: null })}
            />
          </>
        )}
      </Column>
    </Sheet>
  );
}
