import { recordTypes } from '@notebook/domain/records/record';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { readPlotNames, readPlots } from '../../database/queries/farms';
import type { TimelineFilter } from '../../database/queries/timeline';
import { useFarmQuery, useLiveQuery } from '../../database/useLiveQuery';
import { useWords } from '../../i18n/useWords';
import { IconButton } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { type Option, optionsOf } from '../../ui/fields/options';
import { OptionSheet } from '../../ui/fields/OptionSheet';
import { SearchField } from '../../ui/fields/SearchField';
import { Wrap } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useIsTextLarge } from '../../ui/useIsTextLarge';

type Props = {
  farmId: string;
  filter: TimelineFilter;
  onChange(filter: TimelineFilter): void;
  /** Null while the search field is put away. */
  search: string | null;
  onSearch(search: string | null): void;
};

export function TimelineFilters({ farmId, filter, onChange, search, onSearch }: Props): ReactNode {
  const { t } = useWords();
  const isTextLarge = useIsTextLarge();
  const [open, setOpen] = useState<keyof TimelineFilter | null>(null);
  const [plot] = useLiveQuery(readPlotNames, filter.plotId ? [filter.plotId] : []);

  function pick(changes: TimelineFilter): void {
    setOpen(null);
    onChange({ ...filter, ...changes });
  }

  return (
    <View style={styles.filters}>
      {search !== null && (
        <View style={styles.search}>
          <IconButton
            icon="arrow-left"
            label={t('jobs.closeSearch')}
            onPress={() => onSearch(null)}
          />
          <View style={styles.field}>
            <SearchField
              autoFocus
              label={t('jobs.searchHint')}
              value={search}
              onChange={onSearch}
            />
          </View>
        </View>
      )}
      <Wrap>
        {!isTextLarge && (
          <Text kind="title" role="heading" style={styles.title}>
            {t('farms.tabs.records')}
          </Text>
        )}
        <Chip
          label={filter.type ? t(`terms.recordTypes.${filter.type}`) : t('records.type')}
          selected={filter.type !== undefined}
          onPress={() => setOpen('type')}
        />
        <Chip
          label={plot?.name ?? t('terms.plot')}
          selected={plot !== undefined}
          onPress={() => setOpen('plotId')}
        />
        {search === null && (
          <IconButton icon="magnify" label={t('jobs.search')} onPress={() => onSearch('')} />
        )}
      </Wrap>
      {open === 'type' && (
        <FilterSheet
          title={t('records.type')}
          allLabel={t('records.allTypes')}
          options={optionsOf(recordTypes, (type) => t(`terms.recordTypes.${type}`))}
          value={filter.type}
          onPick={(type) => pick({ type })}
        />
      )}
      {open === 'plotId' && (
        <PlotSheet farmId={farmId} value={filter.plotId} onPick={(plotId) => pick({ plotId })} />
      )}
    </View>
  );
}

/** No value means all. */
type Choice<Value> = { value: Value | undefined; onPick(value: Value | undefined): void };

function PlotSheet({ farmId, ...choice }: Choice<string> & { farmId: string }): ReactNode {
  const { t } = useWords();
  const plots = useFarmQuery(readPlots, farmId);
  return (
    <FilterSheet
      {...choice}
      title={t('terms.plot')}
      allLabel={t('records.allPlots')}
      options={plots.map(({ id, name }) => ({ value: id, label: name }))}
    />
  );
}

type SheetProps<Value> = Choice<Value> & {
  title: string;
  allLabel: string;
  options: Option<Value>[];
};

function FilterSheet<Value extends string>(props: SheetProps<Value>): ReactNode {
  const { title, allLabel, options, value, onPick } = props;
  return (
    <OptionSheet<Value | ''>
      title={title}
      options={[{ value: '', label: allLabel }, ...options]}
      value={value ?? ''}
      onPick={(picked) => onPick(picked === '' ? undefined : picked)}
      onClose={() => onPick(value)}
    />
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: space.large },
  title: { flexGrow: 1 },
  search: { flexDirection: 'row', paddingVertical: space.small },
  field: { flex: 1 },
});
