import { plotIdsIn } from '@notebook/domain/records/envelope';
import { hasParts, type Parts } from '@notebook/domain/records/job';
import type { FieldRecord } from '@notebook/domain/records/record';
import { syncStateOfAll } from '@notebook/domain/values/saved';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { OthersEntryNotice } from '../../components/farms/RoleNotices';
import { useIsClosed } from '../../components/farms/useIsClosed';
import { useMembers } from '../../components/farms/useMembers';
import { RecordFindings } from '../../components/findings/RecordFindings';
import { GoneScreen } from '../../components/GoneScreen';
import { RecordPapers } from '../../components/papers/RecordPapers';
import { PhotoGallery } from '../../components/photos/PhotoGallery';
import { describeEntry } from '../../components/records/describeEntry';
import { useOpenRecordForm } from '../../components/records/useOpenRecordForm';
import { DeleteButton } from '../../components/rows/DeleteButton';
import { HistoryRow } from '../../components/sync/HistoryRow';
import { RowSyncNotice } from '../../components/sync/RowSyncNotice';
import { SyncMark } from '../../components/sync/SyncMark';
import { usePartsWithPhotos } from '../../components/sync/useStateWithPhotos';
import { useLocalData } from '../../database/localData';
import { openPartsOf } from '../../database/openParts';
import { readNamesCitedBy } from '../../database/queries/farmNames';
import { readJob } from '../../database/queries/jobs';
import { deleteJob } from '../../database/saveJob';
import { useLiveQuery } from '../../database/useLiveQuery';
import { namePlots } from '../../describe/plotWords';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import type { Database } from '../../services/databases';
import { useToday } from '../../services/useToday';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { SideBySide } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { readStandingConfirmations } from './findNewWarnings';
import { GrazingExit } from './GrazingExit';
import { JobFacts } from './JobFacts';
import { describeCropLeft } from './sowing/describeCropLeft';
import { TicketLists } from './tickets/TicketLists';

export function RecordDetailScreen({ route }: ScreenPropsOf<'RecordDetail'>): ReactNode {
  const parts = useLiveQuery(readJob, route.params.recordId);
  return hasParts(parts) ? <RecordDetail parts={parts} /> : <GoneScreen />;
}

/** What a closed campaign shows does not follow later rows. */
function readAsTheyStand(db: Database, parts: FieldRecord[], openIds: string[]): FieldRecord[] {
  return parts.map((part) =>
    openIds.includes(part.id)
      ? { ...part, confirmations: readStandingConfirmations(db, part) }
      : part,
  );
}

function RecordDetail({ parts }: { parts: Parts<FieldRecord> }): ReactNode {
  const open = useLiveQuery(openPartsOf, parts);
  const record = open[0] ?? parts[0];
  const { id, farmId, type } = record;
  const words = useWords();
  const { t, format } = words;
  const navigation = useNavigation();
  const local = useLocalData();
  const openForm = useOpenRecordForm();
  const names = useLiveQuery(readNamesCitedBy, { farmId, plotIds: plotIdsIn(parts) });
  const withPhotos = usePartsWithPhotos(farmId);
  const standing = useLiveQuery(
    readAsTheyStand,
    parts,
    open.map((part) => part.id),
  );
  const { may, mayChange } = useMembers(farmId);
  const mayEdit = mayChange('records', ...parts);
  const isLocked = open.length === 0;
  const isPartlyLocked = !isLocked && open.length < parts.length;
  const isTodayClosed = useIsClosed(farmId, useToday());
  const { look, title, summary } = describeEntry(parts, words, names.plots);
  const listsProducts = parts.some((part) => part.type === 'treatment');
  const [firstDay = record.date] = parts.map(({ date }) => date).sort();
  const deleteText = t(isPartlyLocked ? 'jobs.deleteRestText' : 'records.deleteText', {
    summary,
    day: format.day(record.date),
  });

  function repeat(): void {
    // Saving the copy then ends on the list that it shows in, and not on this older record.
    navigation.goBack();
    openForm(type, { farmId, repeatOf: id });
  }

  const footer = may('write:records') && (
    <SideBySide alwaysFit>
      {mayEdit && (
        <Button
          icon="pencil-outline"
          label={t('common.edit')}
          disabled={isLocked}
          onPress={() => openForm(type, { farmId, recordId: id })}
        />
      )}
      <Button icon="repeat" label={t('records.repeat')} disabled={isTodayClosed} onPress={repeat} />
    </SideBySide>
  );

  return (
    <Screen title={title} footer={footer}>
      <RowGroup>
        <Row
          {...look}
          title={listsProducts ? namePlots(names.plots, words) : summary}
          subtitle={format.day(firstDay)}
        >
          <SyncMark state={syncStateOfAll(withPhotos(parts))} />
        </Row>
      </RowGroup>
      {record.type === 'grazing' && mayEdit ? (
        <GrazingExit grazing={record} />
      ) : (
        isLocked && <Notice icon="lock-outline" text={t('campaigns.closedRow')} />
      )}
      {isPartlyLocked && <Notice icon="lock-outline" text={t('jobs.partlyClosed')} />}
      {!isLocked && <OthersEntryNotice farmId={farmId} table="records" rows={parts} />}
      <RowSyncNotice table="records" rowId={id} />
      <RecordFindings parts={parts} plots={names.plots} />
      <JobFacts parts={standing} names={names} />
      {type === 'harvest' && (
        <RowGroup>
          <Row
            icon="source-branch"
            title={t('trace.open')}
            subtitle={t('trace.findText')}
            onPress={() => navigation.navigate('Trace', { farmId, harvestId: id })}
          />
        </RowGroup>
      )}
      {type === 'harvest' && <TicketLists {...record} shownId={id} />}
      <PhotoGallery farmId={farmId} subjectId={id} />
      <RecordPapers parts={parts} />
      <HistoryRow table="records" row={record} />
      {mayEdit && (
        <DeleteButton
          title={t('records.deleteTitle')}
          text={`${deleteText} ${describeCropLeft(record, names.plots, words)}`.trim()}
          disabled={isLocked}
          onDelete={() => deleteJob(local, record)}
        />
      )}
    </Screen>
  );
}
