import { screen } from '@testing-library/react-native';

import StoreCard from '../../src/components/browse/StoreCard';
import { buildFixture } from '../support/contract';
import { renderScreen } from '../support/render';
import { buildStore } from './fixtures';

const buildDeals = (fields) => [buildFixture('StoreDeal', fields)];

// The current time is Thursday 12:00 in Cairo.
test.each([
  ['20–25 min', { etaMinutes: 21 }],
  ['(1.2k)', { ratingCount: 1204 }],
  ['New', { ratingCount: 0 }],
  ['20% off over EGP 200', { deals: buildDeals({ percent: 20, minSubtotal: '200.00' }) }],
  ['KWD 1.000 off', { currency: 'KWD', deals: buildDeals({ fixed: '1.000' }) }],
  ['Flash sale', { hasFlashSale: true }],
  ['Free delivery', { deliveryFee: '0.00' }],
  ['Opens at 3 PM', { open: false, opensAt: '2027-01-14T13:00:00Z' }],
  ['Opens tomorrow at 12:30 AM', { open: false, opensAt: '2027-01-14T22:30:00Z' }],
  ['Opens Saturday at 9 AM', { open: false, opensAt: '2027-01-16T07:00:00Z' }],
  ['Closed', { open: false }],
  ['Doesn’t deliver here', { deliversToPoint: false }],
])('a store card shows "%s"', async (expectedText, fields) => {
  await renderScreen(() => <StoreCard store={buildStore(fields)} />);

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('a store card loads the list size of its photo', async () => {
  await renderScreen(() => <StoreCard store={buildStore({ photoUrl: '/photos/cover' })} />);

  expect(JSON.stringify(screen.toJSON())).toContain('/photos/cover?size=list');
});
