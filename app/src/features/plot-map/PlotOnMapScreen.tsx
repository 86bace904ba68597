import type { Enclosure } from '@notebook/domain/api/map';
import { landUseName } from '@notebook/domain/codes/landUses';
import type { Plot } from '@notebook/domain/farms/plot';
import { splitSigpacReference } from '@notebook/domain/farms/sigpac';
import { type ReactNode, useState } from 'react';

import { findEnclosures } from '../../api/enclosures';
import { useApi } from '../../api/signedIn';
import { GoneScreen } from '../../components/GoneScreen';
import { useLocalData } from '../../database/localData';
import { saveEnclosure } from '../../database/plots/saveEnclosure';
import { useFarmQuery, useRow } from '../../database/useLiveQuery';
import { namePlots } from '../../describe/plotWords';
import { joinParts } from '../../describe/recordWords';
import { failureText } from '../../errors/failureText';
import { useSaveOnce } from '../../forms/useSaveOnce';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { useToday } from '../../services/useToday';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useOverlays } from '../../ui/Overlays';
import { Text } from '../../ui/Text';
import { FieldFinder } from './FieldFinder';
import { readFarmLand, type Tap } from './fieldShapes';
import { useLookups } from './useLookups';

/** Gives a plot that exists the reference and outline of the field that is tapped. */
export function PlotOnMapScreen({ route, navigation }: ScreenPropsOf<'PlotOnMap'>): ReactNode {
  const { farmId, plotId } = route.params;
  const words = useWords();
  const { t, format, language } = words;
  const api = useApi();
  const local = useLocalData();
  const saveOnce = useSaveOnce();
  const { toast } = useOverlays();
  const plot = useRow('plots', plotId);
  const land = useFarmQuery(readFarmLand, farmId, useToday());
  const [{ waiting, chosen }, setPick] = useState<{ waiting: Tap[]; chosen: Enclosure | null }>({
    waiting: [],
    chosen: null,
  });
  const { failure, retry } = useLookups({
    name: 'enclosure-at',
    questions: waiting,
    ask: ({ position }) => findEnclosures(api, { point: position }),
    onAnswer(_tap, [enclosure = null]) {
      if (enclosure === null) toast(t('plotMap.nothingHere'));
      setPick({ waiting: [], chosen: enclosure });
    },
  });
  if (plot === null) return <GoneScreen />;

  function describe({ sigpacRef, landUse, areaHa }: Enclosure): string {
    const parts = splitSigpacReference(sigpacRef);
    const others = land.plots.filter(
      (other) => other.id !== plotId && other.sigpacRef === sigpacRef,
    );
    return joinParts(
      parts ? `${parts.polygon}/${parts.parcel}/${parts.enclosure}` : '',
      landUseName(landUse, language),
      format.rounded(areaHa, 'ha'),
      others.length > 0 ? t('getOutlines.sharedWith', { plots: namePlots(others, words) }) : '',
    );
  }

  function save(placed: Plot): boolean {
    if (chosen === null) return false;
    saveEnclosure(local, placed, chosen);
    navigation.replace('GetOutlines', { farmId, plotId });
    return true;
  }

  const prompt = t(waiting.length > 0 ? 'plotMap.asking' : 'getOutlines.tapIt');

  return (
    <FieldFinder
      title={plot.name}
      farmId={farmId}
      land={land}
      ticked={chosen ? [chosen] : []}
      waiting={waiting}
      onTap={(tap, enclosure) => setPick({ waiting: enclosure ? [] : [tap], chosen: enclosure })}
      footer={
        <>
          {failure ? (
            <Notice
              tone="warning"
              text={failureText(failure, words)}
              actions={[{ label: t('common.tryAgain'), onPress: retry }]}
            />
          ) : (
            <Text kind="strong" aria-live="polite">
              {chosen ? describe(chosen) : prompt}
            </Text>
          )}
          <Button
            kind="main"
            label={t('getOutlines.thisOne')}
            disabled={chosen === null}
            onPress={() => saveOnce(() => save(plot))}
          />
        </>
      }
    />
  );
}
