import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import { html } from '../../app/map-page/dist/html';
import type { FromMapPage } from '../../app/src/services/mapView';
import type { Services } from '../../app/src/services/services';

export const MapView: Services['MapView'] = ({ ref, label, onMessage }) => {
  const frame = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(
    ref,
    () => ({
      send: (message) => frame.current?.contentWindow?.postMessage(JSON.stringify(message), '*'),
    }),
    [],
  );

  const hear = useEffectEvent(({ source, data }: MessageEvent<string>) => {
    if (frame.current === null || source !== frame.current.contentWindow) return;
    const message: FromMapPage = JSON.parse(data);
    // Tours work out from this where a position is on the screen.
    if (message.type === 'moved') frame.current.dataset.view = data;
    onMessage(message);
  });

  useEffect(() => {
    const listener = (event: MessageEvent<string>) => hear(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  return (
    <iframe
      ref={frame}
      title={label}
      srcDoc={html}
      sandbox="allow-scripts"
      style={{ position: 'absolute', width: '100%', height: '100%', border: 0 }}
    />
  );
};
