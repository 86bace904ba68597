import type { ReactNode } from 'react';

import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { Text } from '../../ui/Text';
import { HolderChoice } from './HolderChoice';
import { ListPicker } from './ListPicker';

export function PlotImportScreen({ route }: ScreenPropsOf<'PlotImport'>): ReactNode {
  const { t } = useWords();
  return (
    <ListPicker
      title={t('plots.import')}
      example={t('plotImport.example')}
      intro={<Text>{t('plotImport.intro')}</Text>}
      renderPreview={(list, onAnother) => (
        <HolderChoice {...route.params} list={list} onAnother={onAnother} />
      )}
    />
  );
}
