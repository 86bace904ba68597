import { mapCredits } from '@notebook/domain/api/map';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWords } from '../../i18n/useWords';
import { MapLink } from '../../map/MapLink';
import { useTileFeeder } from '../../map/useTileFeeder';
import type { Bounds, FromMapPage, MapShape, MapTap } from '../../services/mapView';
import { useServices } from '../../services/services';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { space, target, useColors } from '../../ui/theme';
import { MapButton } from './MapButton';
import { useMyPosition } from './useMyPosition';

export type { MapShape, MapTap };

type Props = {
  shapes: MapShape[];
  /** The map moves when these numbers change. Null is Spain. */
  focus: { bounds: Bounds } | null;
  /** SIGPAC's lines between enclosures, when close enough. */
  showsBoundaries?: boolean;
  onTap(tap: MapTap): void;
};

/** Fills its parent. */
export function AerialMap({ shapes, focus, showsBoundaries = false, onTap }: Props): ReactNode {
  const { MapView } = useServices();
  const { t } = useWords();
  const { surface } = useColors();
  const { isLocating, locate } = useMyPosition();
  const [link] = useState(() => new MapLink());
  const { attach } = link;
  const { feeder, trouble, isOpening } = useTileFeeder(link);
  const bounds = focus?.bounds ?? null;

  useEffect(
    () => link.show({ shapes, bounds, showsBoundaries }),
    [link, shapes, bounds, showsBoundaries],
  );

  function hear(message: FromMapPage): void {
    feeder.hear(message);
    link.hear(message);
    if (message.type === 'tap') onTap(message.tap);
  }

  async function goToMe(): Promise<void> {
    const fix = await locate();
    if (fix) link.goTo(fix);
  }

  return (
    <View style={styles.fill}>
      <View style={styles.fill}>
        <MapView ref={attach} label={t('aerialMap.label')} onMessage={hear} />
        {isOpening && !trouble && (
          <View style={styles.notice}>
            <Notice icon="timer-sand" text={t('aerialMap.loading')} />
          </View>
        )}
        {trouble && (
          <View style={styles.notice}>
            <Notice
              icon={trouble === 'offline' ? 'cloud-off-outline' : 'alert-outline'}
              text={t(`aerialMap.${trouble}`)}
            />
          </View>
        )}
        <View style={styles.buttons}>
          <MapButton
            icon="plus"
            label={t('aerialMap.zoomIn')}
            onPress={() => link.send({ type: 'zoom', by: 1 })}
          />
          <MapButton
            icon="minus"
            label={t('aerialMap.zoomOut')}
            onPress={() => link.send({ type: 'zoom', by: -1 })}
          />
          <MapButton
            icon="crosshairs-gps"
            label={t('aerialMap.whereIAm')}
            isBusy={isLocating}
            onPress={goToMe}
          />
        </View>
      </View>
      <Text
        kind="caption"
        tone="neutral"
        maxFontSizeMultiplier={1}
        style={[styles.credits, { backgroundColor: surface }]}
      >
        {mapCredits.join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  buttons: {
    position: 'absolute',
    right: space.small,
    bottom: space.small,
    gap: space.small,
    pointerEvents: 'box-none',
  },
  notice: {
    position: 'absolute',
    left: space.small,
    right: target.least + 2 * space.small,
    bottom: space.small,
    pointerEvents: 'none',
  },
  credits: { paddingHorizontal: space.small },
});
