import { areaOn } from '@notebook/domain/farms/plot';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFarmQuery } from '../../database/useLiveQuery';
import { namePlots } from '../../describe/plotWords';
import { joinParts } from '../../describe/recordWords';
import type { Warning } from '../../forms/useWarnings';
import { useWords } from '../../i18n/useWords';
import { IconButton } from '../../ui/Button';
import { amountIn } from '../../ui/fields/numberEntry';
import { Row } from '../../ui/Row';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { space, useColors } from '../../ui/theme';
import type { ClientEntry, JobForMany } from './jobForMany';
import { reviewClient } from './reviewClient';
import type { Client } from './useClients';

type Props<Shared> = { job: JobForMany<Shared>; client: Client; onToggle(): void; onOpen(): void };

export function ClientRow<Shared>({ job, client, onToggle, onOpen }: Props<Shared>): ReactNode {
  const { t } = useWords();
  const colors = useColors();
  const { name, holderName, state, entry } = client;
  const subtitle = holderName === name ? undefined : holderName;

  if (state === 'saved')
    return (
      <Row title={name} subtitle={subtitle}>
        <Tag tone="good" icon="check-circle-outline" label={t('forMany.isSaved')} />
      </Row>
    );

  // The button is beside the tick box, since a screen reader cannot reach one inside it.
  return (
    <View style={[styles.line, { backgroundColor: colors.surface }]}>
      <View style={styles.fill}>
        <Row title={name} subtitle={subtitle} checked={state === 'ticked'} onPress={onToggle}>
          {state === 'ticked' && entry && <ClientSummary job={job} entry={entry} />}
        </Row>
      </View>
      <IconButton
        icon="pencil-outline"
        color={colors.primary}
        label={t('forMany.change', { name })}
        onPress={onOpen}
      />
    </View>
  );
}

function ClientSummary<Shared>({
  job,
  entry,
}: {
  job: JobForMany<Shared>;
  entry: ClientEntry;
}): ReactNode {
  const words = useWords();
  const { t, format } = words;
  const review = useFarmQuery(reviewClient<Shared>, entry.farmId, entry.own, job);
  const { details, plots, person, machine, parts, blocks, warnings } = review;
  const appliesAdvice = parts.some(
    ({ body }) => body.type === 'treatment' && body.recommendationId,
  );
  const areaHa = amountIn(details.areaHa) ?? areaOn(plots, details.date);
  const area = plots.length > 0 ? format.rounded(areaHa, 'ha') : '';
  const isTreatment = job.type === 'treatment';
  const crew = joinParts(
    person?.name ?? (isTreatment ? t('forMany.noApplicator') : ''),
    machine?.name ?? (isTreatment ? t('forMany.noMachine') : ''),
  );

  return (
    <>
      <Text kind="small">{joinParts(format.day(details.date), namePlots(plots, words), area)}</Text>
      {crew !== '' && <Text kind="small">{crew}</Text>}
      {appliesAdvice && <Tag tone="good" icon="check" label={t('forMany.appliesAdvice')} />}
      {titlesOf(blocks).map((title) => (
        <Tag key={title} tone="error" icon="cancel" label={title} />
      ))}
      {titlesOf(warnings).map((title) => (
        <Tag key={title} tone="warning" icon="alert-outline" label={title} />
      ))}
    </>
  );
}

function titlesOf(problems: Warning[]): string[] {
  return [...new Set(problems.map(({ title }) => title))];
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', paddingRight: space.small },
  fill: { flex: 1 },
});
