import { useId } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { radius, spacing } from '../../constants/theme';
import { createStylesHook, useTheme } from '../../context/ThemeContext';
import Art from '../ui/Art';
import Column from '../ui/Column';
import Divider from '../ui/Divider';
import Row from '../ui/Row';
import Text from '../ui/Text';

// The window width that each character of the amount needs to fit beside the art in the display size.
const DISPLAY_WIDTH_PER_CHARACTER = 35;

/** One amount on the primary gradient. `children` go in a row below it. */
export default function BalanceCard({ label, amountText, art, children }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const gradientId = useId();
  const fitsDisplaySize = amountText.length * DISPLAY_WIDTH_PER_CHARACTER <= useWindowDimensions().width;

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
              variant={fitsDisplaySize ? 'display' : 'headline'}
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
