import type { Lot } from '@notebook/domain/notebook/lots';
import { plotIdsIn, plotsOf } from '@notebook/domain/records/envelope';
import { matchesSearch } from '@notebook/domain/values/text';
import { type ReactNode, useState } from 'react';

import { readPlots } from '../../../database/queries/farms';
import { readLots } from '../../../database/queries/lots';
import { useFarmQuery } from '../../../database/useLiveQuery';
import { namePlots } from '../../../describe/plotWords';
import { joinParts } from '../../../describe/recordWords';
import { describeLot, nameLot } from '../../../describe/traceWords';
import { useWords } from '../../../i18n/useWords';
import type { ScreenPropsOf } from '../../../routes';
import { SearchField } from '../../../ui/fields/SearchField';
import { Column } from '../../../ui/layout';
import { List } from '../../../ui/List';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { EmptyState } from '../../../ui/states';

export function LotsScreen({ route, navigation }: ScreenPropsOf<'Lots'>): ReactNode {
  const { farmId } = route.params;
  const words = useWords();
  const { t } = words;
  const [search, setSearch] = useState('');
  const lots = useFarmQuery(readLots, farmId);
  const plots = useFarmQuery(readPlots, farmId);
  const placeOf = ({ tickets }: Lot) =>
    namePlots(plotsOf({ plotIds: plotIdsIn(tickets) }, plots), words);

  return (
    <Screen title={t('trace.find')} scrolls={false}>
      <Column padded>
        <SearchField label={t('trace.search')} value={search} onChange={setSearch} />
      </Column>
      <List
        data={lots.filter((lot) => matchesSearch(searchedTextOf(lot), search))}
        keyExtractor={({ tickets }) => tickets[0].id}
        ListEmptyComponent={
          <EmptyState icon="magnify" title={t('trace.noneFound')} text={t('trace.noneFoundText')} />
        }
        renderItem={({ item }) => (
          <Row
            title={nameLot(item, words)}
            subtitle={joinParts(placeOf(item), describeLot(item, words))}
            onPress={() => navigation.navigate('Trace', { farmId, harvestId: item.tickets[0].id })}
          />
        )}
      />
    </Screen>
  );
}

function searchedTextOf({ name, tickets }: Lot): string {
  return [name, ...tickets.flatMap(({ deliveryNote, buyer }) => [deliveryNote, buyer])].join(' ');
}
