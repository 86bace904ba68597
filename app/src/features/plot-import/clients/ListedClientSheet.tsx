import type { ClientDecision, PlannedClient } from '@notebook/domain/client-lists/planClient';
import type { Farm } from '@notebook/domain/farms/farm';
import type { Plot } from '@notebook/domain/farms/plot';
import { type ReactNode, useState } from 'react';

import { ListedPlotRow } from '../../../components/plot-lists/ListedPlotRow';
import { ListedPlotSheet } from '../../../components/plot-lists/ListedPlotSheet';
import { readPlots } from '../../../database/queries/farms';
import { useFarmQuery } from '../../../database/useLiveQuery';
import { describeDetails } from '../../../describe/clientListWords';
import { joinNames, joinParts } from '../../../describe/recordWords';
import { useWords } from '../../../i18n/useWords';
import type { Database } from '../../../services/databases';
import { Button } from '../../../ui/Button';
import { SelectField } from '../../../ui/fields/SelectField';
import { SwitchField } from '../../../ui/fields/SwitchField';
import { Column } from '../../../ui/layout';
import { List } from '../../../ui/List';
import { Notice } from '../../../ui/Notice';
import { Sheet } from '../../../ui/Sheet';

type Props = {
  planned: PlannedClient;
  /** Those that the client may be said to be. */
  farms: Farm[];
  onDecide(decision: ClientDecision): void;
  onClose(): void;
};

const noFarm = 'new';

/** Which farm a client is, and all that it will save. */
export function ListedClientSheet(props: Props): ReactNode {
  const { planned, onDecide, onClose } = props;
  const { t } = useWords();
  const [openRowId, setOpenRowId] = useState<string | null>(null);
  const { client, match } = planned;
  const plots = useFarmQuery(readPlotsIfAny, 'farm' in match ? match.farm.id : null);
  const opened = planned.plots.find(({ row }) => row.id === openRowId);

  return (
    <>
      <Sheet
        tall
        title={client.name}
        onClose={onClose}
        footer={<Button kind="main" label={t('common.done')} onPress={onClose} />}
      >
        <List
          data={planned.plots}
          keyExtractor={({ row }) => row.id}
          ListHeaderComponent={<ClientDetails {...props} />}
          renderItem={({ item }) => (
            <ListedPlotRow
              planned={item}
              onTick={(ticked) => onDecide({ rows: { [item.row.id]: { ticked } } })}
              onOpen={() => setOpenRowId(item.row.id)}
            />
          )}
        />
      </Sheet>
      {opened && (
        <ListedPlotSheet
          planned={opened}
          plan={planned.plots}
          plots={plots}
          onDecide={(decision) => onDecide({ rows: { [opened.row.id]: decision } })}
          onClose={() => setOpenRowId(null)}
        />
      )}
    </>
  );
}

function ClientDetails({ planned, farms, onDecide }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const { client, match } = planned;
  const farm = 'farm' in match ? match.farm : null;
  const options = farms.map(({ id, name, holderName, holderTaxId }) => ({
    value: id,
    label: name,
    detail: joinParts(holderName, holderTaxId),
  }));
  const parts = [
    {
      icon: 'barn' as const,
      ...planned.details,
      stored: farm,
      listed: { ...client.details, name: client.name },
    },
    ...planned.people.map((person) => ({ icon: 'account-outline' as const, ...person })),
    ...planned.machines.map((machine) => ({ icon: 'tractor' as const, ...machine })),
  ];

  return (
    <Column padded gap="medium">
      {client.isWaiting && <Notice tone="warning" text={t('clientImport.answerFirst')} />}
      {farms.length > 0 && (
        <SelectField
          label={t('clientImport.whichFarm')}
          options={[{ value: noFarm, label: t('clientImport.newFarm') }, ...options]}
          value={match.kind === 'doubt' ? null : (farm?.id ?? noFarm)}
          onChange={(id) => onDecide({ farmId: id === noFarm ? null : id, replaces: false })}
        />
      )}
      {planned.unlisted.length > 0 && (
        <Notice
          tone="warning"
          title={t('clientImport.unlisted', { count: planned.unlisted.length })}
          text={t('clientImport.unlistedText', {
            names: joinNames(planned.unlisted.map(({ name }) => name)),
          })}
        />
      )}
      {planned.differs && (
        <SwitchField
          label={t('plotImport.replaces')}
          hint={t('clientImport.replacesHint')}
          value={planned.replaces}
          onChange={(replaces) => onDecide({ replaces })}
        />
      )}
      {parts.map(({ icon, stored, listed: { name, ...listed }, changes, differences }, index) => {
        const saved = describeDetails(stored ? changes : listed, words, stored ?? {});
        const kept = describeDetails(differences, words, stored ?? {});
        const state = stored === null ? 'new' : saved.length > 0 ? 'changed' : 'unchanged';
        const lines = [
          ...saved,
          ...(kept.length > 0 ? [`${t('clientImport.differs')}:`, ...kept] : []),
        ];
        return (
          <Notice
            key={index}
            icon={icon}
            tone={state === 'unchanged' ? 'neutral' : 'good'}
            title={stored?.name ?? name}
            text={[t(`clientImport.states.${state}`), ...lines].join('\n')}
          />
        );
      })}
    </Column>
  );
}

function readPlotsIfAny(db: Database, farmId: string | null): Plot[] {
  return farmId === null ? [] : readPlots(db, farmId);
}
