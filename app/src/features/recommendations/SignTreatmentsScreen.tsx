import type { Breach } from '@notebook/domain/checks/findings';
import { plotIdsIn } from '@notebook/domain/records/envelope';
import { hasParts } from '@notebook/domain/records/job';
import { type ReactNode, useState } from 'react';

import { CannotSignNotice } from '../../components/treatments/CannotSignNotice';
import { useSigner } from '../../components/treatments/useSigner';
import { useClientScope } from '../../components/farms/useClientScope';
import { useLocalData } from '../../database/localData';
import { readCitedPlots } from '../../database/queries/farms';
import { readFirstUnsignedIds, readUnsignedIds } from '../../database/queries/reviews';
import { readRows } from '../../database/readRows';
import { useFarmQuery, useLiveQuery, useRow } from '../../database/useLiveQuery';
import { describeBreach } from '../../describe/describeBreach';
import { namePlots } from '../../describe/plotWords';
import { joinParts } from '../../describe/recordWords';
import { summaryOfParts } from '../../describe/summaryOfRecord';
import { nameTreatedCrops } from '../../describe/treatmentWords';
import { useLongJob } from '../../forms/useLongJob';
import { useSaveOnce } from '../../forms/useSaveOnce';
import { useWords } from '../../i18n/useWords';
import { readBreachesOf } from '../../review/partialBooks';
import type { ScreenPropsOf } from '../../routes';
import type { Database } from '../../services/databases';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { useOverlays } from '../../ui/Overlays';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { EmptyState } from '../../ui/states';
import { Tag } from '../../ui/Tag';
import { signingAs } from './signTreatment';

const rowsPerPage = 100;

export function SignTreatmentsScreen({
  route,
  navigation,
}: ScreenPropsOf<'SignTreatments'>): ReactNode {
  const { t } = useWords();
  const local = useLocalData();
  const saveOnce = useSaveOnce();
  const signer = useSigner();
  const { hiddenIds } = useClientScope('sign');
  const { farmId } = route.params;
  const leftOut = farmId ? [] : hiddenIds;
  const [limit, setLimit] = useState(rowsPerPage);
  const unsigned = useFarmQuery(readUnsignedIds, farmId, leftOut);
  const listed = useFarmQuery(readFirstUnsignedIds, farmId, leftOut, limit);
  const job = useLongJob();
  const { toast } = useOverlays();
  const [ticked, setTicked] = useState<string[]>([]);
  const tickedIds = new Set(ticked);
  const chosen = unsigned.map((ids) => ids.filter((id) => tickedIds.has(id))).filter(hasParts);
  const isAll = unsigned.every((ids) => ids.every((id) => tickedIds.has(id)));

  function toggle(ofJob: string[]): void {
    const others = ticked.filter((id) => !ofJob.includes(id));
    setTicked(ofJob.every((id) => tickedIds.has(id)) ? others : [...others, ...ofJob]);
  }

  async function sign(): Promise<boolean> {
    if (signer === null) return false;
    const title = t('recommendations.signing');
    const signOne = signingAs(local, signer);
    const { done, stopped } = await job.run(chosen, (ids) => ids.forEach(signOne), { title });
    if (stopped) toast(t('common.stoppedAt', { done, total: chosen.length }));
    // A tapped alert may have opened another screen meanwhile, which Back would close.
    const isLeaving = !stopped && navigation.isFocused();
    if (isLeaving) navigation.goBack();
    return isLeaving;
  }

  const header = (
    <Column padded gap="medium">
      {signer ? (
        <Notice icon="draw-pen" text={t('recommendations.signingAs', signer)} />
      ) : (
        <CannotSignNotice />
      )}
      {unsigned.length > 1 && (
        <Chip
          role="checkbox"
          icon="checkbox-multiple-outline"
          label={t('recommendations.selectAll', { total: unsigned.length })}
          selected={isAll}
          onPress={() => setTicked(isAll ? [] : unsigned.flat())}
        />
      )}
    </Column>
  );
  const footer = (
    <Button
      kind="main"
      icon="draw-pen"
      label={t('recommendations.sign', { count: chosen.length })}
      disabled={signer === null || chosen.length === 0}
      onPress={() => saveOnce(sign)}
    />
  );

  return (
    <Screen title={t('recommendations.toSign')} scrolls={false} footer={footer}>
      <List
        data={listed}
        onEndReached={() => setLimit(listed.flat().length + rowsPerPage)}
        extraData={ticked}
        keyExtractor={String}
        renderItem={({ item }) => (
          <TreatmentTickBox
            ids={item}
            checked={item.every((id) => tickedIds.has(id))}
            onPress={() => toggle(item)}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon="check-all"
            title={t('recommendations.allSigned')}
            text={t('recommendations.allSignedText')}
          />
        }
      />
    </Screen>
  );
}

/** Shows all that the signature covers, and any breach, so that nothing is signed unseen. */
function TreatmentTickBox({
  ids,
  ...tick
}: {
  /** One treatment, or those of a pass. */
  ids: string[];
  checked: boolean;
  onPress(): void;
}): ReactNode {
  const words = useWords();
  const parts = useLiveQuery(readRows<'records'>, 'records', ids);
  const [treatment] = parts;
  const farm = useRow('farms', treatment?.farmId);
  const plots = useLiveQuery(readCitedPlots, [{ plotIds: plotIdsIn(parts) }]);
  const found = useLiveQuery(readBreachesOfJob, farm?.id ?? '', ids);
  if (treatment === undefined || farm === null) return null;

  const breaches = new Set(found.map((breach) => describeBreach(breach, plots, words).title));
  return (
    <Row
      {...tick}
      title={summaryOfParts(parts, words)}
      subtitle={joinParts(
        words.format.day(treatment.date),
        farm.name,
        namePlots(plots, words),
        parts.length > 1 ? nameTreatedCrops(parts, words) : '',
      )}
    >
      {[...breaches].map((title) => (
        <Tag key={title} tone="error" icon="alert-octagon-outline" label={title} />
      ))}
    </Row>
  );
}

function readBreachesOfJob(db: Database, farmId: string, ids: string[]): Breach[] {
  return ids.flatMap((id) => readBreachesOf(db, farmId, id));
}
