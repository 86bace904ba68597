import { plantingOn } from '@notebook/domain/farms/plot';
import { closedOrReopened, type Incident } from '@notebook/domain/incidents/incident';
import { groupByJob } from '@notebook/domain/records/job';
import { bodyOf } from '@notebook/domain/values/saved';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AdvisorAnswers } from '../../components/farms/AdvisorAnswers';
import { ClientName } from '../../components/farms/ClientName';
import { OthersEntryNotice } from '../../components/farms/RoleNotices';
import { useIsClosed } from '../../components/farms/useIsClosed';
import { useLockingCampaign } from '../../components/farms/useLockingCampaign';
import { useMembers } from '../../components/farms/useMembers';
import { GoneScreen } from '../../components/GoneScreen';
import { PhotoGallery } from '../../components/photos/PhotoGallery';
import { RecordRow } from '../../components/records/RecordRow';
import { DeleteButton } from '../../components/rows/DeleteButton';
import { HistoryRow } from '../../components/sync/HistoryRow';
import { RowSyncNotice } from '../../components/sync/RowSyncNotice';
import { useStateWithPhotos } from '../../components/sync/useStateWithPhotos';
import { readCampaignRefusing } from '../../database/closedCampaigns';
import { useLocalData } from '../../database/localData';
import { readIncident, readTreatmentsOf } from '../../database/queries/incidents';
import { deleteRow, updateRow } from '../../database/saveRow';
import { useFarmQuery, useLiveQuery, useRow } from '../../database/useLiveQuery';
import { describePlanting } from '../../describe/plotWords';
import { joinParts } from '../../describe/recordWords';
import { useAttempt } from '../../forms/useAttempt';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { useServices } from '../../services/services';
import { useToday } from '../../services/useToday';
import { Button } from '../../ui/Button';
import { Card, RowGroup } from '../../ui/Card';
import { Column, SideBySide } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { IncidentTags } from './IncidentTags';
import { textOfIncident } from './incidentText';

export function IncidentScreen({ route }: ScreenPropsOf<'Incident'>): ReactNode {
  const stored = useRow('incidents', route.params.incidentId);
  const incident = useLiveQuery(readIncident, route.params.incidentId);
  return stored && incident ? (
    <IncidentDetail incident={incident} stored={stored} />
  ) : (
    <GoneScreen />
  );
}

function IncidentDetail({ incident, stored }: Record<'incident' | 'stored', Incident>): ReactNode {
  const { id: incidentId, farmId, plotId, kind, date } = incident;
  const words = useWords();
  const { t, format } = words;
  const { navigate } = useNavigation();
  const { shareSheet } = useServices();
  const local = useLocalData();
  const withPhotos = useStateWithPhotos(farmId);
  const attempt = useAttempt();
  const today = useToday();
  const plot = useRow('plots', plotId);
  const treatments = useLiveQuery(readTreatmentsOf, incident.treatmentIds);
  const locking = useLockingCampaign('incidents', incident);
  const isTodayClosed = useIsClosed(farmId, today);
  const toggled = closedOrReopened(bodyOf(stored), today);
  const isStatusLocked =
    useFarmQuery(
      readCampaignRefusing,
      farmId,
      { table: 'incidents', rowId: incidentId },
      toggled,
    ) !== null;

  const { may, mayChange } = useMembers(farmId);
  const mayEdit = mayChange('incidents', stored);

  const share = () => shareSheet.shareText(textOfIncident(local.db, incident, words));
  const treat = () => navigate('Treatment', { farmId, plotIds: [plotId], incidentId });

  return (
    <Screen
      title={t('incidents.one')}
      footer={
        may('write:records') && (
          <Button
            kind="main"
            icon="spray"
            label={t('incidents.treat')}
            disabled={isTodayClosed || isStatusLocked}
            onPress={treat}
          />
        )
      }
    >
      <RowSyncNotice table="incidents" rowId={incidentId} />
      <Card>
        <Column gap="tiny">
          <ClientName farmId={farmId} />
          <Text kind="title">{joinParts(t(`incidents.kinds.${kind}`), plot?.name ?? '')}</Text>
          <Text tone="neutral">
            {joinParts(
              format.day(date),
              plot ? describePlanting(plantingOn(plot, date), words) : '',
            )}
          </Text>
        </Column>
        <IncidentTags incident={withPhotos(incident)} />
        <Text>{incident.description}</Text>
        <PhotoGallery farmId={farmId} subjectId={incidentId} />
      </Card>
      <AdvisorAnswers
        farmId={farmId}
        sighting={{ incidentId }}
        subject={joinParts(plot?.name ?? '', incident.description)}
      />
      {locking && (
        <Notice
          icon="lock-outline"
          text={
            isStatusLocked
              ? t('campaigns.closedRow')
              : t('closed.incidentCarriesOn', { year: locking.year })
          }
        />
      )}
      <OthersEntryNotice farmId={farmId} table="incidents" rows={[stored]} />
      <SideBySide>
        <Button
          icon="share-variant-outline"
          label={t('common.share')}
          onPress={() => attempt(share)}
        />
        {mayEdit && (
          <Button
            icon="pencil-outline"
            label={t('common.edit')}
            disabled={locking !== null}
            onPress={() => navigate('IncidentForm', { farmId, incidentId })}
          />
        )}
      </SideBySide>
      {treatments.length > 0 && (
        <Section title={t('incidents.treatments')}>
          <RowGroup>
            {groupByJob(treatments).map((parts) => (
              <RecordRow dated key={parts[0].id} parts={parts} plots={[]} />
            ))}
          </RowGroup>
        </Section>
      )}
      <HistoryRow table="incidents" row={incident} />
      {mayEdit && (
        <Button
          label={t(incident.status === 'closed' ? 'incidents.reopen' : 'incidents.close')}
          disabled={isStatusLocked}
          onPress={() => attempt(() => updateRow(local, 'incidents', stored, toggled))}
        />
      )}
      {mayEdit && (
        <DeleteButton
          title={t('incidents.deleteTitle')}
          text={t('incidents.deleteText')}
          disabled={locking !== null}
          onDelete={() => deleteRow(local, 'incidents', stored)}
        />
      )}
    </Screen>
  );
}
