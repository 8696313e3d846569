import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ModeratedReviewCard from '../../../components/admin/partners/ModeratedReviewCard';
import ChipSelector from '../../../components/controls/ChipSelector';
import Screen from '../../../components/layout/Screen';
import ReviewsSkeleton from '../../../components/reviews/ReviewsSkeleton';
import EmptyState from '../../../components/states/EmptyState';
import QueryList from '../../../components/states/QueryList';
import { useAdminReviews } from '../../../hooks/admin/useAdminReviews';
import { useFormat } from '../../../hooks/core/useFormat';

export default function AdminReviewsScreen({ route }) {
  const { t } = useTranslation();
  const { getTranslation } = useFormat();
  const store = route.params?.store;
  const [isHidden, setIsHidden] = useState(false);
  const reviewsQuery = useAdminReviews({ storeId: store?.id, isHidden });
  const emptyKey = isHidden ? 'partners.reviews.noneHidden' : 'partners.reviews.noneVisible';

  return (
    <Screen title={t('partners.reviews.title')} subtitle={store && getTranslation(store)}>
      <ChipSelector
        options={[
          { value: false, icon: 'eye-outline', label: t('partners.reviews.visible') },
          { value: true, icon: 'eye-off-outline', label: t('partners.reviews.hidden') },
        ]}
        value={isHidden}
        onChange={setIsHidden}
      />
      <QueryList
        query={reviewsQuery}
        skeleton={<ReviewsSkeleton />}
        emptyState={
          <EmptyState illustration="star" title={t(`${emptyKey}.title`)} message={t(`${emptyKey}.message`)} />
        }
        renderItem={({ item: review }) => <ModeratedReviewCard review={review} />}
      />
    </Screen>
  );
}
