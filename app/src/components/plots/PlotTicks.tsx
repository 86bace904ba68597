import { plantingOn, type Plot } from '@notebook/domain/farms/plot';
import type { Day } from '@notebook/domain/values/day';
import { matchesSearch } from '@notebook/domain/values/text';
import { type ReactNode, useState } from 'react';

import { hasOutlines } from '../../database/queries/outlines';
import { useFarmQuery } from '../../database/useLiveQuery';
import { describePlanting } from '../../describe/plotWords';
import { useWords } from '../../i18n/useWords';
import { toggled } from '../../ui/fields/options';
import { mostWithoutSearch } from '../../ui/fields/OptionSheet';
import { SearchField } from '../../ui/fields/SearchField';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { PlotOutline } from './PlotOutline';

type Props = {
  farmId: string;
  plots: Plot[];
  /** Each plot shows the crop that it has on this day. */
  day: Day;
  value: string[];
  onChange(plotIds: string[]): void;
  header?: ReactNode;
  /** Between the search and the plots. */
  chips?: ReactNode;
};

/** Fills its parent with plots to tick. */
export function PlotTicks(props: Props): ReactNode {
  const { farmId, plots, day, value, onChange, header, chips } = props;
  const isMapped = useFarmQuery(hasOutlines, farmId);
  const words = useWords();
  const [search, setSearch] = useState('');
  const hasSearch = plots.length > mostWithoutSearch;
  const describe = (plot: Plot) => describePlanting(plantingOn(plot, day), words);

  return (
    <List
      data={plots.filter((plot) => matchesSearch(`${plot.name} ${describe(plot)}`, search))}
      keyExtractor={(plot) => plot.id}
      extraData={value}
      ListHeaderComponent={
        <Column padded={hasSearch || Boolean(header ?? chips)} gap="medium">
          {header}
          {hasSearch && (
            <SearchField label={words.t('plots.search')} value={search} onChange={setSearch} />
          )}
          {chips}
        </Column>
      }
      renderItem={({ item }) => (
        <Row
          picture={isMapped && <PlotOutline plot={item} day={day} />}
          title={item.name}
          subtitle={describe(item)}
          checked={value.includes(item.id)}
          onPress={() => onChange(toggled(value, item.id))}
        />
      )}
    />
  );
}
