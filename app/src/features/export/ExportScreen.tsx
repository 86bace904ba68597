import type { CampaignBook } from '@notebook/domain/notebook/campaignBook';
import type { RecordType } from '@notebook/domain/records/record';
import type { LeftOut } from '@notebook/domain/siex/buildSiex';
import { canBeMended } from '@notebook/domain/siex/part';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useMemo, useState } from 'react';

import { usePestCodes } from '../../catalogue/usePestCodes';
import { CheckOffer } from '../../components/findings/CheckOffer';
import { GoneScreen } from '../../components/GoneScreen';
import { PartialFarmScreen } from '../../components/sync/PartialFarm';
import { useLocalData } from '../../database/localData';
import { readCampaignBook } from '../../database/queries/campaignBooks';
import { readCampaignsKept } from '../../database/queries/campaigns';
import { isFarmPartial } from '../../database/queries/farmSyncs';
import { readOutlinesOfBook } from '../../database/queries/outlines';
import { hasStoreBy } from '../../database/queries/stores';
import { useFarmQuery } from '../../database/useLiveQuery';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { useServices } from '../../services/services';
import { useToday } from '../../services/useToday';
import { Button } from '../../ui/Button';
import { ChoiceField } from '../../ui/fields/ChoiceField';
import { optionsOf } from '../../ui/fields/options';
import { SelectField } from '../../ui/fields/SelectField';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { AuditRows } from './AuditRows';
import {
  csvFile,
  csvFiles,
  csvTypesIn,
  type ExportFormat,
  fileStemOf,
  pdfFile,
  siexFile,
  tableCsvFile,
  workbookFile,
} from './exportFiles';
import { FormatField } from './FormatField';
import { NoCodesNotice } from './NoCodesNotice';
import { readCopyState, readSiex } from './readExportState';
import { readStockTables } from './readStockTables';
import { LeftOutRow, SiexSummary } from './SiexSummary';
import { shareZip } from './zipFile';

export function ExportScreen({ route, navigation }: ScreenPropsOf<'Export'>): ReactNode {
  const { farmId, campaignId } = route.params;
  const { t } = useWords();
  const local = useLocalData();
  const { shareSheet, printer } = useServices();
  const [format, setFormat] = useState<ExportFormat>('pdf');
  const [chosenRegister, setRegister] = useState<RecordType | 'store' | 'all'>('treatment');

  const campaigns = useFarmQuery(readCampaignsKept, farmId, useToday());
  const book = useFarmQuery(readCampaignBook, farmId, campaignId);
  const isPartial = useFarmQuery(isFarmPartial, farmId);
  const keepsStore = useFarmQuery(hasStoreBy, farmId, book?.campaign.end ?? '');
  const pestCodes = usePestCodes();
  const registers = [
    ...optionsOf(book ? csvTypesIn(book) : [], (type) => t(`terms.recordTypes.${type}`)),
    ...(keepsStore ? [{ value: 'store' as const, label: t('inStore.balance') }] : []),
    { value: 'all' as const, label: t('exporting.allRegisters') },
  ];
  // The campaign that is chosen next may lack it.
  const register = registers.some(({ value }) => value === chosenRegister)
    ? chosenRegister
    : 'treatment';
  const siex = useMemo(
    () => (book && format === 'siex' ? readSiex(local.db, book, pestCodes) : null),
    [local, book, format, pestCodes],
  );

  async function share(source: CampaignBook): Promise<void> {
    if (siex?.json) return shareSheet.shareFile(siexFile(source, siex.json));
    if (format === 'pdf') {
      const outlines = readOutlinesOfBook(local.db, source);
      const copy = readCopyState(local, farmId);
      return shareSheet.shareFile(await pdfFile(source, copy, printer, outlines));
    }
    if (format === 'csv' && register !== 'all' && register !== 'store')
      return shareSheet.shareFile(csvFile(source, register));

    const store = readStockTables(local.db, source);
    const [balance] = store;
    if (format === 'xlsx') return shareSheet.shareFile(await workbookFile(source, store));
    if (register === 'store' && balance) return shareSheet.shareFile(tableCsvFile(source, balance));

    // The share sheet takes one file at a time.
    return shareZip(shareSheet, fileStemOf(source), async (zip) => {
      for (const file of await csvFiles(source, store)) await zip.add(file);
      return true;
    });
  }

  const sharing = useMutation({ mutationFn: share });
  if (book === null) return <GoneScreen />;
  if (isPartial) return <PartialFarmScreen title={t('farms.export')} />;

  const mend = () => navigation.navigate('NotebookCheck', { farmId, campaignId, forSiex: true });
  const footer = (
    <Button
      kind="main"
      icon="share-variant-outline"
      label={t('exporting.share')}
      busy={sharing.isPending}
      disabled={siex?.json === null}
      onPress={() => sharing.mutate(book)}
    />
  );

  return (
    <Screen title={t('farms.export')} scrolls={false} footer={footer}>
      <List
        data={siex ? mendableFirst(siex.leftOut) : []}
        keyExtractor={({ record }) => record.id}
        renderItem={({ item }) => <LeftOutRow {...item} onMend={mend} />}
        ListHeaderComponent={
          <Column padded>
            {sharing.isError && <Notice tone="error" text={t('exporting.failed')} />}
            <ChoiceField
              label={t('exporting.campaign')}
              options={campaigns.map(({ id, year }) => ({ value: id, label: String(year) }))}
              value={campaignId}
              onChange={(id) => navigation.setParams({ campaignId: id })}
            />
            <FormatField value={format} onChange={setFormat} />
            {format === 'csv' && (
              <SelectField
                label={t('exporting.register')}
                options={registers}
                value={register}
                onChange={setRegister}
              />
            )}
            {siex && <SiexSummary book={book} siex={siex} onMend={mend} />}
            {siex && <NoCodesNotice leftOut={siex.leftOut} />}
            <CheckOffer book={book} campaignId={campaignId} />
            {format !== 'siex' && <AuditRows farmId={farmId} campaignId={campaignId} />}
          </Column>
        }
      />
    </Screen>
  );
}

function mendableFirst(leftOut: LeftOut[]): LeftOut[] {
  return [...leftOut].sort(
    (one, other) => Number(canBeMended(other.lacks)) - Number(canBeMended(one.lacks)),
  );
}
