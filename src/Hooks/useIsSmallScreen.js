import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 700;

/** True on phones where decoration would push content out of view. */
export function useIsSmallScreen() {
  const { width, height } = useWindowDimensions();
  return width < MIN_REGULAR_WIDTH || height < MIN_REGULAR_HEIGHT;
}
