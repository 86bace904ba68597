import { campaignOn } from '@notebook/domain/farms/calendar';
import type { Farm } from '@notebook/domain/farms/farm';
import { stretchKeyOf } from '@notebook/domain/notebook/stretches';
import type { Received, Source, Trace } from '@notebook/domain/notebook/trace';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { GoneScreen } from '../../../components/GoneScreen';
import { PartialFarmScreen } from '../../../components/sync/PartialFarm';
import { useLocalData } from '../../../database/localData';
import { readCalendar } from '../../../database/queries/campaigns';
import { isFarmPartial } from '../../../database/queries/farmSyncs';
import { readTrace } from '../../../database/queries/lots';
import { useFarmQuery, useRow } from '../../../database/useLiveQuery';
import { describeLot, nameLot, verdictOnLot } from '../../../describe/traceWords';
import { useWords } from '../../../i18n/useWords';
import type { ScreenPropsOf } from '../../../routes';
import { useServices } from '../../../services/services';
import { Button } from '../../../ui/Button';
import { RowGroup } from '../../../ui/Card';
import { Column } from '../../../ui/layout';
import { List } from '../../../ui/List';
import { Notice } from '../../../ui/Notice';
import { recordLooks } from '../../../ui/recordLooks';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { traceFile } from './traceFile';
import { intervalLooks, ReceivedRow, SourceHeading } from './TraceRows';

export function TraceScreen({ route, navigation }: ScreenPropsOf<'Trace'>): ReactNode {
  const { farmId, harvestId } = route.params;
  const words = useWords();
  const { t } = words;
  const local = useLocalData();
  const { shareSheet, printer } = useServices();
  const farm = useRow('farms', farmId);
  const trace = useFarmQuery(readTrace, farmId, harvestId);
  const isPartial = useFarmQuery(isFarmPartial, farmId);
  const sharing = useMutation({
    mutationFn: async (shown: { farm: Farm; trace: Trace }) =>
      shareSheet.shareFile(await traceFile({ local, printer }, shown.farm, shown.trace)),
  });
  if (farm === null || trace === null) return <GoneScreen />;
  if (isPartial) return <PartialFarmScreen title={t('trace.title')} />;

  const { lot } = trace;
  const verdict = verdictOnLot(trace, words);

  function openPack(): void {
    const campaignId = campaignOn(readCalendar(local.db, farmId), lot.end).id;
    navigation.navigate('AuditPack', { farmId, campaignId, harvestId });
  }

  const footer = (
    <Button
      kind="main"
      icon="share-variant-outline"
      label={t('trace.share')}
      busy={sharing.isPending}
      onPress={() => sharing.mutate({ farm, trace })}
    />
  );

  return (
    <Screen title={t('trace.title')} scrolls={false} footer={footer}>
      <List
        data={linesOf(trace)}
        keyExtractor={({ key }) => key}
        getItemType={({ received }) => (received ? 'record' : 'heading')}
        ListHeaderComponent={
          <Column padded>
            {sharing.isError && <Notice tone="error" text={t('exporting.failed')} />}
            <RowGroup>
              <Row
                {...recordLooks.harvest}
                title={nameLot(lot, words)}
                subtitle={describeLot(lot, words)}
              />
              <Row icon="folder-zip-outline" title={t('pack.title')} onPress={openPack} />
            </RowGroup>
            <Notice
              {...intervalLooks[verdict.state]}
              title={verdict.text}
              text={t('trace.scope')}
            />
          </Column>
        }
        renderItem={({ item: { source, received } }) =>
          received ? (
            <ReceivedRow
              received={received}
              onPress={() => navigation.push('RecordDetail', { recordId: received.record.id })}
            />
          ) : (
            <SourceHeading source={source} />
          )
        }
      />
    </Screen>
  );
}

type Line = { key: string; source: Source; received?: Received };

/** Newest first under each plot, since the last treatments are those that matter. */
function linesOf({ sources }: Trace): Line[] {
  return sources.flatMap((source) => {
    const key = `${source.plot.id} ${source.cycle.start}`;
    const records = source.received.map((received) => ({
      key: `${key} ${stretchKeyOf(received.record)}`,
      source,
      received,
    }));
    return [{ key, source }, ...records.reverse()];
  });
}
