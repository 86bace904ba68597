import type { ListFile } from '@notebook/domain/api/plotLists';
import { clientTablesOf } from '@notebook/domain/client-lists/clientTables';
import { countPlotRows, listOfClient } from '@notebook/domain/client-lists/listOfClient';
import { matchFarms } from '@notebook/domain/client-lists/matchFarms';
import type { ListedClient } from '@notebook/domain/client-lists/splitClients';
import { type ReactNode, useMemo, useState } from 'react';

import type { ReviewedList } from '../../components/plot-lists/useListReview';
import { useRow } from '../../database/useLiveQuery';
import { joinParts } from '../../describe/recordWords';
import { useWords } from '../../i18n/useWords';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { LoadingState } from '../../ui/states';
import { Tag } from '../../ui/Tag';
import { ClientPreview } from './clients/ClientPreview';
import { ImportPreview } from './ImportPreview';
import { ListScreen } from './ListScreen';
import { useClientSplit } from './useClientSplit';

type Props = { farmId: string; campaignId?: string; list: ListFile; onAnother(): void };

/** Asks whose plots to take when a list has several holders'. Any other goes straight to its preview. */
export function HolderChoice(props: Props): ReactNode {
  const { farmId, list, onAnother } = props;
  const { t } = useWords();
  const farm = useRow('farms', farmId);
  const [chosen, setChosen] = useState<ReviewedList | 'every-client' | null>(null);
  const tables = useMemo(() => clientTablesOf(list.sheets), [list]);
  const split = useClientSplit(tables);

  if (split === null) {
    return (
      <Screen title={t('plots.import')}>
        <LoadingState text={t('clientImport.reading')} />
      </Screen>
    );
  }
  const clients = split.clients.filter((client) => countPlotRows(client) > 0);
  if (chosen === 'every-client') return <ClientPreview list={list} onAnother={onAnother} />;
  if (chosen !== null || clients.length < 2)
    return <ImportPreview {...props} list={chosen ?? list} />;

  const matches = matchFarms(clients, farm ? [farm] : []);
  const isOwn = ({ id }: ListedClient) => matches.get(id)?.kind !== 'new';
  return (
    <ListScreen
      title={t('plots.import')}
      onAnother={onAnother}
      footer={
        <Button label={t('clientImport.eachTheirFarm')} onPress={() => setChosen('every-client')} />
      }
    >
      <List
        data={[...clients.filter(isOwn), ...clients.filter((client) => !isOwn(client))]}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <Column padded>
            <Notice
              tone="warning"
              title={t('clientImport.several', { count: clients.length })}
              text={t('clientImport.severalText', { name: farm?.name ?? '' })}
            />
          </Column>
        }
        renderItem={({ item }) => (
          <Row
            title={item.name}
            subtitle={joinParts(
              item.details.holderTaxId ?? '',
              t('plotImport.rows', { count: countPlotRows(item) }),
            )}
            onPress={() => setChosen({ ...list, ...listOfClient(tables, item) })}
          >
            {isOwn(item) && (
              <Tag icon="link-variant" tone="good" label={t('clientImport.thisHolder')} />
            )}
          </Row>
        )}
        ListFooterComponent={
          <Column padded>
            <Button
              kind="plain"
              label={t('clientImport.allHere')}
              onPress={() => setChosen(list)}
            />
          </Column>
        }
      />
    </ListScreen>
  );
}
