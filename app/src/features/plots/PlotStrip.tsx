import { areaOn, plantingOn } from '@notebook/domain/farms/plot';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { readActivePlots } from '../../database/queries/farms';
import { useLiveQuery } from '../../database/useLiveQuery';
import { useWords } from '../../i18n/useWords';
import { Section } from '../../ui/Section';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { radius, space, useColors } from '../../ui/theme';
import { HarvestFromTag, useHarvestDays } from '../../widgets/plots/HarvestFromTag';
import { describePlanting } from '../../widgets/plots/plotWords';
import { useToday } from '../../widgets/useToday';

/** The plots side by side, so that sixty take no more height than one. Those that must wait lead. */
export function PlotStrip({
  farmId,
  campaignId,
}: {
  farmId: string;
  campaignId: string;
}): ReactNode {
  const words = useWords();
  const { t, format } = words;
  const colors = useColors();
  const { navigate } = useNavigation();
  const today = useToday();
  const plots = useLiveQuery(readActivePlots, farmId);
  const harvestDays = useHarvestDays(farmId);
  const waitingFirst = [...plots].sort(
    (one, other) => Number(harvestDays.has(other.id)) - Number(harvestDays.has(one.id)),
  );
  const look = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };

  return (
    <Section
      title={`${t('plots.count', { count: plots.length })} · ${format.rounded(areaOn(plots, today), 'ha')}`}
      action={{
        label: t('plots.seeAll'),
        onPress: () => navigate('PlotList', { farmId, campaignId }),
      }}
    >
      <FlatList
        horizontal
        data={waitingFirst}
        initialNumToRender={4}
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.cards}
        renderItem={({ item }) => (
          <Tappable
            onPress={() => navigate('PlotPage', { farmId, plotId: item.id, campaignId })}
            style={[styles.card, look]}
          >
            <Text kind="strong" numberOfLines={1}>
              {item.name}
            </Text>
            <Text kind="small" tone="neutral">
              {describePlanting(plantingOn(item, today), words)}
            </Text>
            <HarvestFromTag day={harvestDays.get(item.id)} />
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
