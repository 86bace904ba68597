import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useUser } from '../../api/signedIn';
import { useMyChanges } from '../../catalogue/useMyChanges';
import { useClientScope } from '../../components/farms/useClientScope';
import { useLiveQuery } from '../../database/useLiveQuery';
import { useWords } from '../../i18n/useWords';
import { useToday } from '../../services/useToday';
import { RowGroup } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { countWork, readWorkList } from './readWorkList';
import { useMarkedCount } from './useMarkedCount';

export function WorkListEntry(): ReactNode {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const { hiddenIds } = useClientScope('write:farms');
  const work = useLiveQuery(readWorkList, useUser().id, useToday(), hiddenIds);
  const markedCount = useMarkedCount(hiddenIds);
  const count = countWork(work) + Math.sign(useMyChanges().unseenCount) + Math.sign(markedCount);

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
