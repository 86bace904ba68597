import type { Plot } from '@notebook/domain/farms/plot';
import { namesEnclosure } from '@notebook/domain/farms/sigpac';
import type { Day } from '@notebook/domain/values/day';
import { groupBy } from '@notebook/domain/values/groupBy';
import { type ReactNode, useState } from 'react';

import { usePlotEditing } from '../../components/plots/usePlotEditing';
import { readPlotsToOutline } from '../../database/queries/plotsToOutline';
import { readRows } from '../../database/readRows';
import { useFarmQuery } from '../../database/useLiveQuery';
import { describePlotChanges } from '../../describe/plotChangeWords';
import { namePlots } from '../../describe/plotWords';
import { failureText } from '../../errors/failureText';
import { useSaveOnce } from '../../forms/useSaveOnce';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import type { Database } from '../../services/databases';
import { useToday } from '../../services/useToday';
import { Button } from '../../ui/Button';
import { toggled } from '../../ui/fields/options';
import { Column } from '../../ui/layout';
import { List, ListHeading } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { LoadingState } from '../../ui/states';
import type { Offer } from './fetchOutlines';
import { useOutlineFetching } from './useOutlineFetching';

type Line = { key: string } & ({ heading: string } | { offer: Offer } | { unplaced: Plot });

export function GetOutlinesScreen({ route, navigation }: ScreenPropsOf<'GetOutlines'>): ReactNode {
  const { farmId, plotId } = route.params;
  const words = useWords();
  const { t } = words;
  const editing = usePlotEditing();
  const saveOnce = useSaveOnce();
  const plots = useFarmQuery(readWantedPlots, farmId, plotId, useToday());
  const { outcomes, done, total, isUnderWay, failure, retry, askAgain } = useOutlineFetching(
    farmId,
    plots,
  );
  const [flipped, setFlipped] = useState<string[]>([]);
  const [saved, setSaved] = useState<string[]>([]);

  const found = outcomes.filter(({ isFound }) => isFound);
  const unzoned = found.filter(({ areZonesKnown }) => !areZonesKnown).map(({ plot }) => plot);
  const offers = found.flatMap((each) => each.offers).filter(({ key }) => !saved.includes(key));
  const isTicked = ({ key, isAdvised }: Offer) => isAdvised !== flipped.includes(key);
  const ticked = offers.filter(isTicked);
  const unknownReferences = new Set(
    outcomes.filter(({ isFound }) => !isFound).map(({ plot }) => plot.sigpacRef),
  );
  const unplaced = plots.filter(
    ({ sigpacRef }) => !namesEnclosure(sigpacRef) || unknownReferences.has(sigpacRef),
  );
  const under = (heading: string, lines: Line[]): Line[] =>
    lines.length > 0 ? [{ key: heading, heading }, ...lines] : [];

  /** A plot at a time, since a new area may ask about that plot's records. */
  async function saveTicked(): Promise<boolean> {
    for (const [{ id }, own] of groupBy(ticked, ({ plot }) => plot)) {
      const changes = Object.assign({}, ...own.map(({ change }) => change));
      const [{ day }] = own as [Offer];
      const edit = { kind: 'details', day, changes } as const;
      const agreed = await editing.agreeOn({ farmId, plotIds: [id], edit });
      if (agreed === null) return false;

      editing.save(agreed);
      setSaved((keys) => [...keys, ...own.map(({ key }) => key)]);
    }
    navigation.goBack();
    return true;
  }

  function drawLine(line: Line): ReactNode {
    if ('heading' in line) return <ListHeading title={line.heading} />;
    if ('offer' in line) {
      const { plot, facts, change, key } = line.offer;
      return (
        <Row
          title={plot.name}
          subtitle={describePlotChanges(facts, change, words).join('\n')}
          checked={isTicked(line.offer)}
          onPress={() => setFlipped(toggled(flipped, key))}
        />
      );
    }
    const { id, name, sigpacRef } = line.unplaced;
    return (
      <Row
        icon="map-search-outline"
        title={name}
        subtitle={
          namesEnclosure(sigpacRef)
            ? t('getOutlines.notFound', { sigpacRef })
            : t(sigpacRef ? 'getOutlines.noEnclosure' : 'getOutlines.noReference')
        }
        onPress={() => navigation.navigate('PlotOnMap', { farmId, plotId: id })}
      />
    );
  }

  if (isUnderWay) {
    return (
      <Screen title={t('getOutlines.title')}>
        <LoadingState text={t('getOutlines.progress', { done, total })} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('getOutlines.title')}
      scrolls={false}
      footer={
        <Button
          kind="main"
          label={
            ticked.length > 0 ? t('getOutlines.take', { count: ticked.length }) : t('common.done')
          }
          onPress={() => saveOnce(saveTicked)}
        />
      }
    >
      <List
        data={[
          ...under(
            t('getOutlines.differences'),
            offers.map((offer) => ({ key: offer.key, offer })),
          ),
          ...under(
            t('getOutlines.unplaced'),
            unplaced.map((plot) => ({ key: plot.id, unplaced: plot })),
          ),
        ]}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => <>{drawLine(item)}</>}
        ListHeaderComponent={
          <Column padded gap="small">
            {found.length > 0 && (
              <Notice tone="good" text={t('getOutlines.got', { count: found.length })} />
            )}
            {found.length + unplaced.length === 0 && failure === null && (
              <Notice
                tone="good"
                text={plotId ? t('getOutlines.got', { count: 1 }) : t('getOutlines.allPlaced')}
              />
            )}
            {unzoned.length > 0 && (
              <Notice
                tone="warning"
                text={t('getOutlines.zonesUnknown', { plots: namePlots(unzoned, words) })}
                actions={
                  failure ? [] : [{ label: t('common.tryAgain'), onPress: () => askAgain(unzoned) }]
                }
              />
            )}
            {failure && (
              <Notice
                tone="error"
                text={failureText(failure, words)}
                actions={[{ label: t('common.tryAgain'), onPress: retry }]}
              />
            )}
          </Column>
        }
      />
      {editing.sheet}
    </Screen>
  );
}

function readWantedPlots(
  db: Database,
  farmId: string,
  plotId: string | undefined,
  today: Day,
): Plot[] {
  return plotId ? readRows(db, 'plots', [plotId]) : readPlotsToOutline(db, farmId, today);
}
