import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/controls/Button';
import FieldError from '../../../components/forms/FieldError';
import FormField from '../../../components/forms/FormField';
import Screen from '../../../components/layout/Screen';
import OrderHeading from '../../../components/orders/OrderHeading';
import ReviewFormSkeleton from '../../../components/reviews/ReviewFormSkeleton';
import StarField from '../../../components/reviews/StarField';
import QueryView from '../../../components/states/QueryView';
import RiderRow from '../../../components/tracking/RiderRow';
import Card from '../../../components/ui/Card';
import Divider from '../../../components/ui/Divider';
import { useApiForm } from '../../../hooks/forms/useApiForm';
import { useDiscardGuard } from '../../../hooks/forms/useDiscardGuard';
import { useOrder } from '../../../hooks/orders/useOrders';
import { useSaveReview } from '../../../hooks/orders/useReviews';
import { showToast } from '../../../state/overlayStore';

function ReviewForm({ order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Fixed at mount, so that a review sent from another device meanwhile is not overwritten unseen.
  const [review] = useState(order.review);
  const saveReview = useSaveReview({ orderId: order.id, reviewId: review?.id });
  const form = useApiForm({
    schemaName: 'ReviewUpdate',
    defaultValues: {
      storeStars: review?.storeStars ?? null,
      qualityStars: review?.qualityStars ?? null,
      deliveryStars: review?.deliveryStars ?? null,
      text: review?.text ?? '',
    },
  });
  useDiscardGuard(form.hasUnsavedChanges);

  useEffect(() => {
    if (!saveReview.isSuccess) return;
    showToast({ message: t('reviews.thanks') });
    navigation.goBack();
  }, [saveReview.isSuccess, navigation, t]);

  return (
    <Screen
      scroll
      title={t(review ? 'reviews.edit' : 'reviews.rateOrder')}
      footer={
        <>
          <FieldError message={form.formState.errors.root?.message} />
          <Button
            label={t(review ? 'common.save' : 'reviews.submit')}
            loading={form.isSubmitting}
            onPress={form.createSubmitHandler(saveReview.mutateAsync)}
          />
        </>
      }
    >
      {order.store && (
        <Card>
          <OrderHeading order={order} />
          <Divider />
          <StarField form={form} name="storeStars" label={t('reviews.questions.store')} />
          <StarField
            form={form}
            name="qualityStars"
            label={t(
              order.store.type === 'restaurant' ? 'reviews.questions.food' : 'reviews.questions.quality',
            )}
          />
        </Card>
      )}
      <Card>
        {order.rider && <RiderRow rider={order.rider} />}
        <StarField form={form} name="deliveryStars" label={t('reviews.questions.delivery')} />
      </Card>
      <FormField
        multiline
        showCount
        form={form}
        name="text"
        label={t('reviews.text')}
        placeholder={t('reviews.textPlaceholder')}
        hint={t(`reviews.hints.${order.kind}`)}
      />
    </Screen>
  );
}

export default function RateOrderScreen({ route }) {
  const { t } = useTranslation();
  const orderQuery = useOrder(route.params.orderId);

  if (orderQuery.data) return <ReviewForm order={orderQuery.data} />;
  return (
    <Screen scroll title={t('reviews.rateOrder')}>
      <QueryView query={orderQuery} skeleton={<ReviewFormSkeleton />} />
    </Screen>
  );
}
