import type { Campaign } from '@notebook/domain/farms/campaign';
import { byUrgency, type Incident } from '@notebook/domain/incidents/incident';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useMembers } from '../../components/farms/useMembers';
import { usePullToRefresh } from '../../components/sync/usePullToRefresh';
import { useStateWithPhotos } from '../../components/sync/useStateWithPhotos';
import { useLocalData } from '../../database/localData';
import { readIncidents } from '../../database/queries/incidents';
import { useFarmQuery, useRow } from '../../database/useLiveQuery';
import { joinParts } from '../../describe/recordWords';
import { useAttempt } from '../../forms/useAttempt';
import { useWords } from '../../i18n/useWords';
import { useServices } from '../../services/services';
import { AddButton, addButtonClearance } from '../../ui/AddButton';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/Text';
import { IncidentTags, kindIcons } from './IncidentTags';
import { textOfCampaign } from './incidentText';

export function IncidentList({
  farmId,
  campaign,
}: {
  farmId: string;
  campaign: Campaign;
}): ReactNode {
  const words = useWords();
  const { t } = words;
  const { navigate } = useNavigation();
  const { shareSheet } = useServices();
  const { db } = useLocalData();
  const attempt = useAttempt();
  const { may } = useMembers(farmId);
  const found = useFarmQuery(readIncidents, farmId, campaign);
  const withPhotos = useStateWithPhotos(farmId);
  const share = () => shareSheet.shareText(textOfCampaign(db, farmId, campaign, words));

  return (
    <>
      <List
        {...usePullToRefresh()}
        data={[...found].sort(byUrgency)}
        keyExtractor={(incident) => incident.id}
        renderItem={({ item }) => <IncidentRow incident={withPhotos(item)} />}
        contentContainerStyle={{ paddingBottom: addButtonClearance }}
        ListFooterComponent={
          found.length > 0 ? (
            <Column padded>
              <Button
                icon="share-variant-outline"
                label={t('incidents.shareAll')}
                onPress={() => attempt(share)}
              />
            </Column>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            isUnderAddButton
            icon="bug-check-outline"
            title={t('incidents.emptyTitle', { year: campaign.year })}
            text={t('incidents.emptyText')}
          />
        }
      />
      {may('write:incidents') && (
        <AddButton
          label={t('incidents.new')}
          disabled={campaign.status === 'closed'}
          onPress={() => navigate('IncidentForm', { farmId })}
        />
      )}
    </>
  );
}

function IncidentRow({ incident }: { incident: Incident }): ReactNode {
  const { t, format } = useWords();
  const { navigate } = useNavigation();
  const plot = useRow('plots', incident.plotId);

  return (
    <Row
      icon={kindIcons[incident.kind]}
      title={joinParts(t(`incidents.kinds.${incident.kind}`), plot?.name ?? '')}
      subtitle={format.day(incident.date)}
      onPress={() => navigate('Incident', { incidentId: incident.id })}
    >
      <Text numberOfLines={2}>{incident.description}</Text>
      <IncidentTags incident={incident} />
    </Row>
  );
}
