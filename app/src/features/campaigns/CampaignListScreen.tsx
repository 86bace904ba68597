import { isMisnamed } from '@notebook/domain/farms/campaign';
import type { ReactNode } from 'react';

import { useMembers } from '../../components/farms/useMembers';
import { readCampaignsKept } from '../../database/queries/campaigns';
import { useFarmQuery } from '../../database/useLiveQuery';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { useToday } from '../../services/useToday';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { Wrap } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Tag } from '../../ui/Tag';
import { CampaignActions } from './CampaignActions';

export function CampaignListScreen({
  route,
  navigation,
}: ScreenPropsOf<'CampaignList'>): ReactNode {
  const { farmId, campaignId } = route.params;
  const { t, format } = useWords();
  const campaigns = useFarmQuery(readCampaignsKept, farmId, useToday());
  const { may } = useMembers(farmId);

  return (
    <Screen
      title={t('campaigns.title')}
      footer={
        may('write:campaigns') && (
          <Button
            kind="main"
            icon="plus"
            label={t('campaigns.new')}
            onPress={() => navigation.navigate('CampaignForm', { farmId })}
          />
        )
      }
    >
      {campaigns.map((campaign) => (
        <RowGroup key={campaign.id}>
          <Row
            title={t('campaigns.named', { year: campaign.year })}
            subtitle={`${format.day(campaign.start)} – ${format.day(campaign.end)}`}
            onPress={() =>
              navigation.popTo('FarmHome', { farmId, campaignId: campaign.id, screen: 'Records' })
            }
          >
            <Wrap gap="tiny">
              {campaign.id === campaignId && (
                <Tag tone="good" icon="check" label={t('campaigns.shown')} />
              )}
              {campaign.status === 'closed' && (
                <Tag icon="lock-outline" label={t('campaigns.closed')} />
              )}
              {isMisnamed(campaign) && (
                <Tag tone="warning" icon="alert-outline" label={t('campaigns.misnamed')} />
              )}
            </Wrap>
          </Row>
          <CampaignActions campaign={campaign} />
        </RowGroup>
      ))}
    </Screen>
  );
}
