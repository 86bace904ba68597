import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { StyleSheet } from 'react-native';

import type { Services } from '../services/services';

export const VideoPlayer: Services['VideoPlayer'] = ({ url, onFailed }) => {
  const player = useVideoPlayer(url, (created) => created.play());

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onFailed();
  });

  return (
    <VideoView
      player={player}
      nativeControls
      contentFit="contain"
      style={StyleSheet.absoluteFill}
    />
  );
};
