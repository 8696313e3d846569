import { useWindowDimensions, View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import Button from '../controls/Button';
import Art from '../ui/Art';
import Text from '../ui/Text';

const MIN_REGULAR_HEIGHT = 700;

/** `illustration` is a key of ART. `action` holds the props of a Button for the next step. */
export default function EmptyState({ illustration, title, message, action, children }) {
  const styles = useStyles();
  const isShort = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  return (
    <View style={[styles.container, isShort && styles.shortContainer]}>
      <View style={[styles.circle, isShort && styles.smallCircle]}>
        <Art name={illustration} size={isShort ? 52 : 80} />
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text variant="bodyLarge" color="hint" align="center">
          {message}
        </Text>
      )}
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xl,
  },
  circle: {
    width: 136,
    height: 136,
    marginBottom: spacing.lg,
    borderRadius: radius.full,
    backgroundColor: colors.primaryTint,
    alignItems: 'center',
    justifyContent: 'center',
  },
  shortContainer: { padding: spacing.sm },
  smallCircle: { width: 88, height: 88, marginBottom: spacing.xs },
  action: { marginTop: spacing.lg, paddingHorizontal: spacing.xl },
}));
