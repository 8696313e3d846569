import { radius, spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import Art from '../ui/Art';
import Column from '../ui/Column';
import Row from '../ui/Row';
import Text from '../ui/Text';

/** An illustrated card at the top of a screen that says what the screen is for. */
export default function IntroCard({ art, title, message }) {
  const styles = useStyles();
  return (
    <Row gap="lg" style={styles.card}>
      <Column gap="xs" grow>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="secondary">{message}</Text>
      </Column>
      <Art name={art} size={72} />
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    marginBottom: spacing.xs,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.primaryTint,
  },
}));
