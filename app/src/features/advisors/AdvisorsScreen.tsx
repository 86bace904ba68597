import { advisorsAmong, type Member, ownerAmong } from '@notebook/domain/farms/member';
import type { ReactNode } from 'react';

import { useUser } from '../../api/signedIn';
import { FailureNotice } from '../../components/FailureNotice';
import { useMembers } from '../../components/farms/useMembers';
import { GoneScreen } from '../../components/GoneScreen';
import { readFarmSync } from '../../database/queries/farmSyncs';
import { useFarmQuery, useRow } from '../../database/useLiveQuery';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { Button, IconButton } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { useOverlays } from '../../ui/Overlays';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { EmptyState } from '../../ui/states';
import { InviteCode } from './InviteCode';
import { useFarmCall, useGiveUpFarm, useUnlink } from './useFarmCall';

export function AdvisorsScreen({ route }: ScreenPropsOf<'Advisors'>): ReactNode {
  const { farmId } = route.params;
  const { t } = useWords();
  const { confirm } = useOverlays();
  const farm = useRow('farms', farmId);
  const user = useUser();
  const { members, may } = useMembers(farmId);
  const needsReview = useFarmQuery(readFarmSync, farmId)?.advisorsNeedReview;
  const call = useFarmCall();
  const unlinking = useUnlink(farmId);
  const leaving = useGiveUpFarm(farmId);
  if (farm === null) return <GoneScreen />;

  const advisors = advisorsAmong(members);
  const owner = ownerAmong(members);
  const confirmReviewed = () =>
    call.mutate({ method: 'POST', path: `/farms/${farmId}/advisors-reviewed` });

  async function askToUnlink({ userId, displayName: name }: Member): Promise<void> {
    const question = { title: t('advisors.unlinkTitle', { name }), text: t('advisors.unlinkText') };
    if (await confirm({ ...question, agreeLabel: t('advisors.unlink'), danger: true })) {
      unlinking.mutate(userId);
    }
  }

  async function askToLeave(): Promise<void> {
    const title = t('advisors.leave');
    if (await confirm({ title, text: t('advisors.leaveText'), agreeLabel: title, danger: true })) {
      leaving.mutate({ method: 'POST', path: `/farms/${farmId}/leave` });
    }
  }

  return (
    <Screen title={t('farms.advisors')}>
      {needsReview && (
        <Notice
          tone="warning"
          text={t('sync.reviewAdvisors', farm)}
          actions={[{ label: t('advisors.reviewed'), onPress: confirmReviewed }]}
        />
      )}
      <FailureNotice error={call.error ?? unlinking.error ?? leaving.error} />
      {advisors.length === 0 && (
        <EmptyState icon="account-tie" title={t('advisors.none')} text={t('advisors.noneText')} />
      )}
      <RowGroup>
        {owner && owner.userId !== user.id && (
          <Row icon="account" title={owner.displayName} subtitle={t('advisors.owner')} />
        )}
        {advisors.map((advisor) => (
          <Row
            key={advisor.userId}
            icon="account-tie"
            title={advisor.displayName}
            subtitle={t('terms.roles.advisor')}
            end={
              may('unlink') && (
                <IconButton
                  icon="link-off"
                  label={t('advisors.unlink')}
                  disabled={unlinking.isPending}
                  onPress={() => askToUnlink(advisor)}
                />
              )
            }
          />
        ))}
      </RowGroup>
      {may('invite') && (
        // A code is spent by a link and cancelled by an unlink, so either takes it off the screen.
        <Column key={advisors.length}>
          <InviteCode farm={farm} kind="advisor" />
          {may('hand-over') && <InviteCode farm={farm} kind="hand-over" />}
        </Column>
      )}
      {may('leave') && (
        <Button danger label={t('advisors.leave')} busy={leaving.isPending} onPress={askToLeave} />
      )}
    </Screen>
  );
}
