import type { Campaign } from '@notebook/domain/farms/campaign';
import { landOn } from '@notebook/domain/farms/plot';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { HarvestFromTag, useHarvestDays } from '../../components/plots/HarvestFromTag';
import { useFarmQuery } from '../../database/useLiveQuery';
import { describePlotIn } from '../../describe/plotWords';
import { joinParts } from '../../describe/recordWords';
import { useWords } from '../../i18n/useWords';
import { useToday } from '../../services/useToday';
import { Tag } from '../../ui/Tag';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { radius, space, useColors } from '../../ui/theme';
import { useIsTextLarge } from '../../ui/useIsTextLarge';
import { daysShownOf } from './daysShown';
import { readPlotStrip } from './readPlotStrip';

/** The plots side by side, so that sixty take no more height than one. Those that must wait lead. */
export function PlotStrip({ campaign }: { campaign: Campaign }): ReactNode {
  const { farmId, id: campaignId } = campaign;
  const words = useWords();
  const { t, format } = words;
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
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
  const count = t('plots.count', { count: plotCount });
  const area = format.rounded(areaHa, 'ha');
  const allLook = { backgroundColor: colors.primaryContainer, borderColor: colors.primary };
  const look = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };

  return (
    <FlatList
      horizontal
      data={plots}
      extraData={harvestDays}
      keyExtractor={(plot) => plot.id}
      initialNumToRender={4}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.cards}
      ListHeaderComponent={
        <Tappable
          aria-label={t('plots.seeAll')}
          aria-valuetext={joinParts(count, area)}
          onPress={() => navigate('PlotList', { farmId, campaignId })}
          style={[styles.card, styles.all, allLook]}
        >
          <Text kind="label" tone="good">
            {count}
          </Text>
          <Text kind="small" tone="good">
            {area}
          </Text>
        </Tappable>
      }
      renderItem={({ item: plot }) => (
        <Tappable
          onPress={() => navigate('PlotPage', { farmId, plotId: plot.id, campaignId })}
          style={[styles.card, look]}
        >
          <Text kind="label" numberOfLines={isTextLarge ? undefined : 1}>
            {plot.name}
          </Text>
          {harvestDays.has(plot.id) ? (
            <HarvestFromTag day={harvestDays.get(plot.id)} />
          ) : (
            <Text kind="small" tone="neutral">
              {describePlotIn(plot, daysShownOf(campaign, today), words)}
            </Text>
          )}
          {harvestDays.has(plot.id) && landOn(plot, today).archived && (
            <Tag icon="archive-outline" label={t('plots.archived')} />
          )}
        </Tappable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.large },
  cards: { gap: space.tiny, paddingHorizontal: space.large },
  all: { flexGrow: 1 },
  card: {
    maxWidth: 290,
    justifyContent: 'center',
    paddingHorizontal: space.small,
    paddingVertical: space.tiny,
    borderRadius: radius.small,
    borderWidth: 1,
  },
});
