import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { useEffect, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

/** Stands in for the map's page, and keeps what it was told to draw. */
export function TestMapView({ ref, onMessage }) {
  const [page] = useState(createPage);
  useImperativeHandle(ref, () => page, [page]);
  // The real page is ready once, some time after the first render.
  // eslint-disable-next-line react-hooks/exhaustive-deps
  useEffect(() => onMessage({ type: 'ready' }), []);

  return <View testID="map" {...{ page, onMessage }} />;
}

function createPage() {
  const shapes = new Map();
  const messages = [];

  return {
    messages,
    shapes: () => [...shapes.values()],
    shapeAt: (position) =>
      [...shapes.values()].findLast(({ geometry }) => booleanPointInPolygon(position, geometry)),
    send(message) {
      messages.push(message);
      if (message.type !== 'shapes') return;
      for (const id of message.removed) shapes.delete(id);
      for (const shape of [...message.drawn, ...message.restyled])
        shapes.set(shape.id, { ...shapes.get(shape.id), ...shape });
    },
  };
}
