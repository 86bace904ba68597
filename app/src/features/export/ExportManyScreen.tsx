import { type ReactNode, useState } from 'react';

import { FarmsField } from '../../components/farms/FarmsField';
import { useClientScope } from '../../components/farms/useClientScope';
import { PartialNotice } from '../../components/sync/PartialFarm';
import { readFarms } from '../../database/queries/farms';
import { readFarmSyncs } from '../../database/queries/farmSyncs';
import { useLiveQuery } from '../../database/useLiveQuery';
import { joinNames } from '../../describe/recordWords';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { useToday } from '../../services/useToday';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { ChoiceField } from '../../ui/fields/ChoiceField';
import { optionsOf } from '../../ui/fields/options';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { LoadingState } from '../../ui/states';
import type { ExportRemark } from './exportFarms';
import type { ExportFormat } from './exportFiles';
import { FormatField } from './FormatField';
import { useCampaignYears } from './useCampaignYears';
import { useExportMany } from './useExportMany';

export function ExportManyScreen({ navigation }: ScreenPropsOf<'ExportMany'>): ReactNode {
  const { t } = useWords();
  const all = useLiveQuery(readFarms);
  const campaigns = useCampaignYears(all, useToday());
  const { includes } = useClientScope();
  const [farmIds, setFarmIds] = useState(all.map(({ id }) => id).filter(includes));
  const [chosenYear, setYear] = useState<number | null>(null);
  const year = chosenYear ?? campaigns?.usualYear;
  const [format, setFormat] = useState<ExportFormat>('pdf');
  const { mutate, isPending, isError, data, variables: exported } = useExportMany();
  const remarks = exported?.year === year && exported?.format === format ? data : [];

  const syncs = useLiveQuery(readFarmSyncs);
  const partialIds = syncs.filter(({ isPartial }) => isPartial).map(({ farmId }) => farmId);
  const partial = all.filter(({ id }) => farmIds.includes(id) && partialIds.includes(id));
  const notBegun = syncs.filter(
    ({ farmId, lostName }) => lostName === null && !all.some(({ id }) => id === farmId),
  );
  const downloading = [
    partial.length > 0 &&
      t('exporting.partialFarms', {
        count: partial.length,
        names: joinNames(partial.map(({ name }) => name)),
      }),
    notBegun.length > 0 && t('exporting.absentFarms', { count: notBegun.length }),
  ].filter(Boolean);

  if (campaigns === null || year === undefined)
    return (
      <Screen title={t('exporting.many')}>
        <LoadingState />
      </Screen>
    );

  const start = () => mutate({ farms: all.filter(({ id }) => farmIds.includes(id)), year, format });

  function open({ farm: { id: farmId }, campaignToMend: campaignId }: ExportRemark): void {
    if (campaignId === undefined) navigation.navigate('FarmHome', { farmId });
    else navigation.navigate('NotebookCheck', { farmId, campaignId, forSiex: true });
  }

  return (
    <Screen
      title={t('exporting.many')}
      footer={
        <Button
          kind="main"
          icon="share-variant-outline"
          label={t('exporting.share')}
          busy={isPending}
          disabled={farmIds.length === 0 || partial.length > 0}
          onPress={start}
        />
      }
    >
      {isError && <Notice tone="error" text={t('exporting.failed')} />}
      {downloading.length > 0 && <PartialNotice text={downloading.join(' ')} />}
      <RowGroup>
        {remarks?.map((remark) => (
          <Row
            key={remark.farm.id}
            icon="alert-outline"
            title={remark.farm.name}
            subtitle={remark.text}
            onPress={() => open(remark)}
          />
        ))}
      </RowGroup>
      <ChoiceField
        label={t('exporting.campaign')}
        options={optionsOf(campaigns.years, String)}
        value={year}
        onChange={setYear}
      />
      <FormatField value={format} onChange={setFormat} />
      <FarmsField label={t('farms.title')} value={farmIds} onChange={setFarmIds} />
    </Screen>
  );
}
