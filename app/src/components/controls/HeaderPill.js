import { radius, spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import Touchable from './Touchable';

/** A small outlined button for a screen's header. */
export default function HeaderPill({ style, ...pressableProps }) {
  const styles = useStyles();
  return <Touchable hitSlop={spacing.xs} style={[styles.pill, style]} {...pressableProps} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
}));
