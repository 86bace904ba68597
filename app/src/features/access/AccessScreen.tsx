import { advisorsAmong } from '@notebook/domain/farms/member';
import type { ReactNode } from 'react';

import { FailureNotice } from '../../components/FailureNotice';
import { TeamAccess } from '../../components/farms/TeamAccess';
import { useMembers } from '../../components/farms/useMembers';
import { GoneScreen } from '../../components/GoneScreen';
import { readFarmSync } from '../../database/queries/farmSyncs';
import { useFarmQuery, useRow } from '../../database/useLiveQuery';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useOverlays } from '../../ui/Overlays';
import { Screen } from '../../ui/Screen';
import { Invites } from './Invites';
import { MemberList } from './MemberList';
import { useFarmCall, useGiveUpFarm } from './useFarmCall';

/** "Who has access". Every member may read it, and only the owner changes it. */
export function AccessScreen({ route }: ScreenPropsOf<'Access'>): ReactNode {
  const { farmId } = route.params;
  const { t } = useWords();
  const { confirm } = useOverlays();
  const farm = useRow('farms', farmId);
  const { members, may } = useMembers(farmId);
  const needsReview = useFarmQuery(readFarmSync, farmId)?.advisorsNeedReview;
  const call = useFarmCall();
  const leaving = useGiveUpFarm(farmId);
  if (farm === null) return <GoneScreen />;

  const confirmReviewed = () =>
    call.mutate({ method: 'POST', path: `/farms/${farmId}/advisors-reviewed` });

  async function askToLeave(): Promise<void> {
    const title = t('access.leave');
    if (await confirm({ title, text: t('access.leaveText'), agreeLabel: title, danger: true })) {
      leaving.mutate({ method: 'POST', path: `/farms/${farmId}/leave` });
    }
  }

  return (
    <Screen title={t('access.title')}>
      {needsReview && (
        <Notice
          tone="warning"
          text={t('sync.reviewAccess', farm)}
          actions={[{ label: t('access.reviewed'), onPress: confirmReviewed }]}
        />
      )}
      <FailureNotice error={call.error ?? leaving.error} />
      <TeamAccess farmId={farmId}>
        <MemberList farmId={farmId} />
      </TeamAccess>
      {may('invite') && advisorsAmong(members).length === 0 && (
        <Notice icon="account-tie" title={t('access.none')} text={t('access.noneText')} />
      )}
      {may('invite') && <Invites farm={farm} />}
      {may('leave') && (
        <Button danger label={t('access.leave')} busy={leaving.isPending} onPress={askToLeave} />
      )}
    </Screen>
  );
}
