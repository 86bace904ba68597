import { matchesSearch } from '@notebook/domain/values/text';
import { type ReactNode, useState } from 'react';

import { useUser } from '../../api/signedIn';
import { FailureNotice } from '../../components/FailureNotice';
import { GoneScreen } from '../../components/GoneScreen';
import { readShareableFarms } from '../../database/queries/members';
import { useLiveQuery } from '../../database/useLiveQuery';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { Button } from '../../ui/Button';
import { SearchField } from '../../ui/fields/SearchField';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useSharing, useTeam } from './useTeam';

const stateTones = { agreed: 'good', asked: 'neutral', declined: 'warning' } as const;

export function ShareClientsScreen({ navigation }: ScreenPropsOf<'ShareClients'>): ReactNode {
  const { t } = useWords();
  const team = useTeam().data?.team;
  const farms = useLiveQuery(readShareableFarms, useUser().id);
  const sharing = useSharing();
  const [search, setSearch] = useState('');
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  if (!team) return <GoneScreen />;

  const states = new Map(team.shares.map(({ farmId, state }) => [farmId, state]));
  const isOffered = (id: string) => states.has(id) && states.get(id) !== 'declined';
  const isTicked = (id: string) => ticks[id] ?? isOffered(id);
  const changed = Object.keys(ticks).filter((id) => isTicked(id) !== isOffered(id));
  const save = () =>
    sharing.mutate(
      { share: changed.filter(isTicked), unshare: changed.filter(isOffered) },
      { onSuccess: () => navigation.goBack() },
    );

  const footer = (
    <>
      <FailureNotice error={sharing.error} />
      <Button
        kind="main"
        label={t('common.save')}
        disabled={changed.length === 0}
        busy={sharing.isPending}
        onPress={save}
      />
    </>
  );

  return (
    <Screen title={t('teams.choose')} scrolls={false} footer={footer}>
      <List
        data={farms.filter(({ name, holderName }) =>
          matchesSearch(`${name} ${holderName}`, search),
        )}
        keyExtractor={({ id }) => id}
        extraData={[ticks, team]}
        ListHeaderComponent={
          <Column padded gap="medium">
            <Text kind="small">{t('teams.shareText')}</Text>
            <SearchField label={t('common.search')} value={search} onChange={setSearch} />
          </Column>
        }
        renderItem={({ item: { id, name, holderName } }) => {
          const state = states.get(id);
          return (
            <Row
              title={name}
              subtitle={holderName}
              checked={isTicked(id)}
              onPress={() => setTicks((last) => ({ ...last, [id]: !isTicked(id) }))}
            >
              {state && (
                <Text kind="small" tone={stateTones[state]}>
                  {t(`teams.states.${state}`)}
                </Text>
              )}
            </Row>
          );
        }}
      />
    </Screen>
  );
}
