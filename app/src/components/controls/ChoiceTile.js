import { selectionAsync } from 'expo-haptics';
import { ActivityIndicator } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { createStylesHook, useTheme } from '../../context/ThemeContext';
import { joinDetails } from '../../utils/text';
import Art from '../ui/Art';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from './Touchable';

/** One of a few options side by side, with an `icon` or `art` above its label. `role` may be 'checkbox' or 'button'. */
export default function ChoiceTile({
  role = 'radio',
  icon,
  art,
  label,
  description,
  selected,
  loading = false,
  onPress,
  style,
  ...pressableProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const unselectedColor = art ? 'text' : 'secondary';
  const color = selected ? 'primary' : unselectedColor;

  function handlePress() {
    selectionAsync();
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-label={joinDetails(label, description)}
      aria-checked={selected}
      style={[styles.tile, art && styles.illustrated, selected && styles.selected, style]}
      onPress={handlePress}
      {...pressableProps}
    >
      {art && <Art name={art} size={44} />}
      {loading && <ActivityIndicator aria-hidden color={colors.primary} style={styles.spinner} />}
      {icon && !loading && <Icon name={selected ? icon : `${icon}-outline`} size={24} color={color} />}
      {/* With one line per word, a long word shrinks at large font scales instead of breaking. */}
      <Text
        adjustsFontSizeToFit
        numberOfLines={label.split(' ').length}
        variant="label"
        color={color}
        align="center"
      >
        {label}
      </Text>
      {Boolean(description) && (
        <Text variant="caption" color="secondary" align="center">
          {description}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs + 1,
    paddingVertical: spacing.md + 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  illustrated: { gap: spacing.xs, borderRadius: radius.card },
  selected: {
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderWidth: 2,
    borderColor: colors.primaryFill,
    backgroundColor: colors.primaryTint,
  },
  spinner: { height: 24 },
}));
