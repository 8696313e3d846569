import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSetReviewHidden } from '../../../hooks/admin/useAdminReviews';
import { useOrderText } from '../../../hooks/orders/useOrderText';
import { showToast } from '../../../state/overlayStore';
import Button from '../../controls/Button';
import ReviewCard from '../../reviews/ReviewCard';
import Row from '../../ui/Row';

export default function ModeratedReviewCard({ review }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getTitle } = useOrderText();
  const restoreReview = useSetReviewHidden(review.id);
  const setHidden = useSetReviewHidden(review.id, {
    onSuccess: (_response, isHidden) =>
      showToast({
        message: t(isHidden ? 'partners.reviews.wasHidden' : 'partners.reviews.wasRestored'),
        action: isHidden
          ? { label: t('common.undo'), onPress: () => restoreReview.mutate(false) }
          : undefined,
      }),
  });

  return (
    <ReviewCard review={review} subtitle={getTitle(review)}>
      <Row>
        <Button
          compact
          grow
          variant="secondary"
          label={t('admin.openOrder')}
          onPress={() => navigation.navigate('AdminOrder', { orderId: review.orderId })}
        />
        <Button
          compact
          grow
          variant="tinted"
          icon={review.isHidden ? 'eye-outline' : 'eye-off-outline'}
          label={t(review.isHidden ? 'partners.reviews.show' : 'partners.reviews.hide')}
          loading={setHidden.isPending}
          onPress={() => setHidden.mutate(!review.isHidden)}
        />
      </Row>
    </ReviewCard>
  );
}
