import { spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import Art from '../ui/Art';
import Card from '../ui/Card';
import Text from '../ui/Text';

/** An illustrated button that shares a Row equally with its siblings. */
export default function ArtTile({ art, label, isSelected = false, ...cardProps }) {
  const styles = useStyles();
  return (
    <Card
      aria-label={label}
      padded={false}
      highlight={isSelected ? 'primaryFill' : undefined}
      style={[styles.tile, isSelected && styles.selected]}
      {...cardProps}
    >
      <Art name={art} size={44} />
      {/* With one line per word, a long word shrinks at large font scales instead of breaking. */}
      <Text
        adjustsFontSizeToFit
        numberOfLines={label.split(' ').length}
        variant="label"
        color={isSelected ? 'primary' : 'text'}
        align="center"
      >
        {label}
      </Text>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
  // The highlight's border is 1 dp thicker.
  selected: { paddingVertical: spacing.md - 1, backgroundColor: colors.primaryTint },
}));
