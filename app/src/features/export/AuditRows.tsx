import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { hasHarvests } from '../../database/queries/lots';
import { useFarmQuery } from '../../database/useLiveQuery';
import { useWords } from '../../i18n/useWords';
import { RowGroup } from '../../ui/Card';
import { Row } from '../../ui/Row';

export function AuditRows(place: { farmId: string; campaignId: string }): ReactNode {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const hasLots = useFarmQuery(hasHarvests, place.farmId);

  return (
    <RowGroup>
      <Row
        icon="folder-zip-outline"
        title={t('pack.title')}
        subtitle={t('pack.text')}
        onPress={() => navigate('AuditPack', place)}
      />
      {hasLots && (
        <Row
          icon="source-branch"
          title={t('trace.find')}
          subtitle={t('trace.findText')}
          onPress={() => navigate('Lots', { farmId: place.farmId })}
        />
      )}
    </RowGroup>
  );
}
