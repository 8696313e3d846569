import { useTranslation } from 'react-i18next';

import Screen from '../../../components/layout/Screen';
import RatingSummaryCard from '../../../components/reviews/RatingSummaryCard';
import ReviewCard from '../../../components/reviews/ReviewCard';
import ReviewsSkeleton from '../../../components/reviews/ReviewsSkeleton';
import EmptyState from '../../../components/states/EmptyState';
import QueryList from '../../../components/states/QueryList';
import { useStoreReviews } from '../../../hooks/orders/useReviews';

export default function StoreReviewsScreen({ route }) {
  const { t } = useTranslation();
  const reviewsQuery = useStoreReviews(route.params.storeId);
  const { summary } = reviewsQuery;

  return (
    <Screen title={t('reviews.title')}>
      <QueryList
        query={reviewsQuery}
        header={summary?.ratingCount > 0 ? <RatingSummaryCard summary={summary} /> : null}
        skeleton={<ReviewsSkeleton />}
        emptyState={
          <EmptyState
            illustration="star"
            title={t('reviews.empty.title')}
            message={t('reviews.empty.message')}
          />
        }
        renderItem={({ item }) => <ReviewCard review={item} />}
      />
    </Screen>
  );
}
