import { cropName } from '@notebook/domain/crops/crops';
import { plantingOn, type Plot } from '@notebook/domain/farms/plot';
import type { Day } from '@notebook/domain/values/day';
import { matchesSearch } from '@notebook/domain/values/text';
import { type ReactNode, useState } from 'react';

import { describePlanting } from '../../describe/plotWords';
import { useWords } from '../../i18n/useWords';
import { Chip } from '../../ui/Chip';
import { toggled } from '../../ui/fields/options';
import { mostWithoutSearch } from '../../ui/fields/OptionSheet';
import { SearchField } from '../../ui/fields/SearchField';
import { Column, Wrap } from '../../ui/layout';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';

type Props = {
  plots: Plot[];
  /** Each plot shows the crop that it has on this day. */
  day: Day;
  value: string[];
  onChange(plotIds: string[]): void;
  header?: ReactNode;
};

/** Fills its parent with a farm's plots to tick, and a chip that takes all of a crop in one tap. */
export function PlotChecklist({ plots, day, value, onChange, header }: Props): ReactNode {
  const words = useWords();
  const [search, setSearch] = useState('');
  const describe = (plot: Plot) => describePlanting(plantingOn(plot, day), words);

  return (
    <List
      data={plots.filter((plot) => matchesSearch(`${plot.name} ${describe(plot)}`, search))}
      keyExtractor={(plot) => plot.id}
      extraData={value}
      ListHeaderComponent={
        <Column padded gap="medium">
          {header}
          {plots.length > mostWithoutSearch && (
            <SearchField label={words.t('plots.search')} value={search} onChange={setSearch} />
          )}
          <WholeCropChips plots={plots} day={day} value={value} onChange={onChange} />
        </Column>
      }
      renderItem={({ item }) => (
        <Row
          title={item.name}
          subtitle={describe(item)}
          checked={value.includes(item.id)}
          onPress={() => onChange(toggled(value, item.id))}
        />
      )}
    />
  );
}

function WholeCropChips({ plots, day, value, onChange }: Props): ReactNode {
  const { t, language } = useWords();
  const chosen = new Set(value);
  const cropOf = (plot: Plot) => plantingOn(plot, day).crop;
  const groups = [...new Set(plots.map(cropOf))]
    .map((crop) => ({
      crop,
      ids: plots.filter((plot) => cropOf(plot) === crop).map((plot) => plot.id),
    }))
    .filter(({ ids }) => ids.length > 1);
  if (groups.length === 0) return null;

  return (
    <Wrap>
      {groups.map(({ crop, ids }) => {
        const isWhole = ids.every((id) => chosen.has(id));
        const others = value.filter((id) => !ids.includes(id));
        return (
          <Chip
            key={crop}
            role="checkbox"
            icon="checkbox-multiple-outline"
            label={t('plots.wholeCrop', { crop: cropName(crop, language), total: ids.length })}
            selected={isWhole}
            onPress={() => onChange(isWhole ? others : [...others, ...ids])}
          />
        );
      })}
    </Wrap>
  );
}
