import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { describeObstacle } from '../../components/sync/RowSyncNotice';
import { useAskedSync } from '../../components/sync/useAskedSync';
import { isFarmLost } from '../../database/queries/farmSyncs';
import type { StuckWork } from '../../database/queries/stuckWork';
import { readPhotosShowing } from '../../database/queries/unsentPhotos';
import type { UnsentPhoto } from '../../database/tables/unsentPhotos';
import { useFarmQuery, useRow } from '../../database/useLiveQuery';
import { headlineOf } from '../../describe/headlineOf';
import { joinParts } from '../../describe/recordWords';
import { useWords } from '../../i18n/useWords';
import { Chip } from '../../ui/Chip';
import { Column, Wrap } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useDecisions } from './useDecisions';

/** A photo whose row the server has, but not its file. */
export function StuckPhoto({ work, photo }: { work: StuckWork; photo: UnsentPhoto }): ReactNode {
  const { farmId, sha256 } = photo;
  const words = useWords();
  const { t } = words;
  const { navigate } = useNavigation();
  const { share, discard, canDiscard } = useDecisions(work);
  const retry = useAskedSync();
  const obstacle = useFarmQuery(isFarmLost, farmId) ? null : photo.obstacle;
  const [row] = useFarmQuery(readPhotosShowing, farmId, [sha256]);
  const table = row?.subjectTable ?? 'records';
  const subject = useRow(table, row?.subjectId);
  const headline = subject && headlineOf({ table, body: subject }, words);

  function open(id: string): void {
    if (table === 'records') navigate('RecordDetail', { recordId: id });
    else if (table === 'papers') navigate('Paper', { farmId, paperId: id });
    else navigate('Incident', { incidentId: id });
  }

  return (
    <Row
      title={row?.pdfName ?? t('sync.photo')}
      subtitle={headline ? joinParts(headline.title, headline.subtitle) : undefined}
    >
      <Column gap="small">
        <Text kind="small" tone="error">
          {obstacle ? t(`photos.obstacles.${obstacle}`) : describeObstacle(null, words)}
        </Text>
        <Wrap>
          {obstacle && <Chip label={t('common.tryAgain')} onPress={retry} />}
          {subject && <Chip label={t('sync.open')} onPress={() => open(subject.id)} />}
          {photo.obstacle !== 'unreadable' && <Chip label={t('common.share')} onPress={share} />}
          {canDiscard && <Chip label={t('common.discard')} onPress={discard} />}
        </Wrap>
      </Column>
    </Row>
  );
}
