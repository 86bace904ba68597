import type { CampaignBody } from '@notebook/domain/farms/campaign';
import { landOn, plantingOn } from '@notebook/domain/farms/plot';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSigpacPlace } from '../../catalogue/useSigpacPlace';
import { PlotOutlineButton } from '../../components/map/OutlineOffers';
import { HarvestFromTag, useHarvestDays } from '../../components/plots/HarvestFromTag';
import { PlotOutline } from '../../components/plots/PlotOutline';
import { describeGrowing, describePlanting } from '../../describe/plotWords';
import { joinParts } from '../../describe/recordWords';
import { summaryOfRecord } from '../../describe/summaryOfRecord';
import { useWords } from '../../i18n/useWords';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { recordLooks } from '../../ui/recordLooks';
import { Section } from '../../ui/Section';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useIsTextLarge } from '../../ui/useIsTextLarge';
import { CycleCard } from './CycleCard';
import type { PlotPage } from './readPlotPage';
import { YieldChart } from './YieldChart';

type Props = { page: PlotPage; campaign: CampaignBody };

export function PlotOverview({ page: { plot, day, stage, cycles }, campaign }: Props): ReactNode {
  const words = useWords();
  const { t, format } = words;
  const { navigate } = useNavigation();
  const isTextLarge = useIsTextLarge();
  const place = useSigpacPlace()(landOn(plot, day).sigpacRef);
  const planting = plantingOn(plot, day);
  const harvestDay = useHarvestDays(plot.farmId, campaign).get(plot.id);

  return (
    <Column padded>
      <Card>
        <View style={styles.heading}>
          {!isTextLarge && <PlotOutline plot={plot} day={day} size="page" />}
          <View style={styles.words}>
            <Text kind="title">{describePlanting(planting, words)}</Text>
            <Text tone="neutral">{describeGrowing(planting, words)}</Text>
          </View>
        </View>
        <HarvestFromTag day={harvestDay} />
        {place !== '' && (
          <Text kind="small" tone="neutral">
            {place}
          </Text>
        )}
        {stage && (
          <Tag
            tone="good"
            icon={recordLooks.phenology.icon}
            label={joinParts(summaryOfRecord(stage, words, [plot]), format.day(stage.date))}
          />
        )}
        <Button
          icon="history"
          label={t('plotHistory.title')}
          onPress={() => navigate('PlotHistory', { farmId: plot.farmId, plotId: plot.id })}
        />
        <PlotOutlineButton plot={plot} />
      </Card>
      <Section title={t('plotPage.cycles', { count: cycles.length })}>
        {cycles.map((listed) => (
          <CycleCard key={listed.cycle.start} plot={plot} campaign={campaign} listed={listed} />
        ))}
      </Section>
      <YieldChart plot={plot} newestFirst={cycles} />
      <Section title={t('plotPage.records', { year: campaign.year })} />
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.medium },
  words: { flex: 1, gap: space.tiny },
});
