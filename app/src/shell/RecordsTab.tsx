import type { Campaign } from '@notebook/domain/farms/campaign';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GuestNotice } from '../components/farms/RoleNotices';
import { AddMenu } from '../components/records/AddMenu';
import { SyncNotices } from '../components/sync/SyncNotices';
import { ExpiryReminder } from '../features/crew/ExpiryReminder';
import { TrapReminder } from '../features/monitoring/TrapReminder';
import { PlotStrip } from '../features/plots/PlotStrip';
import { OpenRecommendations } from '../features/recommendations/OpenRecommendations';
import { Timeline } from '../features/records/Timeline';
import { UnfinishedDrafts } from '../forms/UnfinishedDrafts';
import { useWords } from '../i18n/useWords';
import { Notice } from '../ui/Notice';
import { space } from '../ui/theme';

type Props = { farmId: string; campaign: Campaign };

export function RecordsTab(props: Props): ReactNode {
  return (
    <>
      <Timeline {...props} header={<Overview {...props} />} />
      <AddMenu {...props} />
    </>
  );
}

/** What needs the user and then the plots: a line each, to leave room for records. */
function Overview({ farmId, campaign }: Props): ReactNode {
  const { t } = useWords();

  return (
    <View style={styles.overview}>
      {campaign.status === 'closed' && (
        <Notice
          icon="lock-outline"
          title={t('campaigns.closedTitle', { year: campaign.year })}
          text={t('campaigns.closedText')}
        />
      )}
      <GuestNotice farmId={farmId} />
      <SyncNotices farmId={farmId} />
      <UnfinishedDrafts farmId={farmId} />
      <OpenRecommendations farmId={farmId} />
      <TrapReminder farmId={farmId} />
      <ExpiryReminder key={farmId} farmId={farmId} />
      <PlotStrip campaign={campaign} />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: space.tiny, paddingHorizontal: space.large, paddingVertical: space.small },
});
