import { plantingOn } from '@notebook/domain/farms/plot';
import type { Incident } from '@notebook/domain/incidents/incident';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useIsClosed } from '../../components/farms/useIsClosed';
import { GoneScreen } from '../../components/GoneScreen';
import { PhotoGallery } from '../../components/photos/PhotoGallery';
import { RecordRow } from '../../components/records/RecordRow';
import { DeleteButton } from '../../components/rows/DeleteButton';
import { HistoryRow } from '../../components/sync/HistoryRow';
import { RowSyncNotice } from '../../components/sync/RowSyncNotice';
import { useLocalData } from '../../database/localData';
import { readTreatmentsOf } from '../../database/queries/incidents';
import { deleteWithPhotos } from '../../database/queries/photos';
import { updateRow } from '../../database/saveRow';
import { useLiveQuery, useRow } from '../../database/useLiveQuery';
import { describePlanting } from '../../describe/plotWords';
import { joinParts } from '../../describe/recordWords';
import { useAttempt } from '../../forms/useAttempt';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { useServices } from '../../services/services';
import { Button } from '../../ui/Button';
import { Card, RowGroup } from '../../ui/Card';
import { Column, SideBySide } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { IncidentTags } from './IncidentTags';
import { textOfIncident } from './incidentText';

export function IncidentScreen({ route }: ScreenPropsOf<'Incident'>): ReactNode {
  const incident = useRow('incidents', route.params.incidentId);
  return incident ? <IncidentDetail incident={incident} /> : <GoneScreen />;
}

function IncidentDetail({ incident }: { incident: Incident }): ReactNode {
  const { id: incidentId, farmId, plotId, kind, date } = incident;
  const words = useWords();
  const { t, format } = words;
  const { navigate } = useNavigation();
  const { shareSheet } = useServices();
  const { db } = useLocalData();
  const plot = useRow('plots', plotId);
  const treatments = useLiveQuery(readTreatmentsOf, incident.treatmentIds);
  const isClosed = useIsClosed(farmId, date);

  const share = () => shareSheet.shareText(textOfIncident(db, incident, words));
  const treat = () => navigate('Treatment', { farmId, plotIds: [plotId], incidentId });

  return (
    <Screen
      title={t('incidents.one')}
      footer={
        <Button
          kind="main"
          icon="spray"
          label={t('incidents.treat')}
          disabled={isClosed}
          onPress={treat}
        />
      }
    >
      <RowSyncNotice table="incidents" rowId={incidentId} />
      <Card>
        <Column gap="tiny">
          <Text kind="title">{joinParts(t(`incidents.kinds.${kind}`), plot?.name ?? '')}</Text>
          <Text tone="neutral">
            {joinParts(
              format.day(date),
              plot ? describePlanting(plantingOn(plot, date), words) : '',
            )}
          </Text>
        </Column>
        <IncidentTags incident={incident} />
        <Text>{incident.description}</Text>
        <PhotoGallery farmId={farmId} subjectId={incidentId} />
      </Card>
      <SideBySide>
        <Button icon="share-variant-outline" label={t('common.share')} onPress={share} />
        <Button
          icon="pencil-outline"
          label={t('common.edit')}
          disabled={isClosed}
          onPress={() => navigate('IncidentForm', { farmId, incidentId })}
        />
      </SideBySide>
      {treatments.length > 0 && (
        <Section title={t('incidents.treatments')}>
          <RowGroup>
            {treatments.map((treatment) => (
              <RecordRow dated key={treatment.id} record={treatment} plots={[]} />
            ))}
          </RowGroup>
        </Section>
      )}
      <HistoryRow table="incidents" row={incident} />
      <ClosingButtons incident={incident} disabled={isClosed} />
    </Screen>
  );
}

function ClosingButtons({
  incident,
  disabled,
}: {
  incident: Incident;
  disabled: boolean;
}): ReactNode {
  const { t } = useWords();
  const local = useLocalData();
  const attempt = useAttempt();
  const isOver = incident.status === 'closed';
  const status = isOver ? 'open' : 'closed';

  return (
    <>
      <Button
        label={t(isOver ? 'incidents.reopen' : 'incidents.close')}
        disabled={disabled}
        onPress={() => attempt(() => updateRow(local, 'incidents', incident, { status }))}
      />
      <DeleteButton
        title={t('incidents.deleteTitle')}
        text={t('incidents.deleteText')}
        disabled={disabled}
        onDelete={() => deleteWithPhotos(local, 'incidents', incident)}
      />
    </>
  );
}
