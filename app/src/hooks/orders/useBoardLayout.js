import { useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH } from '../../constants/theme';

/** Returns whether the board at `route` shows all its columns, and which one it shows otherwise. */
export function useBoardLayout(route) {
  const { width } = useWindowDimensions();
  return { showsAllColumns: width >= MAX_CONTENT_WIDTH, column: route.params?.column ?? 'new' };
}
