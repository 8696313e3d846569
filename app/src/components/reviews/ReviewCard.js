import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/core/useFormat';
import { joinDetails } from '../../utils/text';
import Avatar from '../ui/Avatar';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Row from '../ui/Row';
import Tag from '../ui/Tag';
import Text from '../ui/Text';
import Stars from './Stars';

/** `subtitle`, such as the store's name, goes before the date. `children` go at the bottom. */
export default function ReviewCard({ review, subtitle, children }) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const authorName = review.authorName ?? t('reviews.anonymous');

  return (
    <Card>
      <Row gap="md">
        <Avatar name={authorName} size={40} />
        <Column grow>
          <Text variant="label" numberOfLines={1}>
            {authorName}
          </Text>
          <Text variant="caption" color="hint">
            {joinDetails(subtitle, formatDay(review.createdAt))}
          </Text>
        </Column>
        <Stars value={review.storeStars ?? review.deliveryStars} />
      </Row>
      {Boolean(review.text) && <Text>{review.text}</Text>}
      {review.qualityStars !== null && (
        <Row wrap>
          <Tag icon="ribbon-outline" label={t('reviews.qualityScore', { value: review.qualityStars })} />
          <Tag icon="bicycle-outline" label={t('reviews.deliveryScore', { value: review.deliveryStars })} />
        </Row>
      )}
      {children}
    </Card>
  );
}
