import type { Campaign } from '@notebook/domain/farms/campaign';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMembers } from '../../components/farms/useMembers';
import { useLocalData } from '../../database/localData';
import { reopenCampaign } from '../../database/saveCampaigns';
import { useAttempt } from '../../forms/useAttempt';
import { useWords } from '../../i18n/useWords';
import { Button } from '../../ui/Button';
import { space } from '../../ui/theme';

export function CampaignActions({ campaign }: { campaign: Campaign }): ReactNode {
  const { t } = useWords();
  const local = useLocalData();
  const { navigate } = useNavigation();
  const { may } = useMembers(campaign.farmId);
  const attempt = useAttempt();
  const place = { farmId: campaign.farmId, campaignId: campaign.id };
  const isClosed = campaign.status === 'closed';
  if (!may('write:campaigns')) return null;

  return (
    <View style={styles.actions}>
      <Button
        kind="plain"
        icon="pencil-outline"
        label={t('common.edit')}
        disabled={isClosed}
        onPress={() => navigate('CampaignForm', place)}
      />
      {isClosed ? (
        <Button
          kind="plain"
          icon="lock-open-variant-outline"
          label={t('campaigns.reopen')}
          disabled={!may('reopen-campaign')}
          onPress={() => attempt(() => reopenCampaign(local, campaign))}
        />
      ) : (
        <Button
          kind="plain"
          icon="lock-outline"
          label={t('campaigns.close')}
          disabled={!may('close-campaign')}
          onPress={() => navigate('CloseCampaign', place)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: space.small,
  },
});
