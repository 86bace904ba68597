import { isUnderWay } from '@notebook/domain/farms/campaign';
import { type ReactNode, useMemo, useState } from 'react';

import { useCampaign } from '../../components/farms/useCampaign';
import { useMembers } from '../../components/farms/useMembers';
import { GetOutlinesButton } from '../../components/map/OutlineOffers';
import { useFarmQuery } from '../../database/useLiveQuery';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { useToday } from '../../services/useToday';
import { Button } from '../../ui/Button';
import { toggled } from '../../ui/fields/options';
import { Screen } from '../../ui/Screen';
import { EmptyState } from '../../ui/states';
import type { HeaderAction } from '../../ui/useHeader';
import { PaintedMap } from './PaintedMap';
import { PickingBar } from './PickingBar';
import { readMapPlots } from './readMapPlots';
import type { MapView } from './readPlotStates';
import { ViewChips } from './ViewChips';

export function FarmMapScreen({ route, navigation }: ScreenPropsOf<'FarmMap'>): ReactNode {
  const { farmId, campaignId } = route.params;
  const { t } = useWords();
  const today = useToday();
  const campaign = useCampaign(farmId, campaignId);
  const { may } = useMembers(farmId);
  const plots = useFarmQuery(readMapPlots, farmId, { campaign, today });
  const [view, setView] = useState<MapView>('crop');
  const [tappedIds, setTappedIds] = useState<string[] | null>(null);
  // Another phone may archive or delete a plot that is picked.
  const pickedIds = useMemo(
    () => tappedIds && tappedIds.filter((id) => plots.drawn.some(({ plot }) => plot.id === id)),
    [tappedIds, plots],
  );
  const isCurrent = isUnderWay(campaign, today);
  const isEmpty = plots.drawn.length === 0;
  const mayRecord = !isEmpty && campaign.status === 'open' && may('write:records');

  const getOutlines: HeaderAction = {
    icon: 'vector-polygon',
    label: t('getOutlines.getAll'),
    onPress: () => navigation.navigate('GetOutlines', { farmId }),
  };

  function follow(plotId: string): void {
    if (pickedIds === null) navigation.navigate('PlotPage', { farmId, plotId, campaignId });
    else setTappedIds(toggled(pickedIds, plotId));
  }

  return (
    <Screen
      title={isCurrent ? t('farmMap.title') : `${t('farmMap.title')} · ${campaign.year}`}
      scrolls={isEmpty}
      headerActions={
        isCurrent && !isEmpty && plots.undrawn.length > 0 && may('write:outlines')
          ? [getOutlines]
          : []
      }
      footer={
        mayRecord && <PickingBar farmId={farmId} pickedIds={pickedIds} onChange={setTappedIds} />
      }
    >
      {isEmpty ? (
        <>
          <EmptyState
            icon="map-outline"
            title={t('farmMap.emptyTitle')}
            text={t('farmMap.emptyText')}
          />
          <GetOutlinesButton evenUnreferenced farmId={farmId} />
          {may('write:plots') && (
            <Button
              icon="map-marker-plus-outline"
              label={t('farmMap.addNew')}
              onPress={() => navigation.navigate('AddFromMap', route.params)}
            />
          )}
        </>
      ) : (
        <>
          {isCurrent && <ViewChips farmId={farmId} value={view} onChange={setView} />}
          <PaintedMap
            farmId={farmId}
            plots={plots}
            view={isCurrent ? view : 'crop'}
            pickedIds={pickedIds}
            onPlot={follow}
          />
        </>
      )}
    </Screen>
  );
}
