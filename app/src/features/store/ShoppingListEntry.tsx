import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useFarmQuery } from '../../database/useLiveQuery';
import { useWords } from '../../i18n/useWords';
import { RowGroup } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { readShoppingList } from './readShoppingList';

/** Shown only while there is something to buy. */
export function ShoppingListEntry({ farmId }: { farmId: string }): ReactNode {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const count = useFarmQuery(readShoppingList, farmId).length;
  if (count === 0) return null;

  return (
    <RowGroup>
      <Row
        icon="cart-outline"
        title={t('inStore.shopping.title')}
        subtitle={t('inStore.shopping.count', { count })}
        onPress={() => navigate('ShoppingList', { farmId })}
      />
    </RowGroup>
  );
}
