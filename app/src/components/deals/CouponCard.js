import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SEASON_ART } from '../../constants/seasons';
import { MIN_TARGET_SIZE, spacing } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/core/useFormat';
import { useCouponText } from '../../hooks/deals/useCouponText';
import { joinDetails } from '../../utils/text';
import Button from '../controls/Button';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';
import CodeButton from './CodeButton';
import CouponArt from './CouponArt';
import DashedDivider from './DashedDivider';

/** A coupon or promotion as customers see it. The editors show the same card as their preview. */
export default function CouponCard({ coupon, timeZone, onOpenStore }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDayAndTime, getTranslation } = useFormat();
  const { title, discount, conditions } = useCouponText(coupon);
  const { season, store, code } = coupon;
  const tone = season ? SEASON_ART[season].tone : 'primary';

  return (
    <Card padded={false}>
      <Row accessible gap="md" style={[styles.body, season && { backgroundColor: colors[`${tone}Tint`] }]}>
        <Column grow>
          <Text variant="caption" weight="semibold" color="secondary">
            {joinDetails(
              season && t(`deals.seasons.${season}`),
              store ? getTranslation(store) : t('deals.allStores'),
            )}
          </Text>
          <Text variant="headline" color={tone}>
            {discount}
          </Text>
          <Text variant="label">{title}</Text>
          <Text variant="caption" color="secondary" style={styles.conditions}>
            {conditions}
          </Text>
          <Text variant="caption" color="secondary">
            {t('deals.validUntil', { time: formatDayAndTime(coupon.endsAt, timeZone) })}
          </Text>
        </Column>
        <CouponArt coupon={coupon} size={84} />
      </Row>
      <DashedDivider />
      <Row wrap style={styles.actions}>
        {code ? (
          <CodeButton code={code} copiedMessage={t('deals.copied')} />
        ) : (
          <Row style={styles.automatic}>
            <Icon name="checkmark-circle" color="success" />
            <Text weight="medium" color="success" grow>
              {t('deals.automatic')}
            </Text>
          </Row>
        )}
        {store && onOpenStore && (
          <Button
            compact
            aria-label={joinDetails(t('deals.openStore'), getTranslation(store))}
            label={t('deals.openStore')}
            style={styles.storeButton}
            onPress={() => onOpenStore(store)}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { padding: spacing.lg, paddingBottom: spacing.md },
  conditions: { marginTop: spacing.xs },
  actions: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  automatic: { flexGrow: 100, flexBasis: 0, minHeight: MIN_TARGET_SIZE },
  storeButton: { flexGrow: 1 },
});
