import { matchesSearch } from '@notebook/domain/values/text';
import { type ReactNode, useState } from 'react';

import { useWords } from '../../i18n/useWords';
import { Icon } from '../Icon';
import { Column } from '../layout';
import { List } from '../List';
import { Row } from '../Row';
import { Sheet } from '../Sheet';
import { EmptyState } from '../states';
import { useColors } from '../theme';
import type { Option } from './options';
import { SearchField } from './SearchField';

export const mostWithoutSearch = 9;

type OptionListProps<Value> = {
  /** All of them, or a function that finds them for a search, best first. */
  options: Option<Value>[] | ((search: string) => Option<Value>[]);
  value: Value | null;
  onPick(value: Value, search: string): void;
  /** Docked under the list, for a way out such as "Other crop". */
  renderFooter?(search: string): ReactNode;
  focusesSearch?: boolean;
};

type Props<Value> = OptionListProps<Value> & { title: string; onClose(): void };

export function OptionSheet<Value extends string | number>(props: Props<Value>): ReactNode {
  const { title, onClose, ...list } = props;
  return (
    <Sheet tall title={title} onClose={onClose}>
      <OptionList {...list} />
    </Sheet>
  );
}

function OptionList<Value extends string | number>(props: OptionListProps<Value>): ReactNode {
  const { options, value, onPick, renderFooter, focusesSearch } = props;
  const { t } = useWords();
  const colors = useColors();
  const [search, setSearch] = useState('');
  const isLong = !Array.isArray(options) || options.length > mostWithoutSearch;
  const found = Array.isArray(options)
    ? options.filter((option) => matchesSearch(`${option.label} ${option.detail ?? ''}`, search))
    : options(search);

  return (
    <>
      {isLong && (
        <Column padded>
          <SearchField
            autoFocus={focusesSearch}
            label={t('common.search')}
            value={search}
            onChange={setSearch}
          />
        </Column>
      )}
      <List
        data={found}
        keyExtractor={(option) => String(option.value)}
        ListEmptyComponent={<EmptyState icon="magnify" title={t('common.nothingFound')} />}
        renderItem={({ item }) => (
          <Row
            picture={item.picture}
            title={item.label}
            subtitle={item.detail}
            end={
              <Icon
                name={item.value === value ? 'radiobox-marked' : 'radiobox-blank'}
                color={colors.primary}
              />
            }
            onPress={() => onPick(item.value, search)}
          />
        )}
      />
      {renderFooter && <Column padded>{renderFooter(search)}</Column>}
    </>
  );
}
