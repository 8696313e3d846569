import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import { useRemainingSeconds } from '../../hooks/core/useServerTime';
import Row from '../ui/Row';
import Tag from '../ui/Tag';
import Text from '../ui/Text';

const SECONDS_PER_DAY = 86_400;
// From this many days on, the countdown shows days instead of a clock.
const MIN_DAY_COUNT = 2;

function splitDuration(totalSeconds) {
  const parts = [Math.floor(totalSeconds / 3600), Math.floor(totalSeconds / 60) % 60, totalSeconds % 60];
  return parts.map((part) => String(part).padStart(2, '0'));
}

export default function SaleCountdown({ endsAt }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const remainingSeconds = useRemainingSeconds(endsAt);
  const dayCount = Math.floor(remainingSeconds / SECONDS_PER_DAY);
  const daysText = dayCount >= MIN_DAY_COUNT ? t('deals.dayCount', { count: dayCount }) : null;
  const parts = splitDuration(remainingSeconds);

  return (
    <Row accessible role="timer" aria-label={`${t('deals.endsIn')} ${daysText ?? parts.join(':')}`}>
      <Text variant="caption" color="secondary">
        {t('deals.endsIn')}
      </Text>
      {daysText ? (
        <Tag filled label={daysText} />
      ) : (
        <View style={styles.clock}>
          {parts.map((part, index) => (
            <Fragment key={index}>
              {index > 0 && <Text variant="label">:</Text>}
              <View style={styles.part}>
                <Text variant="caption" weight="bold" color="onFill" align="center">
                  {part}
                </Text>
              </View>
            </Fragment>
          ))}
        </View>
      )}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors, isRtl }) => ({
  // Hours are on the left in both languages.
  clock: { flexDirection: isRtl ? 'row-reverse' : 'row', alignItems: 'center', gap: 2 },
  part: {
    minWidth: 28,
    paddingHorizontal: spacing.xs,
    paddingVertical: 3,
    borderRadius: radius.tag,
    backgroundColor: colors.primaryFill,
  },
}));
