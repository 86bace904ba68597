import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useFarmQuery } from '../../database/useLiveQuery';
import { useWords } from '../../i18n/useWords';
import { Chip } from '../../ui/Chip';
import { space } from '../../ui/theme';
import { type MapView, readTodayViews } from './readPlotStates';

type Props = { farmId: string; value: MapView; onChange(view: MapView): void };

/** What the map's colours tell. */
export function ViewChips({ farmId, value, onChange }: Props): ReactNode {
  const { t } = useWords();
  const views: MapView[] = ['crop', ...useFarmQuery(readTodayViews, farmId)];

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.frame}
      contentContainerStyle={styles.chips}
    >
      {views.map((view) => (
        <Chip
          key={view}
          role="radio"
          label={t(`farmMap.views.${view}`)}
          selected={view === value}
          onPress={() => onChange(view)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.tiny, padding: space.small },
});
