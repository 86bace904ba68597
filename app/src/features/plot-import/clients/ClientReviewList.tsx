import { clientMeanings } from '@notebook/domain/client-lists/clientTables';
import type { PlannedClient } from '@notebook/domain/client-lists/planClient';
import type { Farm } from '@notebook/domain/farms/farm';
import { monthNumbers } from '@notebook/domain/values/day';
import { type ReactNode, useState } from 'react';

import { Fold } from '../../../components/plot-lists/FoldRows';
import { Inset, ReadingRow } from '../../../components/plot-lists/ReadingRow';
import { joinParts } from '../../../describe/recordWords';
import { useWords } from '../../../i18n/useWords';
import { optionsOf } from '../../../ui/fields/options';
import { SelectField } from '../../../ui/fields/SelectField';
import { SwitchField } from '../../../ui/fields/SwitchField';
import { List } from '../../../ui/List';
import { Section } from '../../../ui/Section';
import { type ClientItem, clientItemsOf } from './clientItems';
import { ClientSummary } from './ClientSummary';
import { ListedClientRow } from './ListedClientRow';
import { ListedClientSheet } from './ListedClientSheet';
import type { ClientReview } from './useClientReview';

type Props = { review: ClientReview; plans: PlannedClient[]; farms: Farm[] };

/** How a list of clients was read and what it will save, all of it changeable. */
export function ClientReviewList({ review, plans, farms }: Props): ReactNode {
  const { t, format } = useWords();
  const [unfolded, setUnfolded] = useState<Record<string, boolean>>({});
  const [openId, setOpenId] = useState<string | null>(null);
  const opened = plans.find(({ client }) => client.id === openId);
  const unfold = (key: string, isOpen: boolean) =>
    setUnfolded((old) => ({ ...old, [key]: isOpen }));
  // Or the sheets would fold by themselves as soon as they gave clients.
  const unfoldWithin = (key: string, isOpen: boolean) => {
    if (key !== 'crops' && key !== 'municipalities') unfold('layout', true);
    unfold(key, isOpen);
  };

  function tickAction() {
    const ticked = plans.some((planned) => !planned.ticked);
    const onPress = () => review.decide(plans.map(({ client }) => [client.id, { ticked }]));
    return { label: t(ticked ? 'forMany.tickAll' : 'forMany.untickAll'), onPress };
  }

  function renderItem({ item }: { item: ClientItem }) {
    switch (item.kind) {
      case 'layout':
        return (
          <Fold
            title={t('clientImport.layout')}
            summary={joinParts(
              ...review.sheets.flatMap(({ name, isRead }) => (isRead ? name : [])),
            )}
            isOpen={item.isOpen}
            onPress={() => unfold(item.key, !item.isOpen)}
          />
        );
      case 'startMonth':
        return (
          <Inset>
            <SelectField
              label={t('clientImport.startMonth')}
              options={optionsOf(monthNumbers, format.month)}
              value={review.list.startMonth}
              onChange={review.setStartMonth}
            />
          </Inset>
        );
      case 'replaces':
        return (
          <Inset>
            <SwitchField
              label={t('plotImport.replaces')}
              hint={t('clientImport.replacesAll', { count: item.plans.length })}
              value={item.plans.every(({ replaces }) => replaces)}
              onChange={(replaces) =>
                review.decide(item.plans.map(({ client }) => [client.id, { replaces }]))
              }
            />
          </Inset>
        );
      case 'clientsHeading':
        return (
          <Inset>
            <Section
              title={t('clientImport.sample.clients')}
              action={plans.length > 1 ? tickAction() : undefined}
            />
          </Inset>
        );
      case 'client':
        return (
          <ListedClientRow
            planned={item.planned}
            onTick={(ticked) => review.decide([[item.key, { ticked }]])}
            onOpen={() => setOpenId(item.key)}
          />
        );
      default:
        return (
          <ReadingRow item={item} meanings={clientMeanings} review={review} unfold={unfoldWithin} />
        );
    }
  }

  return (
    <>
      <List
        data={clientItemsOf(review, plans, unfolded)}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        renderItem={renderItem}
        ListHeaderComponent={<ClientSummary review={review} plans={plans} />}
      />
      {opened && (
        <ListedClientSheet
          planned={opened}
          farms={farmsFreeFor(opened, review, farms)}
          onDecide={(decision) => review.decide([[opened.client.id, decision]])}
          onClose={() => setOpenId(null)}
        />
      )}
    </>
  );
}

/** All but those that the user has given to another client, the likely ones first. */
function farmsFreeFor(
  { client, match }: PlannedClient,
  { list }: ClientReview,
  farms: Farm[],
): Farm[] {
  const taken = new Set(
    list.clients.map(({ id }) => (id === client.id ? null : list.decisions[id]?.farmId)),
  );
  const likely = match.kind === 'doubt' ? match.farms : [];
  const all = new Map([...likely, ...farms].map((farm) => [farm.id, farm]));
  return [...all.values()].filter(({ id }) => !taken.has(id));
}
