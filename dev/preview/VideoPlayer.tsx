import type { Services } from '../../app/src/services/services';

export const VideoPlayer: Services['VideoPlayer'] = ({ url, onFailed }) => (
  <video src={url} crossOrigin="anonymous" controls autoPlay muted onError={onFailed} />
);
