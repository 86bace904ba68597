import { foldText } from '@notebook/domain/values/text';
import { type ReactNode, useState } from 'react';

import { FailureNotice } from '../../components/FailureNotice';
import { useCampaign } from '../../components/farms/useCampaign';
import { GoneScreen } from '../../components/GoneScreen';
import { useRow } from '../../database/useLiveQuery';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/fields/TextField';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useGiveUpFarm } from './useFarmCall';

export function DeleteFarmScreen({ route, navigation }: ScreenPropsOf<'DeleteFarm'>): ReactNode {
  const { farmId } = route.params;
  const { t } = useWords();
  const farm = useRow('farms', farmId);
  const campaign = useCampaign(farmId);
  const deleting = useGiveUpFarm(farmId);
  const [typedName, setTypedName] = useState('');
  if (farm === null) return <GoneScreen />;

  const exportFirst = () => navigation.navigate('Export', { farmId, campaignId: campaign.id });
  const footer = (
    <Button
      kind="main"
      danger
      label={t('access.deleteNow')}
      disabled={foldText(typedName) !== foldText(farm.name)}
      busy={deleting.isPending}
      onPress={() => deleting.mutate({ method: 'DELETE', path: `/farms/${farmId}` })}
    />
  );

  return (
    <Screen title={t('farms.delete')} footer={footer}>
      <Text>{t('access.deleteText', farm)}</Text>
      <Notice
        tone="warning"
        text={t('account.deleteDuty')}
        actions={[{ label: t('access.exportFirst'), onPress: exportFirst }]}
      />
      <TextField
        label={t('access.typeName')}
        autoCorrect={false}
        value={typedName}
        onChange={setTypedName}
      />
      <FailureNotice error={deleting.error} />
    </Screen>
  );
}
