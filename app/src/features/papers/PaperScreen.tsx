import type { FiledPaper } from '@notebook/domain/papers/papersOf';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { OthersEntryNotice } from '../../components/farms/RoleNotices';
import { useIsClosed } from '../../components/farms/useIsClosed';
import { useMembers } from '../../components/farms/useMembers';
import { GoneScreen } from '../../components/GoneScreen';
import { PhotoGallery } from '../../components/photos/PhotoGallery';
import { DeleteButton } from '../../components/rows/DeleteButton';
import { HistoryRow } from '../../components/sync/HistoryRow';
import { RowSyncNotice } from '../../components/sync/RowSyncNotice';
import { SyncMark } from '../../components/sync/SyncMark';
import { useStateWithPhotos } from '../../components/sync/useStateWithPhotos';
import { useLocalData } from '../../database/localData';
import { readPaper } from '../../database/queries/papers';
import { deleteRow } from '../../database/saveRow';
import { useFarmQuery } from '../../database/useLiveQuery';
import { namePaper, nameSubject } from '../../describe/paperWords';
import { fact } from '../../describe/recordWords';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { Facts } from '../../ui/Facts';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';

export function PaperScreen({ route }: ScreenPropsOf<'Paper'>): ReactNode {
  const paper = useFarmQuery(readPaper, route.params.farmId, route.params.paperId);
  return paper ? <PaperDetail paper={paper} /> : <GoneScreen />;
}

function PaperDetail({ paper }: { paper: FiledPaper }): ReactNode {
  const { attachedTo, day, files, ...row } = paper;
  const { id, farmId, kind, title, validUntil } = row;
  const words = useWords();
  const { t, format } = words;
  const local = useLocalData();
  const { navigate } = useNavigation();
  const { mayChange, mayOpen } = useMembers(farmId);
  const mayEdit = mayChange('papers', row);
  const isClosed = useIsClosed(farmId, day);
  const { syncState } = useStateWithPhotos(farmId)(row);
  const name = namePaper(paper, words);
  const subjectName =
    title && attachedTo && attachedTo.table !== 'farms' ? nameSubject(attachedTo, words) : '';

  const footer = mayEdit && (
    <Button
      icon="pencil-outline"
      label={t('common.edit')}
      onPress={() => navigate('PaperForm', { farmId, paperId: id })}
    />
  );

  return (
    <Screen title={t('papers.one')} footer={footer}>
      <RowGroup>
        <Row icon="file-document-outline" title={name} subtitle={subjectName}>
          <SyncMark state={syncState} />
        </Row>
      </RowGroup>
      <RowSyncNotice table="papers" rowId={id} />
      {mayOpen(paper) ? (
        <PhotoGallery farmId={farmId} subjectId={id} />
      ) : (
        <Notice icon="lock-outline" text={t('papers.withheld')} />
      )}
      <Facts
        facts={[
          fact(t('papers.kind'), t(`papers.kinds.${kind}`)),
          fact(t('common.date'), format.day(day)),
          fact(t('papers.validUntil'), validUntil && format.day(validUntil)),
        ]}
      />
      {attachedTo === null && <Notice icon="link-variant-off" text={t('papers.outlived')} />}
      {mayEdit && isClosed && <Notice icon="lock-outline" text={t('papers.closed')} />}
      {mayOpen(paper) && <OthersEntryNotice farmId={farmId} table="papers" rows={[row]} />}
      <HistoryRow table="papers" row={row} />
      {mayEdit && !isClosed && (
        <DeleteButton
          title={t('papers.deleteTitle')}
          text={t('papers.deleteText', { name })}
          onDelete={() => deleteRow(local, 'papers', row)}
        />
      )}
    </Screen>
  );
}
