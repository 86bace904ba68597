import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useWords } from '../../i18n/useWords';
import { Button } from '../../ui/Button';

export function AddPurchaseButton({ farmId }: { farmId: string }): ReactNode {
  const { t } = useWords();
  const { navigate } = useNavigation();
  return (
    <Button
      kind="main"
      icon="plus"
      label={t('store.addPurchase')}
      onPress={() => navigate('PurchaseForm', { farmId })}
    />
  );
}
