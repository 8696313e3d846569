import { useId } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { radius, spacing, typography } from '../../constants/theme';
import { createStylesHook, useTheme } from '../../context/ThemeContext';
import Art from '../ui/Art';
import Column from '../ui/Column';
import Divider from '../ui/Divider';
import Row from '../ui/Row';
import Text from '../ui/Text';

// The page padding, the card padding and the art.
const RESERVED_WIDTH = 140;
const CHARACTER_WIDTH_PER_FONT_SIZE = 0.6;

function selectAmountVariant(amountText, windowWidth) {
  const maxFontSize = (windowWidth - RESERVED_WIDTH) / (amountText.length * CHARACTER_WIDTH_PER_FONT_SIZE);
  return (
    ['display', 'headline', 'title'].find((variant) => typography[variant].fontSize <= maxFontSize) ??
    'subtitle'
  );
}

/** One amount on the primary gradient. `children` go in a row below it. */
export default function BalanceCard({ label, amountText, art, children }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const gradientId = useId();
  const { width: windowWidth } = useWindowDimensions();

  return (
    <View style={styles.card}>
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.primaryFill} />
            <Stop offset="1" stopColor={colors.primaryFillDeep} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <Column accessible gap="md" style={styles.content}>
        <Row>
          <Column grow>
            <Text color="onFill">{label}</Text>
            <Text
              adjustsFontSizeToFit
              variant={selectAmountVariant(amountText, windowWidth)}
              color="onFill"
              numberOfLines={1}
            >
              {amountText}
            </Text>
          </Column>
          <Art name={art} size={60} />
        </Row>
        {children && (
          <>
            <Divider style={styles.divider} />
            <Row wrap justify="space-between">
              {children}
            </Row>
          </>
        )}
      </Column>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { borderRadius: radius.sheet, backgroundColor: colors.primaryFill, overflow: 'hidden' },
  content: { padding: spacing.lg + spacing.xs },
  divider: { backgroundColor: colors.onFillDivider },
}));
