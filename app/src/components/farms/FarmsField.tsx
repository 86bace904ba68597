import type { Action } from '@notebook/domain/access/permissions';
import { cropName } from '@notebook/domain/crops/crops';
import type { Farm } from '@notebook/domain/farms/farm';
import { groupBy } from '@notebook/domain/values/groupBy';
import { matchesSearch } from '@notebook/domain/values/text';
import { type ReactNode, useState } from 'react';

import { readCropAreas } from '../../database/queries/cropAreas';
import { readFarms } from '../../database/queries/farms';
import { useLiveQuery } from '../../database/useLiveQuery';
import type { BoundField } from '../../forms/values';
import { useWords } from '../../i18n/useWords';
import { useToday } from '../../services/useToday';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import type { FieldProps } from '../../ui/fields/FieldFrame';
import { toggled } from '../../ui/fields/options';
import { PickBox } from '../../ui/fields/PickBox';
import { SearchField } from '../../ui/fields/SearchField';
import { Column, Wrap } from '../../ui/layout';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { ClientScopeChoice } from './ClientScopeChoice';
import { useClientScope } from './useClientScope';

type Choice = { label: string; farmIds: string[] };

/** Many farms in one tap, by what they grow, or one by one. */
export function FarmsField({
  label,
  value,
  onChange,
  error,
  needs,
}: FieldProps<string[]> & { needs?: Action }): ReactNode {
  const { t, language } = useWords();
  const [isOpen, setOpen] = useState(false);
  const scope = useClientScope(needs);
  const farms = useLiveQuery(readFarms);
  const all = farms.filter(({ id }) => scope.includes(id));
  const ticked = new Set(value);
  const byCrop = groupBy(
    [...useLiveQuery(readCropAreas, useToday()).values()]
      .flat()
      .filter(({ farmId }) => scope.includes(farmId)),
    ({ crop }) => crop,
  );

  const choices: Choice[] = [
    {
      label: t(scope.hasTeamFarms ? 'farms.tickAll' : 'farms.all'),
      farmIds: all.map(({ id }) => id),
    },
    ...[...byCrop].map(([crop, areas]) => ({
      label: cropName(crop, language),
      farmIds: [...new Set(areas.map(({ farmId }) => farmId))],
    })),
  ]
    .filter(({ farmIds }) => farmIds.length > 1)
    .sort((one, other) => other.farmIds.length - one.farmIds.length);

  function chipOf({ label: name, farmIds }: Choice): ReactNode {
    const isWhole = farmIds.every((id) => ticked.has(id));
    const others = () => value.filter((id) => !farmIds.includes(id));
    return (
      <Chip
        key={name}
        role="checkbox"
        label={`${name} (${farmIds.length})`}
        selected={isWhole}
        onPress={() => onChange(isWhole ? others() : [...others(), ...farmIds])}
      />
    );
  }

  return (
    <Column gap="small">
      <PickBox
        label={label}
        error={error}
        icon="chevron-down"
        text={value.length > 0 ? t('farms.count', { count: value.length }) : null}
        onPress={() => setOpen(true)}
      />
      <ClientScopeChoice />
      <Wrap>{choices.map(chipOf)}</Wrap>
      {isOpen && (
        <Sheet tall title={label} onClose={() => setOpen(false)}>
          <FarmChecklist
            all={farms.filter(({ id }) => scope.includes(id) || ticked.has(id))}
            value={value}
            onChange={onChange}
          />
          <Column padded>
            <Button kind="main" label={t('common.done')} onPress={() => setOpen(false)} />
          </Column>
        </Sheet>
      )}
    </Column>
  );
}

function FarmChecklist({
  all,
  value,
  onChange,
}: BoundField<string[]> & { all: Farm[] }): ReactNode {
  const { t } = useWords();
  const [search, setSearch] = useState('');

  return (
    <List
      data={all.filter(({ name, holderName, town }) =>
        matchesSearch(`${name} ${holderName} ${town}`, search),
      )}
      keyExtractor={({ id }) => id}
      extraData={value}
      ListHeaderComponent={
        <Column padded>
          <SearchField label={t('common.search')} value={search} onChange={setSearch} />
        </Column>
      }
      renderItem={({ item }) => (
        <Row
          title={item.name}
          subtitle={item.holderName}
          checked={value.includes(item.id)}
          onPress={() => onChange(toggled(value, item.id))}
        />
      )}
    />
  );
}
