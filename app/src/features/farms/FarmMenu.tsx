import type { Farm } from '@notebook/domain/farms/farm';
import { advisorsAmong } from '@notebook/domain/farms/member';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useMembers } from '../../components/farms/useMembers';
import { hasRecommendations } from '../../database/queries/advice';
import { useFarmQuery } from '../../database/useLiveQuery';
import { joinParts } from '../../describe/recordWords';
import { useWords } from '../../i18n/useWords';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { Shortcuts } from '../../ui/Shortcuts';

/** The farm's tools, and then a panel each for its land, its set-up, what it keeps, and who helps. */
export function FarmMenu({ farm, campaignId }: { farm: Farm; campaignId: string }): ReactNode {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const farmId = farm.id;
  const { may, members } = useMembers(farmId);
  const advisors = advisorsAmong(members);
  const wasAdvised = useFarmQuery(hasRecommendations, farmId);
  const schemes = farm.schemes.map((scheme) => t(`terms.schemes.${scheme}`)).join(', ');

  return (
    <ScrollView>
      <Column padded>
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
              onPress: () => navigate('NotebookCheck', { farmId, campaignId }),
            },
            {
              icon: 'export-variant',
              label: t('farms.export'),
              onPress: () => navigate('Export', { farmId, campaignId }),
            },
          ]}
        />
        <RowGroup>
          <Row
            icon="land-plots"
            title={t('terms.plots')}
            onPress={() => navigate('PlotList', { farmId, campaignId })}
          />
          <Row
            icon="map-outline"
            title={t('farmMap.title')}
            onPress={() => navigate('FarmMap', { farmId, campaignId })}
          />
        </RowGroup>
        <RowGroup>
          <Row
            icon="barn"
            title={t('farms.details')}
            subtitle={
              may('write:farms')
                ? schemes
                : joinParts(farm.holderName, farm.holderTaxId, farm.registryNo, schemes)
            }
            onPress={may('write:farms') ? () => navigate('FarmForm', { farmId }) : undefined}
          />
          <Row
            icon="tractor-variant"
            title={t('crew.title')}
            onPress={() => navigate('Crew', { farmId })}
          />
          <Row
            icon="calendar-range"
            title={t('campaigns.title')}
            onPress={() => navigate('CampaignList', { farmId, campaignId })}
          />
        </RowGroup>
        <RowGroup>
          <Row
            icon="warehouse"
            title={t('store.title')}
            onPress={() => navigate('Store', { farmId })}
          />
          <Row
            icon="folder-outline"
            title={t('papers.title')}
            onPress={() => navigate('Papers', { farmId, campaignId })}
          />
        </RowGroup>
        <RowGroup>
          <Row
            icon="account-tie"
            title={t('access.title')}
            subtitle={advisors.map((advisor) => advisor.displayName).join(', ')}
            onPress={() => navigate('Access', { farmId })}
          />
          {(advisors.length > 0 || wasAdvised) && (
            <Row
              icon="clipboard-text-outline"
              title={t('recommendations.all')}
              onPress={() => navigate('Recommendations', { farmId })}
            />
          )}
          {may('sign') && (
            <Row
              icon="draw-pen"
              title={t('recommendations.toSign')}
              onPress={() => navigate('SignTreatments', { farmId })}
            />
          )}
        </RowGroup>
        {may('delete-farm') && (
          <Button
            kind="plain"
            danger
            label={t('farms.delete')}
            onPress={() => navigate('DeleteFarm', { farmId })}
          />
        )}
      </Column>
    </ScrollView>
  );
}
