import { plotsOf } from '@notebook/domain/records/envelope';
import type { FieldRecord } from '@notebook/domain/records/record';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useIsClosed } from '../../components/farms/useIsClosed';
import { useLockingCampaign } from '../../components/farms/useLockingCampaign';
import { RecordFindings } from '../../components/findings/RecordFindings';
import { GoneScreen } from '../../components/GoneScreen';
import { PhotoGallery } from '../../components/photos/PhotoGallery';
import { useOpenRecordForm } from '../../components/records/useOpenRecordForm';
import { DeleteButton } from '../../components/rows/DeleteButton';
import { HistoryRow } from '../../components/sync/HistoryRow';
import { RowSyncNotice } from '../../components/sync/RowSyncNotice';
import { SyncMark } from '../../components/sync/SyncMark';
import { useStateWithPhotos } from '../../components/sync/useStateWithPhotos';
import { TreatmentDetails } from '../../components/treatments/TreatmentDetails';
import { useLocalData } from '../../database/localData';
import { readNamesCitedBy } from '../../database/queries/farmNames';
import { deleteRow } from '../../database/saveRow';
import { useLiveQuery, useRow } from '../../database/useLiveQuery';
import { factsOfRecord } from '../../describe/factsOfRecord';
import { namePlots } from '../../describe/plotWords';
import { summaryOfRecord } from '../../describe/summaryOfRecord';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { useToday } from '../../services/useToday';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { Facts } from '../../ui/Facts';
import { SideBySide } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { recordLooks } from '../../ui/recordLooks';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { readStandingConfirmations } from './findNewWarnings';
import { GrazingExit } from './GrazingExit';

export function RecordDetailScreen({ route }: ScreenPropsOf<'RecordDetail'>): ReactNode {
  const record = useRow('records', route.params.recordId);
  return record ? <RecordDetail record={record} /> : <GoneScreen />;
}

function RecordDetail({ record }: { record: FieldRecord }): ReactNode {
  const { id, farmId, type } = record;
  const words = useWords();
  const { t, format } = words;
  const navigation = useNavigation();
  const local = useLocalData();
  const openForm = useOpenRecordForm();
  const names = useLiveQuery(readNamesCitedBy, { farmId, plotIds: record.plotIds });
  const withPhotos = useStateWithPhotos(farmId);
  const isLocked = useLockingCampaign('records', record) !== null;
  const isTodayClosed = useIsClosed(farmId, useToday());
  const summary = summaryOfRecord(record, words, names.plots);
  const standing = useLiveQuery(readStandingConfirmations, record);
  // What a closed campaign shows does not follow later rows.
  const confirmations = isLocked ? record.confirmations : standing;

  function repeat(): void {
    // Saving the copy then ends on the list that it shows in, and not on this older record.
    navigation.goBack();
    openForm(type, { farmId, repeatOf: id });
  }

  const footer = (
    <SideBySide>
      <Button
        icon="pencil-outline"
        label={t('common.edit')}
        disabled={isLocked}
        onPress={() => openForm(type, { farmId, recordId: id })}
      />
      <Button icon="repeat" label={t('records.repeat')} disabled={isTodayClosed} onPress={repeat} />
    </SideBySide>
  );

  return (
    <Screen title={t(`terms.recordTypes.${type}`)} footer={footer}>
      <RowGroup>
        <Row
          {...recordLooks[type]}
          title={type === 'treatment' ? namePlots(plotsOf(record, names.plots), words) : summary}
          subtitle={format.day(record.date)}
        >
          <SyncMark state={withPhotos(record).syncState} />
        </Row>
      </RowGroup>
      {record.type === 'grazing' ? (
        <GrazingExit grazing={record} />
      ) : (
        isLocked && <Notice icon="lock-outline" text={t('campaigns.closedRow')} />
      )}
      <RowSyncNotice table="records" rowId={id} />
      <RecordFindings record={record} plots={names.plots} />
      {record.type === 'treatment' && <TreatmentDetails treatment={record} />}
      <Facts facts={factsOfRecord({ ...record, confirmations }, words, names)} />
      <PhotoGallery farmId={farmId} subjectId={id} />
      <HistoryRow table="records" row={record} />
      <DeleteButton
        title={t('records.deleteTitle')}
        text={t('records.deleteText', { summary, day: format.day(record.date) })}
        disabled={isLocked}
        onDelete={() => deleteRow(local, 'records', record)}
      />
    </Screen>
  );
}
