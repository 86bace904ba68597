import { plotsOf } from '@notebook/domain/records/envelope';
import type { Grazing } from '@notebook/domain/records/grazing';
import type { FieldRecord } from '@notebook/domain/records/record';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useIsClosed } from '../../components/farms/useIsClosed';
import { RecordFindings } from '../../components/findings/RecordFindings';
import { GoneScreen } from '../../components/GoneScreen';
import { PhotoGallery } from '../../components/photos/PhotoGallery';
import { useOpenRecordForm } from '../../components/records/useOpenRecordForm';
import { DeleteButton } from '../../components/rows/DeleteButton';
import { HistoryRow } from '../../components/sync/HistoryRow';
import { RowSyncNotice } from '../../components/sync/RowSyncNotice';
import { SyncMark } from '../../components/sync/SyncMark';
import { TreatmentDetails } from '../../components/treatments/TreatmentDetails';
import { useLocalData } from '../../database/localData';
import { readNamesCitedBy } from '../../database/queries/farmNames';
import { deleteWithPhotos } from '../../database/queries/photos';
import { updateRow } from '../../database/saveRow';
import { useLiveQuery, useRow } from '../../database/useLiveQuery';
import { factsOfRecord } from '../../describe/factsOfRecord';
import { namePlots } from '../../describe/plotWords';
import { summaryOfRecord } from '../../describe/summaryOfRecord';
import { useAttempt } from '../../forms/useAttempt';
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
  const isClosed = useIsClosed(farmId, record.date);
  const isTodayClosed = useIsClosed(farmId, useToday());
  const summary = summaryOfRecord(record, words);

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
        disabled={isClosed}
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
          <SyncMark state={record.syncState} />
        </Row>
      </RowGroup>
      {isClosed && <Notice icon="lock-outline" text={t('campaigns.closedRow')} />}
      <RowSyncNotice table="records" rowId={id} />
      <RecordFindings record={record} plots={names.plots} />
      {record.type === 'treatment' && <TreatmentDetails treatment={record} />}
      {record.type === 'grazing' && !isClosed && <EndGrazingButton grazing={record} />}
      <Facts facts={factsOfRecord(record, words, names)} />
      <PhotoGallery farmId={farmId} subjectId={id} />
      <HistoryRow table="records" row={record} />
      <DeleteButton
        title={t('records.deleteTitle')}
        text={t('records.deleteText', { summary, day: format.day(record.date) })}
        disabled={isClosed}
        onDelete={() => deleteWithPhotos(local, 'records', record)}
      />
    </Screen>
  );
}

function EndGrazingButton({ grazing }: { grazing: Grazing }): ReactNode {
  const { t } = useWords();
  const local = useLocalData();
  const today = useToday();
  const attempt = useAttempt();
  if (grazing.endDate !== null || today < grazing.date) return null;

  const end = () => attempt(() => updateRow(local, 'records', grazing, { endDate: today }));
  return <Button icon="gate" label={t('records.endGrazing')} onPress={end} />;
}
