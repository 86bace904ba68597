import { useWindowDimensions } from 'react-native';

/** From this size on, words take the room of pictures and margins. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale >= 1.3;
}
