import { countFindings } from '@notebook/domain/checks/countFindings';
import { type ReactNode, useMemo } from 'react';

import { usePestCodes } from '../../catalogue/usePestCodes';
import { CheckSummary } from '../../components/findings/CheckOffer';
import { GoneScreen } from '../../components/GoneScreen';
import { PartialFarmScreen } from '../../components/sync/PartialFarm';
import { readCampaignBook } from '../../database/queries/campaignBooks';
import { isFarmPartial } from '../../database/queries/farmSyncs';
import { useFarmQuery } from '../../database/useLiveQuery';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { checkPartsOf } from './checkParts';
import { FindingList } from './FindingList';

export function NotebookCheckScreen({
  route,
  navigation,
}: ScreenPropsOf<'NotebookCheck'>): ReactNode {
  const { farmId, campaignId, forSiex } = route.params;
  const { t } = useWords();
  const book = useFarmQuery(readCampaignBook, farmId, campaignId);
  const pestCodes = usePestCodes();
  const parts = useMemo(
    () => book && checkPartsOf(book, pestCodes, forSiex),
    [book, pestCodes, forSiex],
  );
  if (useFarmQuery(isFarmPartial, farmId)) return <PartialFarmScreen title={t('checks.title')} />;
  if (book === null || parts === null) return <GoneScreen />;

  const { year, status } = book.campaign;
  const { inSight, siexOnly } = parts;
  const counts = countFindings(inSight, book.records);
  const campaigns = {
    label: t('checks.seeCampaigns'),
    onPress: () => navigation.navigate('CampaignList', { farmId, campaignId }),
  };

  return (
    <Screen title={t(forSiex ? 'checks.siex.title' : 'checks.title')} scrolls={false}>
      <FindingList book={book} parts={parts}>
        <Column padded gap="medium">
          <Text kind="title">{t('campaigns.named', { year })}</Text>
          {forSiex ? <SiexCount count={counts.gapCount} /> : <CheckSummary counts={counts} />}
          {status === 'closed' && inSight.length + siexOnly.length > 0 && (
            <Notice icon="lock-outline" text={t('checks.closed')} actions={[campaigns]} />
          )}
        </Column>
      </FindingList>
    </Screen>
  );
}

function SiexCount({ count }: { count: number }): ReactNode {
  const { t } = useWords();
  return count > 0 ? (
    <Notice tone="warning" title={t('checks.gapCount', { count })} text={t('checks.siex.scope')} />
  ) : (
    <Notice tone="good" title={t('checks.siex.clean')} text={t('checks.siex.mustSync')} />
  );
}
