import { isOverThreshold } from '@notebook/domain/monitoring/catches';
import { countAxis, labelledIndexes } from '@notebook/domain/monitoring/chartScale';
import type { TrapCountBody } from '@notebook/domain/monitoring/trap';
import { type Day, daysBetween } from '@notebook/domain/values/day';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import { useWords } from '../../i18n/useWords';
import { Card } from '../../ui/Card';
import { Wrap } from '../../ui/layout';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { space, typeScale, useColors } from '../../ui/theme';

const axisWidth = 40;
const labelWidth = 56;

/** Counts of one threshold, oldest first, over their real dates and with that threshold as a line. */
export function TrapChart({ counts }: { counts: TrapCountBody[] }): ReactNode {
  const { t, format } = useWords();
  const colors = useColors();
  const width = useWindowDimensions().width - 4 * space.large - axisWidth;
  const threshold = counts[0]?.threshold;
  if (threshold === undefined) return null;

  const positions = positionsOf(
    counts.map(({ date }) => date),
    width - labelWidth,
  );
  const labelled = labelledIndexes(positions, labelWidth);
  const { step, sections } = countAxis(Math.max(threshold, ...counts.map(({ count }) => count)));
  const axisText = { color: colors.onSurfaceVariant, fontSize: typeScale.caption.fontSize };

  const points = counts.map((count, index) => ({
    value: count.count,
    spacing: (positions[index + 1] ?? width - labelWidth / 2) - (positions[index] ?? 0),
    dataPointColor: isOverThreshold(count) ? colors.error : colors.primary,
    dataPointRadius: isOverThreshold(count) ? 7 : 4,
  }));

  return (
    <Card>
      <View accessible aria-label={t('monitoring.chart')}>
        <LineChart
          data={points}
          width={width}
          height={170}
          initialSpacing={labelWidth / 2}
          endSpacing={0}
          disableScroll
          animationDuration={0}
          color={colors.primary}
          thickness={2}
          maxValue={step * sections}
          noOfSections={sections}
          // It would write "20.0" while the counts are all alike.
          showFractionalValues={false}
          yAxisLabelWidth={axisWidth}
          yAxisTextStyle={axisText}
          yAxisThickness={0}
          xAxisColor={colors.outline}
          xAxisLabelsHeight={0}
          rulesType="solid"
          rulesColor={colors.outlineVariant}
          showReferenceLine1
          referenceLine1Position={threshold}
          referenceLine1Config={{ color: colors.error, thickness: 2 }}
        />
        {/* The chart's own labels are as wide as the gap to the next point, which may be a day. */}
        <View style={styles.days}>
          {counts.map(
            ({ date }, index) =>
              labelled.has(index) && (
                <Text
                  key={index}
                  kind="caption"
                  tone="neutral"
                  maxFontSizeMultiplier={1}
                  style={[styles.day, { left: positions[index] }]}
                >
                  {format.shortDay(date)}
                </Text>
              ),
          )}
        </View>
      </View>
      <Wrap gap="tiny">
        <Tag tone="error" icon="minus" label={t('monitoring.thresholdIs', { threshold })} />
        <Tag tone="error" icon="circle" label={t('monitoring.overThreshold')} />
      </Wrap>
    </Card>
  );
}

function positionsOf(days: Day[], width: number): number[] {
  const offsets = days.map((day) => daysBetween(days[0] ?? day, day));
  const span = Math.max(1, ...offsets);
  return offsets.map((offset) => (offset / span) * width);
}

const styles = StyleSheet.create({
  days: { height: typeScale.caption.lineHeight, marginLeft: axisWidth },
  day: { position: 'absolute', width: labelWidth, textAlign: 'center' },
});
