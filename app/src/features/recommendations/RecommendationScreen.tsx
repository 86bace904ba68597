import { signerIn } from '@notebook/domain/recommendations/signerOf';
import { groupByJob } from '@notebook/domain/records/job';
import type { ReactNode } from 'react';

import { ClientName } from '../../components/farms/ClientName';
import { useIsClosed } from '../../components/farms/useIsClosed';
import { useMembers } from '../../components/farms/useMembers';
import { useOwnerIdOn } from '../../components/farms/useOwnerIdOn';
import { GoneScreen } from '../../components/GoneScreen';
import { RecordRow } from '../../components/records/RecordRow';
import { RowSyncNotice } from '../../components/sync/RowSyncNotice';
import { ProductRow } from '../../components/treatments/ProductRow';
import { SignedNotice } from '../../components/treatments/SignedNotice';
import { TankLoads } from '../../components/treatments/TankLoads';
import { useLocalData } from '../../database/localData';
import { readRecommendation } from '../../database/queries/advice';
import { readPlots } from '../../database/queries/farms';
import { readLatestRecords, readRecordsCiting } from '../../database/queries/records';
import { useFarmQuery, useLiveQuery, useRow } from '../../database/useLiveQuery';
import { recommendationFacts } from '../../describe/treatmentFacts';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { useToday } from '../../services/useToday';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { Facts } from '../../ui/Facts';
import { SideBySide } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { AuthorTools, DeliveryNotice } from './AuthorTools';
import { DeclineButton, UndoDeclineButton } from './DeclineButtons';
import { SharePdfButton, ShareTextButton } from './ShareButtons';
import { StateTag } from './StateTag';

export function RecommendationScreen({
  route,
  navigation,
}: ScreenPropsOf<'Recommendation'>): ReactNode {
  const { recommendationId } = route.params;
  const words = useWords();
  const { t } = words;
  const recommendation = useLiveQuery(readRecommendation, recommendationId);
  const farmId = recommendation?.farmId ?? '';
  const plots = useFarmQuery(readPlots, farmId);
  const [lastTreatment] = useFarmQuery(readLatestRecords<'treatment'>, farmId, 'treatment', 1);
  const treatments = useLiveQuery(readRecordsCiting, { farmId, anyOf: [recommendationId] });
  const machine = useRow('machines', lastTreatment?.machineId);
  const today = useToday();
  const isTodayClosed = useIsClosed(farmId, today);
  const ownerId = useOwnerIdOn(farmId, recommendation?.from ?? today);
  const { userId } = useLocalData();
  const { may } = useMembers(farmId);
  if (recommendation === null) return <GoneScreen />;

  const isAuthor = recommendation.authorId === userId;
  const isDeclined = recommendation.state === 'declined';
  const mayApply = recommendation.state === 'open' && may('write:records');
  const apply = (adjusts: boolean) =>
    navigation.replace('Treatment', { farmId, recommendationId, adjusts });

  return (
    <Screen
      title={t('records.recommendation')}
      footer={
        mayApply && (
          <Button
            kind="main"
            icon="check"
            label={t('recommendations.confirm')}
            disabled={isTodayClosed}
            onPress={() => apply(false)}
          />
        )
      }
    >
      <RowSyncNotice table="recommendations" rowId={recommendationId} />
      <ClientName farmId={farmId} />
      <StateTag recommendation={recommendation} />
      {isAuthor && <DeliveryNotice recommendation={recommendation} />}
      {isDeclined && (
        <Notice
          title={t('recommendations.declinedBecause')}
          text={recommendation.declinedBecause || t('followUp.noReason')}
        />
      )}
      {isDeclined && may('write:recommendations') && (
        <UndoDeclineButton recommendation={recommendation} />
      )}
      <RowGroup>
        {recommendation.lines.map((line, index) => (
          <ProductRow key={index} line={line} />
        ))}
        {groupByJob(treatments).map((parts) => (
          <RecordRow dated key={parts[0].id} parts={parts} plots={plots} />
        ))}
      </RowGroup>
      <Facts
        facts={recommendationFacts({ ...recommendation, declinedBecause: '' }, words, plots)}
      />
      <TankLoads mix={recommendation} capacityL={machine?.tankCapacityL ?? null} />
      <SignedNotice signer={signerIn(recommendation, ownerId)} />
      {mayApply && (
        <SideBySide>
          <Button
            label={t('recommendations.adjust')}
            disabled={isTodayClosed}
            onPress={() => apply(true)}
          />
          {may('write:recommendations') && <DeclineButton recommendation={recommendation} />}
        </SideBySide>
      )}
      <SideBySide>
        <SharePdfButton label={t('prescription.sharePdf')} ids={[recommendationId]} />
        <ShareTextButton id={recommendationId} />
      </SideBySide>
      {isAuthor && may('recommend') && <AuthorTools recommendation={recommendation} />}
    </Screen>
  );
}
