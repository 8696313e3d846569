import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/core/useFormat';
import { useCouponText } from '../../hooks/deals/useCouponText';
import { formatNumber } from '../../utils/format';
import { joinDetails } from '../../utils/text';
import ProgressBar from '../data/ProgressBar';
import CouponArt from '../deals/CouponArt';
import DashedDivider from '../deals/DashedDivider';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Tag from '../ui/Tag';
import Text from '../ui/Text';
import DealStatus from './DealStatus';

export default function ManagedCouponCard({ coupon, timeZone, showsStore = false, onPress }) {
  const { t } = useTranslation();
  const { getTranslation } = useFormat();
  const { title, discount } = useCouponText(coupon);
  const storeText = coupon.store ? getTranslation(coupon.store) : t('deals.allStores');
  const usageText = t(coupon.maxUses ? 'dealEditor.usageWithLimit' : 'dealEditor.usage', {
    used: formatNumber(coupon.usedCount),
    limit: formatNumber(coupon.maxUses),
  });

  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <CouponArt coupon={coupon} size={60} />
        <Column grow>
          <Row wrap>
            <Text variant="title">{discount}</Text>
            <Tag tone="primary" label={coupon.code ?? t('dealEditor.kinds.promotion.label')} />
          </Row>
          <Text color="secondary">{title}</Text>
          <Text variant="caption" color="hint">
            {joinDetails(showsStore && storeText, usageText)}
          </Text>
        </Column>
        {onPress && <Icon name="chevron-forward" size={18} color="hint" />}
      </Row>
      {coupon.maxUses === null ? (
        <DashedDivider />
      ) : (
        <ProgressBar fraction={coupon.usedCount / coupon.maxUses} label={usageText} />
      )}
      <Row wrap justify="space-between">
        <DealStatus deal={coupon} timeZone={timeZone} />
      </Row>
    </Card>
  );
}
