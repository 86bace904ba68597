import { matchesSearch } from '@notebook/domain/values/text';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, type RefObject, useState } from 'react';

import { useWords } from '../../i18n/useWords';
import { mostWithoutSearch } from '../../ui/fields/OptionSheet';
import { SearchField } from '../../ui/fields/SearchField';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { Section } from '../../ui/Section';
import { EmptyState } from '../../ui/states';
import { ClientScopeChoice } from '../farms/ClientScopeChoice';
import { ClientRow } from './ClientRow';
import { ClientSheet } from './ClientSheet';
import type { JobForMany } from './jobForMany';
import type { Client, Clients } from './useClients';

export type ClientListRef = RefObject<FlashListRef<Client> | null>;

type Props<Shared> = {
  job: JobForMany<Shared>;
  clients: Clients;
  header: ReactNode;
  listRef: ClientListRef;
};

/** Fills its parent with the clients to tick. Only the rows in sight are checked before Save. */
export function ClientList<Shared>({ job, clients, header, listRef }: Props<Shared>): ReactNode {
  const { t } = useWords();
  const [search, setSearch] = useState('');
  const [openId, setOpenId] = useState<string | null>(null);
  const { all, change } = clients;
  const shown = all.filter(({ name, holderName }) =>
    matchesSearch(`${name} ${holderName}`, search),
  );
  const opened = all.find(({ farmId }) => farmId === openId);

  const isAnyLeft = shown.some(({ state }) => state === 'unticked');
  const tickAll = {
    label: t(isAnyLeft ? 'forMany.tickAll' : 'forMany.untickAll'),
    onPress: () => change(shown, { isTicked: isAnyLeft }),
  };
  const unsavedCount = shown.filter(({ state }) => state !== 'saved').length;

  function open(client: Client): void {
    change([client], { isTicked: true });
    setOpenId(client.farmId);
  }

  return (
    <>
      <List
        ref={listRef}
        data={shown}
        keyExtractor={({ farmId }) => farmId}
        ListHeaderComponent={
          <Column padded gap="medium">
            {header}
            <Section title={t('forMany.clients')} action={unsavedCount > 1 ? tickAll : undefined}>
              <ClientScopeChoice />
              {(all.length > mostWithoutSearch || search !== '') && (
                <SearchField label={t('common.search')} value={search} onChange={setSearch} />
              )}
            </Section>
          </Column>
        }
        ListEmptyComponent={
          <EmptyState
            icon="account-search-outline"
            title={t('forMany.nobody')}
            text={t(search === '' ? 'forMany.nobodyGrows' : 'forMany.nobodyFound')}
          />
        }
        renderItem={({ item }) => (
          <ClientRow
            job={job}
            client={item}
            onToggle={() => change([item], { isTicked: item.state !== 'ticked' })}
            onOpen={() => open(item)}
          />
        )}
      />
      {opened?.entry && (
        <ClientSheet
          job={job}
          name={opened.name}
          entry={opened.entry}
          onChange={(own) => change([opened], { own })}
          onClose={() => setOpenId(null)}
        />
      )}
    </>
  );
}
