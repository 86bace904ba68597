import { type ReactNode, useState } from 'react';

import { CannotSignNotice } from '../../components/treatments/CannotSignNotice';
import { useSigner } from '../../components/treatments/useSigner';
import { useClientScope } from '../../components/farms/useClientScope';
import { useLocalData } from '../../database/localData';
import { readCitedPlots } from '../../database/queries/farms';
import { readFirstUnsignedIds, readUnsignedIds } from '../../database/queries/reviews';
import { useFarmQuery, useLiveQuery, useRow } from '../../database/useLiveQuery';
import { describeBreach } from '../../describe/describeBreach';
import { namePlots } from '../../describe/plotWords';
import { joinParts } from '../../describe/recordWords';
import { summaryOfRecord } from '../../describe/summaryOfRecord';
import { useLongJob } from '../../forms/useLongJob';
import { useSaveOnce } from '../../forms/useSaveOnce';
import { useWords } from '../../i18n/useWords';
import { readBreachesOf } from '../../review/partialBooks';
import type { ScreenPropsOf } from '../../routes';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { toggled } from '../../ui/fields/options';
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
  const ids = useFarmQuery(readUnsignedIds, farmId, leftOut);
  const listed = useFarmQuery(readFirstUnsignedIds, farmId, leftOut, limit);
  const job = useLongJob();
  const { toast } = useOverlays();
  const [ticked, setTicked] = useState<string[]>([]);
  const tickedIds = new Set(ticked);
  const chosen = ids.filter((id) => tickedIds.has(id));
  const isAll = chosen.length === ids.length;

  async function sign(): Promise<boolean> {
    if (signer === null) return false;
    const title = t('recommendations.signing');
    const { done, stopped } = await job.run(chosen, signingAs(local, signer), { title });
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
      {ids.length > 1 && (
        <Chip
          role="checkbox"
          icon="checkbox-multiple-outline"
          label={t('recommendations.selectAll', { total: ids.length })}
          selected={isAll}
          onPress={() => setTicked(isAll ? [] : ids)}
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
        onEndReached={() => setLimit(listed.length + rowsPerPage)}
        extraData={ticked}
        keyExtractor={String}
        renderItem={({ item }) => (
          <TreatmentTickBox
            id={item}
            checked={tickedIds.has(item)}
            onPress={() => setTicked(toggled(ticked, item))}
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
  id,
  ...tick
}: {
  id: string;
  checked: boolean;
  onPress(): void;
}): ReactNode {
  const words = useWords();
  const treatment = useRow('records', id);
  const farm = useRow('farms', treatment?.farmId);
  const plots = useLiveQuery(readCitedPlots, [{ plotIds: treatment?.plotIds ?? [] }]);
  const found = useLiveQuery(readBreachesOf, farm?.id ?? '', id);
  if (treatment === null || farm === null) return null;

  return (
    <Row
      {...tick}
      title={summaryOfRecord(treatment, words)}
      subtitle={joinParts(words.format.day(treatment.date), farm.name, namePlots(plots, words))}
    >
      {found.map((breach, index) => (
        <Tag
          key={index}
          tone="error"
          icon="alert-octagon-outline"
          label={describeBreach(breach, plots, words).title}
        />
      ))}
    </Row>
  );
}
