import { useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH } from '../../constants/theme';

/** The width of a screen's content, which on a tablet is less than the window's. */
export function useContentWidth() {
  return Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
}
