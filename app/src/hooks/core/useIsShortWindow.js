import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 800;

/** True if a summary at the top of a screen would push the buttons of the first card below it out of view. */
export function useIsShortWindow() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
