import { plantingName } from '@notebook/domain/crops/crops';
import { plantingOn, type Plot } from '@notebook/domain/farms/plot';
import { yearOf } from '@notebook/domain/values/day';
import { type Decimal, toDecimal } from '@notebook/domain/values/decimal';
import type { Period } from '@notebook/domain/values/period';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { useWords } from '../../i18n/useWords';
import { Card } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { radius, space, useColors } from '../../ui/theme';
import type { ListedCycle } from './readPlotPage';

const mostBars = 4;
const barWidth = 60;
/** Leaves room over the tallest bar for its figure. */
const headroom = 1.2;

/** The latest harvested cycles side by side. One alone has nothing to compare with. */
export function YieldChart({
  plot,
  newestFirst,
}: {
  plot: Plot;
  newestFirst: ListedCycle[];
}): ReactNode {
  const { t, format, language } = useWords();
  const colors = useColors();
  const width = useWindowDimensions().width - 4 * space.large;
  const harvested = newestFirst
    .filter(({ harvestKg }) => Number(harvestKg) > 0)
    .slice(0, mostBars)
    .reverse();
  if (harvested.length < 2) return null;

  const whole = (amount: Decimal) => format.exact(toDecimal(Math.round(Number(amount))));
  const columns = harvested.map(({ cycle, harvestKg, yieldKgHa }) => ({
    season: nameSeason(cycle),
    crop: plantingName(plantingOn(plot, cycle.start), language),
    kilos: `${whole(harvestKg)} kg`,
    yieldKgHa,
  }));
  const hasOneCrop = new Set(columns.map(({ crop }) => crop)).size === 1;
  const inWords = columns.map(
    ({ season, crop, kilos, yieldKgHa }) =>
      `${crop} ${season}: ${kilos}, ${whole(yieldKgHa)} kg/ha`,
  );

  const gap = width / columns.length - barWidth;
  const bars = columns.map(({ yieldKgHa }, index) => ({
    value: Number(yieldKgHa),
    frontColor: index === columns.length - 1 ? colors.primary : colors.outline,
    topLabelComponent: () => (
      <Text kind="caption" maxFontSizeMultiplier={1}>
        {whole(yieldKgHa)}
      </Text>
    ),
  }));

  return (
    <Section title={t('plotPage.yields')}>
      <Card>
        <View accessible aria-label={inWords.join('. ')}>
          <View style={{ marginLeft: gap / 2 }}>
            <BarChart
              data={bars}
              animationDuration={0}
              width={width - gap / 2}
              height={110}
              maxValue={headroom * Math.max(...bars.map(({ value }) => value))}
              barWidth={barWidth}
              barBorderTopLeftRadius={radius.small}
              barBorderTopRightRadius={radius.small}
              initialSpacing={0}
              spacing={gap}
              endSpacing={0}
              disablePress
              disableScroll
              hideRules
              hideYAxisText
              yAxisLabelWidth={0}
              yAxisThickness={0}
              xAxisThickness={0}
              xAxisLabelsHeight={0}
            />
          </View>
          {/* The chart's own labels have one line, and cut what does not fit. */}
          <View style={styles.columns}>
            {columns.map(({ season, crop, kilos }, index) => (
              <View key={index} style={styles.column}>
                <Text kind="label" maxFontSizeMultiplier={1} style={styles.centred}>
                  {season}
                </Text>
                <Text
                  kind="caption"
                  tone="neutral"
                  maxFontSizeMultiplier={1}
                  style={styles.centred}
                >
                  {hasOneCrop ? kilos : `${kilos}\n${crop}`}
                </Text>
              </View>
            ))}
          </View>
        </View>
      </Card>
    </Section>
  );
}

/** "2027", or "2026/27" */
function nameSeason({ start, end }: Period): string {
  return yearOf(start) === yearOf(end)
    ? String(yearOf(start))
    : `${yearOf(start)}/${end.slice(2, 4)}`;
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  centred: { textAlign: 'center' },
});
