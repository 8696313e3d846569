import { CONTROL_HEIGHT, radius, spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import OptionRow from './OptionRow';

/** An OptionRow in its own frame, for a short list of choices. */
export default function OptionCard(optionProps) {
  const styles = useStyles();
  return <OptionRow style={[styles.card, optionProps.checked && styles.checked]} {...optionProps} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
  },
  checked: { borderColor: colors.primaryFill, backgroundColor: colors.primaryTint },
}));
