import { themes } from './theme';

const { colors } = themes.dark;

/** A Google Maps style. Apple Maps follows `userInterfaceStyle` instead. */
export const DARK_MAP_STYLE = [
  { elementType: 'geometry', stylers: [{ color: colors.surface }] },
  { elementType: 'labels.text.fill', stylers: [{ color: colors.hint }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: colors.background }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.border }] },
  { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: colors.successTint }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.infoTint }] },
];
