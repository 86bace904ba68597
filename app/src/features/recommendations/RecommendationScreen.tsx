import type { Recommendation } from '@notebook/domain/recommendations/recommendation';
import { signerIn } from '@notebook/domain/recommendations/signerOf';
import { groupByJob } from '@notebook/domain/records/job';
import { longTextShape } from '@notebook/domain/values/text';
import { type } from 'arktype';
import { type ReactNode, useState } from 'react';

import { useIsClosed } from '../../components/farms/useIsClosed';
import { useLockingCampaign } from '../../components/farms/useLockingCampaign';
import { useMembers } from '../../components/farms/useMembers';
import { useOwnerIdOn } from '../../components/farms/useOwnerIdOn';
import { GoneScreen } from '../../components/GoneScreen';
import { RecordRow } from '../../components/records/RecordRow';
import { DeleteButton } from '../../components/rows/DeleteButton';
import { RowSyncNotice } from '../../components/sync/RowSyncNotice';
import { ProductRow } from '../../components/treatments/ProductRow';
import { SignedNotice } from '../../components/treatments/SignedNotice';
import { TankLoads } from '../../components/treatments/TankLoads';
import { useLocalData } from '../../database/localData';
import { readRecommendation } from '../../database/queries/advice';
import { readPlots } from '../../database/queries/farms';
import { readLatestRecords, readRecordsCiting } from '../../database/queries/records';
import { deleteRow, updateRow } from '../../database/saveRow';
import { useFarmQuery, useLiveQuery, useRow } from '../../database/useLiveQuery';
import { recommendationFacts } from '../../describe/treatmentFacts';
import { SheetForm } from '../../forms/SheetForm';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { useToday } from '../../services/useToday';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { Facts } from '../../ui/Facts';
import { TextField } from '../../ui/fields/TextField';
import { SideBySide } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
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
  if (recommendation === null) return <GoneScreen />;

  const isOpen = recommendation.state === 'open';
  const apply = (adjusts: boolean) =>
    navigation.replace('Treatment', { farmId, recommendationId, adjusts });

  return (
    <Screen
      title={t('records.recommendation')}
      footer={
        isOpen && (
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
      <StateTag recommendation={recommendation} />
      <RowGroup>
        {recommendation.lines.map((line, index) => (
          <ProductRow key={index} line={line} />
        ))}
        {groupByJob(treatments).map((parts) => (
          <RecordRow dated key={parts[0].id} parts={parts} plots={plots} />
        ))}
      </RowGroup>
      <Facts facts={recommendationFacts(recommendation, words, plots)} />
      <TankLoads mix={recommendation} capacityL={machine?.tankCapacityL ?? null} />
      <SignedNotice signer={signerIn(recommendation, ownerId)} />
      {isOpen && (
        <>
          <SideBySide>
            <Button
              label={t('recommendations.adjust')}
              disabled={isTodayClosed}
              onPress={() => apply(true)}
            />
            <DeclineButton recommendation={recommendation} />
          </SideBySide>
          <WithdrawButton recommendation={recommendation} />
        </>
      )}
    </Screen>
  );
}

function DeclineButton({ recommendation }: { recommendation: Recommendation }): ReactNode {
  const { t } = useWords();
  const local = useLocalData();
  const [isOpen, setOpen] = useState(false);
  const label = t('recommendations.decline');

  return (
    <>
      <Button label={label} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <SheetForm
            initial={{ declinedBecause: '' }}
            shape={declineShape}
            submitLabel={label}
            onValid={(answer) =>
              updateRow(local, 'recommendations', recommendation, {
                ...answer,
                state: 'declined',
              })
            }
          >
            {(form) => (
              <TextField
                multiline
                label={t('recommendations.declinedBecause')}
                {...form.field('declinedBecause')}
              />
            )}
          </SheetForm>
        </Sheet>
      )}
    </>
  );
}

const declineShape = type({ declinedBecause: longTextShape });

/** Only for the advisor who wrote it. */
function WithdrawButton({ recommendation }: { recommendation: Recommendation }): ReactNode {
  const { t } = useWords();
  const local = useLocalData();
  const { may } = useMembers(recommendation.farmId);
  const isLocked = useLockingCampaign('recommendations', recommendation) !== null;
  const label = t('recommendations.withdraw');
  if (recommendation.authorId !== local.userId || !may('recommend')) return null;

  return (
    <DeleteButton
      label={label}
      title={label}
      text={t('recommendations.withdrawText')}
      disabled={isLocked}
      onDelete={() => deleteRow(local, 'recommendations', recommendation)}
    />
  );
}
