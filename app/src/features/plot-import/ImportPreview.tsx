import type { ListedPlot, PlotList } from '@notebook/domain/api/plotLists';
import { cropName } from '@notebook/domain/crops/crops';
import { sum } from '@notebook/domain/values/decimal';
import { groupBy } from '@notebook/domain/values/groupBy';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { CropField } from '../../components/crops/CropField';
import { useAddPlots } from '../../components/plots/useAddPlots';
import { readPlots } from '../../database/queries/farms';
import { useFarmQuery } from '../../database/useLiveQuery';
import { joinParts } from '../../describe/recordWords';
import { useSaveOnce } from '../../forms/useSaveOnce';
import { useWords } from '../../i18n/useWords';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { ImportProblems } from './ImportProblems';
import { findFreshPlots, plotFrom } from './listedPlots';

type Props = { farmId: string; campaignId?: string; list: PlotList; onAnother(): void };

/** The plots that the list gives one word for. */
type CropGroup = { cropText: string; crop: string | null; count: number };

export function ImportPreview({ farmId, campaignId, list, onAnother }: Props): ReactNode {
  const { t, format, language } = useWords();
  const navigation = useNavigation();
  const saveOnce = useSaveOnce();
  const addPlots = useAddPlots(farmId, campaignId);
  const [chosenCrops, setChosenCrops] = useState(new Map<string, string>());

  const listed = list.plots.map((plot) => ({
    ...plot,
    crop: chosenCrops.get(plot.cropText) ?? plot.crop,
  }));
  const fresh = findFreshPlots(listed, useFarmQuery(readPlots, farmId));
  const groups = [...groupBy(fresh, ({ cropText }) => cropText)].map(
    ([cropText, plots]): CropGroup => ({
      cropText,
      crop: plots[0]?.crop ?? null,
      count: plots.length,
    }),
  );
  const lacksCrops = groups.some(({ crop }) => crop === null);
  const knownCount = listed.length - fresh.length;

  function save(): boolean {
    addPlots(fresh.map(plotFrom));
    navigation.goBack();
    return true;
  }

  function renderItem({ item }: { item: CropGroup | ListedPlot }) {
    const { crop, cropText } = item;
    if ('count' in item) {
      const label = t(cropText ? 'plotImport.cropFor' : 'plotImport.cropForBlank', {
        text: cropText,
        plots: t('plots.count', { count: item.count }),
      });
      const choose = (chosen: string) => setChosenCrops(new Map(chosenCrops).set(cropText, chosen));
      return (
        <Column padded>
          <CropField
            farmId={farmId}
            label={label}
            value={crop}
            error={crop ? undefined : t('problems.required')}
            onChange={choose}
          />
        </Column>
      );
    }

    return (
      <Row
        title={item.name}
        subtitle={joinParts(
          crop ? cropName(crop, language) : cropText,
          item.variety,
          format.exact(item.areaHa, 'ha'),
          item.sigpacRef,
        )}
      >
        {!fresh.includes(item) && <Tag icon="check" label={t('plotImport.known')} />}
      </Row>
    );
  }

  const footer = (
    <>
      {lacksCrops && (
        <Text kind="small" tone="error">
          {t('plotImport.chooseCrops')}
        </Text>
      )}
      <Button
        kind="main"
        label={t('plotImport.import', { count: fresh.length })}
        disabled={lacksCrops || fresh.length === 0}
        onPress={() => saveOnce(save)}
      />
    </>
  );

  return (
    <Screen title={t('plots.import')} scrolls={false} footer={footer}>
      <List
        data={[...groups, ...listed]}
        getItemType={(item) => ('count' in item ? 'crop' : 'plot')}
        renderItem={renderItem}
        ListHeaderComponent={
          <Column padded gap="medium">
            <Notice
              tone="good"
              title={joinParts(
                t('plotImport.fresh', { count: fresh.length }),
                format.rounded(sum(fresh.map(({ areaHa }) => areaHa)), 'ha'),
              )}
              text={
                knownCount > 0
                  ? t('plotImport.knownCount', { count: knownCount })
                  : t('plotImport.nothingSaved')
              }
              actions={[{ label: t('plotImport.another'), onPress: onAnother }]}
            />
            <ImportProblems problems={list.problems} />
          </Column>
        }
      />
    </Screen>
  );
}
