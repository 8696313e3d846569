import { useTranslation } from 'react-i18next';

import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';

export default function StoreRating({ store, variant = 'label', showCount = false }) {
  const { t } = useTranslation();
  const { ratingAvg, ratingCount } = store;
  const countText =
    ratingCount < 1000 ? ratingCount : t('browse.thousands', { amount: Math.floor(ratingCount / 100) / 10 });

  return (
    <Row gap="xs">
      <Icon name="star" size={15} color="star" />
      <Text variant={variant}>{ratingCount > 0 ? ratingAvg.toFixed(1) : t('browse.newStore')}</Text>
      {showCount && ratingCount > 0 && (
        <Text variant="caption" color="hint">
          {`(${countText})`}
        </Text>
      )}
    </Row>
  );
}
