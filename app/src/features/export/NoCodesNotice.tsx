import type { LeftOut } from '@notebook/domain/siex/buildSiex';
import type { ReactNode } from 'react';

import { useAskedUpdate } from '../../catalogue/useAskedUpdate';
import { useWords } from '../../i18n/useWords';
import { Notice } from '../../ui/Notice';

export function NoCodesNotice({ leftOut }: { leftOut: LeftOut[] }): ReactNode {
  const { t } = useWords();
  const update = useAskedUpdate();
  if (!leftOut.some(({ lacks }) => lacks.includes('catalogueCode'))) return null;

  return (
    <Notice
      tone="warning"
      title={t('exporting.noCodesTitle')}
      text={t('exporting.noCodesText')}
      actions={[{ label: t('exporting.updateCatalogue'), ...update }]}
    />
  );
}
