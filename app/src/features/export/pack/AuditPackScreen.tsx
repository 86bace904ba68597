import { type ReactNode, useMemo, useState } from 'react';

import { CheckOffer } from '../../../components/findings/CheckOffer';
import { GoneScreen } from '../../../components/GoneScreen';
import { PartialFarmScreen } from '../../../components/sync/PartialFarm';
import { readCampaignBook } from '../../../database/queries/campaignBooks';
import { isFarmPartial } from '../../../database/queries/farmSyncs';
import { useFarmQuery } from '../../../database/useLiveQuery';
import { useWords } from '../../../i18n/useWords';
import type { ScreenPropsOf } from '../../../routes';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { ZipTooLargeError } from '../zipFile';
import { type PackLimit, packOf } from './pack';
import { PackSummary } from './PackSummary';
import { readPackSources } from './readPackSources';
import { type PackChoice, ScopeFields } from './ScopeFields';
import { useSharePack } from './useSharePack';

export function AuditPackScreen({ route }: ScreenPropsOf<'AuditPack'>): ReactNode {
  const { farmId, campaignId, harvestId = null } = route.params;
  const { t } = useWords();
  const [choice, setChoice] = useState<PackChoice>({
    kind: harvestId === null ? 'farm' : 'lot',
    crop: null,
    plotIds: [],
    harvestId,
  });
  const book = useFarmQuery(readCampaignBook, farmId, campaignId);
  const isPartial = useFarmQuery(isFarmPartial, farmId);
  const ofLot = choice.kind === 'lot' ? choice.harvestId : null;
  const sources = useFarmQuery(readPackSources, farmId, campaignId, ofLot);
  const pack = useMemo(() => {
    const limit = limitOf(choice);
    return sources && limit && packOf(sources, limit);
  }, [sources, choice]);
  const { mutate, isPending, error, data: absentCount = 0 } = useSharePack();
  if (book === null) return <GoneScreen />;
  if (isPartial) return <PartialFarmScreen title={t('pack.title')} />;

  const footer = (
    <Button
      kind="main"
      icon="share-variant-outline"
      label={t('pack.share')}
      busy={isPending}
      disabled={pack === null}
      onPress={() => pack && mutate(pack)}
    />
  );

  return (
    <Screen title={t('pack.title')} footer={footer}>
      {error && (
        <Notice
          tone="error"
          text={t(error instanceof ZipTooLargeError ? 'pack.tooLarge' : 'pack.failed')}
        />
      )}
      {absentCount > 0 && <Notice tone="warning" text={t('pack.absent', { count: absentCount })} />}
      <ScopeFields book={book} value={choice} onChange={setChoice} />
      {pack && <PackSummary pack={pack} campaignId={campaignId} />}
      {choice.kind === 'farm' && <CheckOffer book={book} campaignId={campaignId} />}
    </Screen>
  );
}

/** Null until the crop, the plots or the lot is chosen. */
function limitOf({ kind, crop, plotIds, harvestId }: PackChoice): PackLimit | null {
  if (kind === 'crop') return crop === null ? null : { crop };
  if (kind === 'plots') return plotIds.length === 0 ? null : { plotIds };
  return kind === 'lot' && harvestId === null ? null : {};
}
