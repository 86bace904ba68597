import { render } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';

import { VideoPlayer } from './VideoPlayer';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: () => null }));

function startVideo(onFailed = jest.fn()) {
  const listeners = {};
  const player = {
    play: jest.fn(),
    addListener(event, listener) {
      listeners[event] = listener;
      return { remove: jest.fn() };
    },
  };
  useVideoPlayer.mockImplementation((_source, setUp) => {
    setUp(player);
    return player;
  });
  render(<VideoPlayer url="https://notebook.example.com/video.mp4" onFailed={onFailed} />);
  return { player, listeners };
}

test('a video plays without a tap', () => {
  expect(startVideo().player.play).toHaveBeenCalled();
});

test.each([
  ['loading', 0],
  ['readyToPlay', 0],
  ['error', 1],
])('the status %s reports %i failures', (status, count) => {
  const onFailed = jest.fn();

  startVideo(onFailed).listeners.statusChange({ status });

  expect(onFailed).toHaveBeenCalledTimes(count);
});
