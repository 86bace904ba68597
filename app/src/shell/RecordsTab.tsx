import type { Campaign } from '@notebook/domain/farms/campaign';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AddMenu } from '../components/records/AddMenu';
import { SyncNotices } from '../components/sync/SyncNotices';
import { TrapNotices } from '../features/monitoring/TrapNotices';
import { PlotStrip } from '../features/plots/PlotStrip';
import { OpenRecommendations } from '../features/recommendations/OpenRecommendations';
import { Timeline } from '../features/records/Timeline';
import { UnfinishedDrafts } from '../forms/UnfinishedDrafts';
import { useWords } from '../i18n/useWords';
import { Column } from '../ui/layout';
import { Notice } from '../ui/Notice';
import { Shortcuts } from '../ui/Shortcuts';

type Props = { farmId: string; campaign: Campaign };

export function RecordsTab(props: Props): ReactNode {
  return (
    <>
      <Timeline {...props} header={<Overview {...props} />} />
      <AddMenu {...props} />
    </>
  );
}

/** What needs the user first, then the plots, then the farm's tools. */
function Overview({ farmId, campaign }: Props): ReactNode {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const place = { farmId, campaignId: campaign.id };

  return (
    <Column padded gap="medium">
      {campaign.status === 'closed' && (
        <Notice
          icon="lock-outline"
          title={t('campaigns.closedTitle', { year: campaign.year })}
          text={t('campaigns.closedText')}
        />
      )}
      <SyncNotices farmId={farmId} />
      <UnfinishedDrafts farmId={farmId} />
      <OpenRecommendations farmId={farmId} />
      <TrapNotices farmId={farmId} />
      <PlotStrip campaign={campaign} />
      <Shortcuts
        actions={[
          {
            icon: 'chart-line',
            label: t('farms.monitoring'),
            onPress: () => navigate('Monitoring', { farmId }),
          },
          {
            icon: 'clipboard-check-outline',
            label: t('farms.check'),
            onPress: () => navigate('NotebookCheck', place),
          },
          {
            icon: 'export-variant',
            label: t('farms.export'),
            onPress: () => navigate('Export', place),
          },
        ]}
      />
    </Column>
  );
}
