import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useUser } from '../../api/signedIn';
import { useLiveQuery } from '../../database/useLiveQuery';
import { useWords } from '../../i18n/useWords';
import { RowGroup } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { useMyChanges } from '../../widgets/catalogue/useMyChanges';
import { useToday } from '../../widgets/useToday';
import { countWork, readWorkList } from './readWorkList';

export function WorkListEntry(): ReactNode {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const work = useLiveQuery(readWorkList, useUser().id, useToday());
  const count = countWork(work) + Math.sign(useMyChanges().unseenCount);

  return (
    <RowGroup>
      <Row
        icon="format-list-checks"
        title={t('workList.title')}
        subtitle={count > 0 ? t('workList.count', { count }) : t('workList.emptyTitle')}
        onPress={() => navigate('WorkList')}
      />
    </RowGroup>
  );
}
