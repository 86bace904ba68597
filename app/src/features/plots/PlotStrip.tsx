import type { Campaign } from '@notebook/domain/farms/campaign';
import { landOn } from '@notebook/domain/farms/plot';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { HarvestFromTag, useHarvestDays } from '../../components/plots/HarvestFromTag';
import { useFarmQuery } from '../../database/useLiveQuery';
import { describePlotIn } from '../../describe/plotWords';
import { useWords } from '../../i18n/useWords';
import { useToday } from '../../services/useToday';
import { Section } from '../../ui/Section';
import { Tag } from '../../ui/Tag';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { radius, space, useColors } from '../../ui/theme';
import { daysShownOf } from './daysShown';
import { readPlotStrip } from './readPlotStrip';

/** The plots side by side, so that sixty take no more height than one. Those that must wait lead. */
export function PlotStrip({ campaign }: { campaign: Campaign }): ReactNode {
  const { farmId, id: campaignId } = campaign;
  const words = useWords();
  const { t, format } = words;
  const colors = useColors();
  const { navigate } = useNavigation();
  const today = useToday();
  const harvestDays = useHarvestDays(farmId, campaign);
  const waitingIds = [...harvestDays.keys()].sort();
  const { plotCount, areaHa, plots } = useFarmQuery(
    readPlotStrip,
    farmId,
    { campaign, today },
    waitingIds,
  );
  const look = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };

  return (
    <Section
      title={`${t('plots.count', { count: plotCount })} · ${format.rounded(areaHa, 'ha')}`}
      action={{
        label: t('plots.seeAll'),
        onPress: () => navigate('PlotList', { farmId, campaignId }),
      }}
    >
      <FlatList
        horizontal
        data={plots}
        extraData={harvestDays}
        keyExtractor={(plot) => plot.id}
        initialNumToRender={4}
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.cards}
        renderItem={({ item: plot }) => (
          <Tappable
            onPress={() => navigate('PlotPage', { farmId, plotId: plot.id, campaignId })}
            style={[styles.card, look]}
          >
            <Text kind="strong" numberOfLines={1}>
              {plot.name}
            </Text>
            <Text kind="small" tone="neutral">
              {describePlotIn(plot, daysShownOf(campaign, today), words)}
            </Text>
            <HarvestFromTag day={harvestDays.get(plot.id)} />
            {harvestDays.has(plot.id) && landOn(plot, today).archived && (
              <Tag icon="archive-outline" label={t('plots.archived')} />
            )}
          </Tappable>
        )}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.large },
  cards: { gap: space.small, paddingHorizontal: space.large },
  card: {
    minWidth: 140,
    maxWidth: 290,
    gap: 2,
    padding: space.medium,
    borderRadius: radius.large,
    borderWidth: 1,
  },
});
