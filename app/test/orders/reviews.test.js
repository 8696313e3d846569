import { screen, userEvent, within } from '@testing-library/react-native';

import RateOrderScreen from '../../src/screens/customer/orders/RateOrderScreen';
import StoreReviewsScreen from '../../src/screens/shared/reviews/StoreReviewsScreen';
import { buildFixture } from '../support/contract';
import { buildUser } from '../support/fixtures';
import { buildPage, NETWORK_ERROR } from '../support/inMemoryServer';
import { pressButton } from '../support/interactions';
import { renderScreen, server } from '../support/render';
import { buildOrder, buildOwnReview, buildParcelOrder, DELIVERED_FIELDS } from './fixtures';

const selectStars = (question, stars) =>
  userEvent.press(
    within(screen.getByLabelText(question)).getByRole('radio', { name: `${stars} out of 5 stars` }),
  );

function renderRating(order) {
  server.setRoutes({
    'GET /orders/{order_id}': order,
    'POST /reviews': buildOwnReview(),
    'PUT /reviews/{review_id}': buildOwnReview(),
  });
  return renderScreen(RateOrderScreen, { params: { orderId: order.id }, user: buildUser() });
}

function renderReviews(items, summary) {
  server.setRoutes({
    'GET /stores/{store_id}/reviews': {
      ...buildPage(items),
      summary: buildFixture('RatingSummary', summary),
    },
  });
  return renderScreen(StoreReviewsScreen, { params: { storeId: 'store-1' } });
}

test('a review sends three ratings and its text', async () => {
  await renderRating(buildOrder(DELIVERED_FIELDS));

  await selectStars('How was the store?', 4);
  await selectStars('How was the food?', 5);
  await selectStars('How was the delivery?', 3);
  await userEvent.type(screen.getByLabelText('Tell us more (optional)'), 'Hot');
  await pressButton('Send review');

  expect(server.listRequestBodies('POST /reviews')).toEqual([
    { orderId: 'order-1', storeStars: 4, qualityStars: 5, deliveryStars: 3, text: 'Hot' },
  ]);
});

test('each rating that is left out gets an error', async () => {
  await renderRating(buildOrder(DELIVERED_FIELDS));

  await selectStars('How was the store?', 4);
  await pressButton('Send review');

  expect(screen.getAllByText('Tap a star to rate this')).toHaveLength(2);
});

test('a parcel is reviewed with delivery stars alone', async () => {
  await renderRating(buildParcelOrder(DELIVERED_FIELDS));

  await selectStars('How was the delivery?', 5);
  await pressButton('Send review');

  expect(server.listRequestBodies('POST /reviews')).toMatchObject([
    { storeStars: null, qualityStars: null, deliveryStars: 5 },
  ]);
});

test('a sent review closes the form', async () => {
  const { navigationActions } = await renderRating(buildParcelOrder(DELIVERED_FIELDS));

  await selectStars('How was the delivery?', 5);
  await pressButton('Send review');

  expect(navigationActions).toEqual([{ type: 'GO_BACK' }]);
});

test('a failed review keeps its text', async () => {
  await renderRating(buildParcelOrder(DELIVERED_FIELDS));
  server.setRoutes({ 'POST /reviews': NETWORK_ERROR });

  await selectStars('How was the delivery?', 5);
  await userEvent.type(screen.getByLabelText('Tell us more (optional)'), 'Fast');
  await pressButton('Send review');

  expect(screen.getByText(/We can’t reach Ataba/)).toBeVisible();
  expect(screen.getByDisplayValue('Fast')).toBeVisible();
});

test('an edit starts from the existing review', async () => {
  await renderRating(buildOrder({ ...DELIVERED_FIELDS, review: buildOwnReview() }));

  await selectStars('How was the store?', 2);
  await pressButton('Save');

  expect(server.listRequestBodies('PUT /reviews/{review_id}')).toEqual([
    { storeStars: 2, qualityStars: 5, deliveryStars: 3, text: 'Still hot' },
  ]);
});

test('a store’s reviews come with the share of each star count', async () => {
  const review = buildFixture('ReviewResponse', {
    storeStars: 5,
    qualityStars: 5,
    deliveryStars: 4,
    text: 'Great',
  });

  await renderReviews([review], { ratingAvg: 4, ratingCount: 4, starCounts: [1, 0, 0, 0, 3] });

  expect(screen.getByText('Great')).toBeVisible();
  expect(screen.getByRole('progressbar', { name: '5 out of 5 stars' })).toHaveAccessibilityValue({ now: 75 });
});

test('a store without reviews says so', async () => {
  await renderReviews([]);

  expect(screen.getByText('No reviews yet')).toBeVisible();
});
