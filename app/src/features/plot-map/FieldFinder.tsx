import type { Enclosure } from '@notebook/domain/api/map';
import type { Geometry } from '@notebook/domain/outlines/geometry';
import { boundsAround, boundsOf, joinBounds } from '@notebook/domain/outlines/ground';
import { type ReactNode, useMemo, useState } from 'react';

import { AerialMap, type MapShape, type MapTap } from '../../components/map/AerialMap';
import { useMyPosition } from '../../components/map/useMyPosition';
import { useWords } from '../../i18n/useWords';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import {
  type FarmLand,
  metresPerPixelAt,
  shapeOfEnclosure,
  shapeOfTap,
  shapesOfPlots,
  type Tap,
} from './fieldShapes';
import { ParcelSheet } from './ParcelSheet';

type Props = {
  title: string;
  farmId: string;
  land: FarmLand;
  ticked: Enclosure[];
  waiting: Tap[];
  /** `enclosure` is the one that is drawn there, if any, so that SIGPAC need not be asked. */
  onTap(tap: MapTap, enclosure: Enclosure | null): void;
  footer: ReactNode;
};

/** From farther out a finger covers several fields, so a tap only comes closer. */
const leastZoomToPick = 14;
const pixelsAroundFarTap = 20;
const metresAroundMe = 400;

/** The aerial picture on which fields are picked, and the two ways to get to them. */
export function FieldFinder(props: Props): ReactNode {
  const { title, farmId, land, ticked, waiting, onTap, footer } = props;
  const { t } = useWords();
  const { isLocating, locate } = useMyPosition();
  const [isSearching, setSearching] = useState(false);
  const [searched, setSearched] = useState<Enclosure[]>([]);
  const plotShapes = useMemo(() => shapesOfPlots(land), [land]);

  const tickedReferences = new Set(ticked.map(({ sigpacRef }) => sigpacRef));
  const outlined = land.plots.filter(({ id }) => land.outlines.has(id));
  const open = searched.filter(
    ({ sigpacRef }) =>
      !tickedReferences.has(sigpacRef) && !outlined.some((plot) => plot.sigpacRef === sigpacRef),
  );
  const picks: MapShape[] = [
    ...ticked.map((enclosure) => shapeOfEnclosure(enclosure, true)),
    ...waiting.map(shapeOfTap),
  ];
  const [focus, setFocus] = useState(() =>
    focusOn((picks.length > 0 ? picks : plotShapes).map(({ geometry }) => geometry)),
  );
  const [hasTapped, setTapped] = useState(false);

  function followTap(tap: MapTap): void {
    const { position, zoom, shapeId } = tap;
    setTapped(true);
    if (zoom >= leastZoomToPick)
      onTap(tap, [...ticked, ...open].find(({ sigpacRef }) => sigpacRef === shapeId) ?? null);
    else setFocus({ bounds: boundsAround(position, pixelsAroundFarTap * metresPerPixelAt(zoom)) });
  }

  async function goToMe(): Promise<void> {
    const fix = await locate();
    if (fix) setFocus({ bounds: boundsAround(fix.position, metresAroundMe) });
  }

  function goToParcel(enclosures: Enclosure[]): void {
    setSearching(false);
    setSearched(enclosures);
    setFocus(focusOn(enclosures.map(({ outline }) => outline)));
  }

  const search = {
    icon: 'magnify',
    label: t('plotMap.findParcel'),
    onPress: () => setSearching(true),
  } as const;
  const waysThere = (
    <>
      <Button
        kind="main"
        icon="crosshairs-gps"
        label={t('plotMap.goToMe')}
        busy={isLocating}
        onPress={goToMe}
      />
      <Button {...search} />
    </>
  );

  return (
    <Screen
      title={title}
      scrolls={false}
      headerActions={[search]}
      footer={focus === null && !hasTapped ? waysThere : footer}
    >
      <AerialMap
        showsBoundaries
        shapes={[...plotShapes, ...open.map((each) => shapeOfEnclosure(each, false)), ...picks]}
        focus={focus}
        onTap={followTap}
      />
      {isSearching && (
        <ParcelSheet
          farmId={farmId}
          near={searched[0] ?? ticked.at(-1)}
          onFound={goToParcel}
          onClose={() => setSearching(false)}
        />
      )}
    </Screen>
  );
}

function focusOn(outlines: Geometry[]) {
  return outlines.length > 0 ? { bounds: joinBounds(outlines.map(boundsOf)) } : null;
}
