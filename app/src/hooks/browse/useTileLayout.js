import { spacing } from '../../constants/theme';
import { useContentWidth } from '../core/useContentWidth';

const MIN_TILE_SIZE = 100;

/** Returns the `columnCount` and `tileSize` at which a grid of item tiles spans the page. */
export function useTileLayout() {
  const rowWidth = useContentWidth() - 2 * spacing.lg + spacing.md;
  const columnCount = Math.max(2, Math.floor(rowWidth / (MIN_TILE_SIZE + spacing.md)));
  return { columnCount, tileSize: Math.floor(rowWidth / columnCount) - spacing.md };
}
