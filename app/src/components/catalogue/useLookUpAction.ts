import { useNavigation } from '@react-navigation/native';

import { useWords } from '../../i18n/useWords';
import type { Routes } from '../../routes';
import type { HeaderAction } from '../../ui/useHeader';

/** Opens the search of the catalogue, with the same icon and words wherever it is offered. */
export function useLookUpAction(from: Routes['ProductLookup']): HeaderAction {
  const { t } = useWords();
  const { navigate } = useNavigation();
  return {
    icon: 'book-search-outline',
    label: t('products.lookUp'),
    onPress: () => navigate('ProductLookup', from),
  };
}
