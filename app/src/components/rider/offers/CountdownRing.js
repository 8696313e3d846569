import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../../context/ThemeContext';
import { useRemainingSeconds } from '../../../hooks/core/useServerTime';
import Text from '../../ui/Text';

const SIZE = 60;
const STROKE_WIDTH = 5;
const CENTER = SIZE / 2;
const RING = {
  cx: CENTER,
  cy: CENTER,
  r: CENTER - STROKE_WIDTH / 2,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

export default function CountdownRing({ startsAt, endsAt }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const totalSeconds = Math.round((Date.parse(endsAt) - Date.parse(startsAt)) / 1000);
  const remainingSeconds = Math.min(useRemainingSeconds(endsAt), totalSeconds);

  return (
    <View
      accessible
      role="timer"
      aria-label={t('rider.offers.secondsLeft', { count: remainingSeconds })}
      style={styles.frame}
    >
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...RING} stroke={colors.border} />
        <Circle
          {...RING}
          stroke={colors.primaryFill}
          strokeLinecap="round"
          strokeDasharray={[(CIRCUMFERENCE * remainingSeconds) / totalSeconds, CIRCUMFERENCE]}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
      <Text variant="subtitle" weight="bold" align="center">
        {remainingSeconds}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
