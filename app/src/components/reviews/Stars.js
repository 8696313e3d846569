import { useTranslation } from 'react-i18next';

import Icon from '../ui/Icon';
import Row from '../ui/Row';

export const STAR_VALUES = [1, 2, 3, 4, 5];

export default function Stars({ value, size = 16 }) {
  const { t } = useTranslation();
  return (
    <Row accessible role="img" aria-label={t('reviews.starsOutOfFive', { value })} style={{ gap: 2 }}>
      {STAR_VALUES.map((star) => (
        <Icon key={star} name="star" size={size} color={star <= Math.round(value) ? 'star' : 'border'} />
      ))}
    </Row>
  );
}
