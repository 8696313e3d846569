import { useTranslation } from 'react-i18next';

import { useIsReviewEditable } from '../../hooks/orders/useReviews';
import Button from '../controls/Button';
import Card from '../ui/Card';
import Row from '../ui/Row';
import Text from '../ui/Text';
import Stars from './Stars';

const STAR_FIELD_NAMES = ['storeStars', 'qualityStars', 'deliveryStars'];

export default function OwnReviewCard({ review, onEdit }) {
  const { t } = useTranslation();
  const isEditable = useIsReviewEditable(review);
  return (
    <Card gap="sm">
      <Text role="heading" variant="subtitle">
        {t('reviews.yours')}
      </Text>
      {STAR_FIELD_NAMES.filter((name) => review[name] !== null).map((name) => (
        <Row key={name}>
          <Text color="secondary" grow>
            {t(`reviews.aspects.${name}`)}
          </Text>
          <Stars value={review[name]} />
        </Row>
      ))}
      {Boolean(review.text) && <Text>{review.text}</Text>}
      {isEditable && (
        <Button
          compact
          variant="secondary"
          icon="create-outline"
          label={t('reviews.edit')}
          onPress={onEdit}
        />
      )}
    </Card>
  );
}
