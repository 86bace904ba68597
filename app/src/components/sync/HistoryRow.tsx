import type { TableName } from '@notebook/domain/rows/tables';
import type { Bookkeeping } from '@notebook/domain/values/saved';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useWords } from '../../i18n/useWords';
import { RowGroup } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { useMembers } from '../farms/useMembers';

export function HistoryRow({ table, row }: { table: TableName; row: Bookkeeping }): ReactNode {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const { id: rowId, farmId, authorId } = row;
  const name = useMembers(farmId).nameOf(authorId);

  return (
    <RowGroup>
      <Row
        icon="history"
        title={t('sync.history')}
        subtitle={t('records.recordedBy', { name })}
        onPress={() => navigate('RowHistory', { farmId, table, rowId })}
      />
    </RowGroup>
  );
}
