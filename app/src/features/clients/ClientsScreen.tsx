import { type ReactNode, useState } from 'react';

import { useUser } from '../../api/signedIn';
import { ClientScopeChoice } from '../../components/farms/ClientScopeChoice';
import { useClientScope } from '../../components/farms/useClientScope';
import { usePullToRefresh } from '../../components/sync/usePullToRefresh';
import { useLiveQuery } from '../../database/useLiveQuery';
import { useAttempt } from '../../forms/useAttempt';
import { useWords } from '../../i18n/useWords';
import type { ClientFilter, ScreenPropsOf } from '../../routes';
import { useServices } from '../../services/services';
import { useToday } from '../../services/useToday';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { optionsOf } from '../../ui/fields/options';
import { OptionSheet } from '../../ui/fields/OptionSheet';
import { SearchField } from '../../ui/fields/SearchField';
import { Column, Wrap } from '../../ui/layout';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/Text';
import { chooseClients, clientFilters, type ClientOrder, clientOrders } from './chooseClients';
import { ClientRow } from './ClientRow';
import { ClientSheet } from './ClientSheet';
import { clientsFile } from './clientsWorkbook';
import { type Client, readClients } from './readClients';

/** Every client, with what their notebook lacks. Export and Remind take those in sight. */
export function ClientsScreen({ route, navigation }: ScreenPropsOf<'Clients'>): ReactNode {
  const words = useWords();
  const { t } = words;
  const today = useToday();
  const attempt = useAttempt();
  const { shareSheet } = useServices();
  const scope = useClientScope();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState(route.params.filter ?? null);
  const [order, setOrder] = useState<ClientOrder>(filter === 'expiring' ? 'expiry' : 'lastEntry');
  const [isSorting, setSorting] = useState(false);
  const [openId, setOpenId] = useState<string | null>(null);

  const clients = useLiveQuery(readClients, useUser().id, today).filter(({ farm }) =>
    scope.includes(farm.id),
  );
  const shown = chooseClients(clients, { search, filter, order });
  const behindIds = shown.filter(needsAnything).map(({ farm }) => farm.id);
  const opened = clients.find(({ farm }) => farm.id === openId);
  const reviewCount = clients.filter(({ isUnderReview }) => isUnderReview).length;

  const open = (client: Client) =>
    needsAnything(client)
      ? setOpenId(client.farm.id)
      : navigation.navigate('FarmHome', { farmId: client.farm.id });

  return (
    <Screen
      title={t('clients.title')}
      scrolls={false}
      headerActions={[
        { icon: 'sort', label: t('clients.sort'), onPress: () => setSorting(true) },
        {
          icon: 'export-variant',
          label: t('clients.export'),
          disabled: shown.length === 0,
          onPress: () =>
            attempt(async () => shareSheet.shareFile(await clientsFile(shown, today, words))),
        },
      ]}
      footer={
        behindIds.length > 0 && (
          <Button
            kind="main"
            icon="bell-ring-outline"
            label={t('clients.remindThese', { count: behindIds.length })}
            onPress={() => navigation.navigate('RemindClients', { farmIds: behindIds })}
          />
        )
      }
    >
      <List
        {...usePullToRefresh()}
        data={shown}
        keyExtractor={({ farm }) => farm.id}
        ListHeaderComponent={
          <Column padded gap="small">
            <ClientScopeChoice />
            <SearchField label={t('clients.search')} value={search} onChange={setSearch} />
            <Filters clients={clients} value={filter} onChange={setFilter} />
            {reviewCount > 0 && (
              <Text kind="small" tone="neutral">
                {t('clients.reviewing', { count: reviewCount })}
              </Text>
            )}
          </Column>
        }
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title={t('common.nothingFound')}
            text={t('clients.noneText')}
          />
        }
        renderItem={({ item }) => <ClientRow client={item} onPress={() => open(item)} />}
      />
      {opened && <ClientSheet client={opened} onClose={() => setOpenId(null)} />}
      {isSorting && (
        <OptionSheet
          title={t('clients.sort')}
          options={optionsOf(clientOrders, (option) => t(`clients.orders.${option}`))}
          value={order}
          onPick={(picked) => {
            setOrder(picked);
            setSorting(false);
          }}
          onClose={() => setSorting(false)}
        />
      )}
    </Screen>
  );
}

type FiltersProps = {
  clients: Client[];
  value: ClientFilter | null;
  onChange(filter: ClientFilter | null): void;
};

/** Only those that would find someone. Tapping the chosen one takes it back. */
function Filters({ clients, value, onChange }: FiltersProps): ReactNode {
  const { t } = useWords();
  const counted = (Object.keys(clientFilters) as ClientFilter[])
    .map((filter) => ({ filter, count: clients.filter(clientFilters[filter]).length }))
    .filter(({ filter, count }) => count > 0 || filter === value);

  return (
    <Wrap>
      {counted.map(({ filter, count }) => (
        <Chip
          key={filter}
          role="checkbox"
          label={`${t(`clients.filters.${filter}`)} (${count})`}
          selected={filter === value}
          onPress={() => onChange(filter === value ? null : filter)}
        />
      ))}
    </Wrap>
  );
}

function needsAnything(client: Client): boolean {
  return !client.isPartial && Object.values(clientFilters).some((applies) => applies(client));
}
