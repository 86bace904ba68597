import { ownerAmong } from '@notebook/domain/farms/member';
import type { ReactNode } from 'react';

import { useMembers } from '../../components/farms/useMembers';
import { GoneScreen } from '../../components/GoneScreen';
import { useRow } from '../../database/useLiveQuery';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/Text';
import { Consequences } from './Consequences';
import { InviteCode } from './InviteCode';
import { InviteFailure } from './InviteFailure';
import { roleIcons } from './roleIcons';
import { useInvites } from './useInvites';

export function HandOverScreen({ route }: ScreenPropsOf<'HandOver'>): ReactNode {
  const { farmId } = route.params;
  const { t } = useWords();
  const farm = useRow('farms', farmId);
  const { members, may } = useMembers(farmId);
  const invites = useInvites(farmId);
  if (farm === null) return <GoneScreen />;

  const title = t('access.handOver.title');
  if (!may('hand-over')) {
    const names = { farm: farm.name, owner: ownerAmong(members)?.displayName };
    return (
      <Screen title={title}>
        <EmptyState
          icon={roleIcons.owner}
          title={t('access.handedOver.title', names)}
          text={t('access.handedOver.toOldOwner')}
        />
      </Screen>
    );
  }

  const codes = invites.open.filter(({ kind }) => kind === 'hand-over');
  const footer = codes.length === 0 && (
    <Button
      kind="main"
      danger
      label={t('access.handOver.start')}
      busy={invites.asked !== null}
      onPress={() => invites.ask({ kind: 'hand-over' })}
    />
  );

  return (
    <Screen title={title} footer={footer}>
      <InviteFailure error={invites.error} />
      {codes.length === 0 && <Notice tone="warning" text={t('access.handOver.warning', farm)} />}
      {codes.map((invite) => (
        <Card key={invite.code}>
          <Text kind="strong">{t('access.handOver.waiting')}</Text>
          <InviteCode
            farmName={farm.name}
            invite={invite}
            isCancelling={invites.isCancelling}
            onCancel={() => invites.cancel(invite)}
          />
        </Card>
      ))}
      <Consequences
        items={[
          { icon: roleIcons.owner, text: t('access.handOver.theyDecide') },
          { icon: roleIcons.advisor, text: t('access.handOver.youStay') },
          { icon: 'undo', text: t('access.handOver.untilAccepted') },
        ]}
      />
    </Screen>
  );
}
