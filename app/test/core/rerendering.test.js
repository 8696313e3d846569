import { Profiler } from 'react';

import Text from '../../src/components/ui/Text';
import FlashSalesScreen from '../../src/screens/customer/deals/FlashSalesScreen';
import TrackingScreen from '../../src/screens/customer/orders/TrackingScreen';
import StoreOrderScreen from '../../src/screens/store/orders/StoreOrderScreen';
import { renderStoreScreen } from '../browse/support';
import { buildFlashSale } from '../deals/fixtures';
import { buildOrder, RIDER } from '../orders/fixtures';
import { buildOffer, renderRiderApp } from '../rider/fixtures';
import { buildFixture } from '../support/contract';
import { buildUser } from '../support/fixtures';
import { buildPage } from '../support/inMemoryServer';
import { pressButton } from '../support/interactions';
import { advanceTime, renderScreen, server, socketServer } from '../support/render';

jest.mock('../../src/components/ui/Text', () => jest.fn());

const { default: ActualText } = jest.requireActual('../../src/components/ui/Text');
const onRender = jest.fn();

// Every Text gets a Profiler whose id is its content, so the reported ids show which parts of a screen rendered.
Text.mockImplementation((textProps) => (
  <Profiler id={String(textProps.children)} onRender={onRender}>
    <ActualText {...textProps} />
  </Profiler>
));

async function listRenderedTexts(causeUpdate) {
  // A list renders its remaining batches on timers.
  await advanceTime(1000);
  onRender.mockClear();
  await causeUpdate();
  return onRender.mock.calls.map(([id]) => id);
}

const tickClock = () => advanceTime(1000);

test('a quantity change re-renders only its stepper and the cart bar', async () => {
  await renderStoreScreen();
  await pressButton('Add Falafel plate');

  const texts = await listRenderedTexts(() => pressButton('One more Falafel plate'));

  expect(texts).toEqual(['2', '2', 'View cart', expect.stringMatching(/^EGP/)]);
});

test('a tick re-renders only the countdown of a flash sale', async () => {
  server.setRoutes({ 'GET /deals/flash-sales': buildPage([buildFlashSale()]) });
  await renderScreen(FlashSalesScreen);

  expect(await listRenderedTexts(tickClock)).toEqual(['Ends in', '00', ':', '00', ':', '28']);
});

test('a tick re-renders only the countdown of an offer', async () => {
  await renderRiderApp({ 'GET /rider/offers': buildPage([buildOffer()]) });

  expect(await listRenderedTexts(tickClock)).toEqual(['43']);
});

test('a tick re-renders only the countdown of an unanswered order', async () => {
  server.setRoutes({ 'GET /orders/{order_id}': buildOrder() });
  const user = buildUser({ role: 'store_operator' });
  await renderScreen(StoreOrderScreen, { params: { orderId: 'order-1' }, user });

  expect(await listRenderedTexts(tickClock)).toEqual(['Answer in 9:58']);
});

test('a rider location re-renders only the arrival summary of the tracking panel', async () => {
  server.setRoutes({
    'GET /orders/{order_id}': buildOrder({ status: 'picked_up', rider: RIDER }),
    'GET /orders/{order_id}/messages': buildFixture('MessagePage'),
  });
  await renderScreen(TrackingScreen, { params: { orderId: 'order-1' }, user: buildUser() });
  const location = {
    orderId: 'order-1',
    lat: 30.05,
    lng: 31.24,
    heading: 0,
    at: '2027-01-14T10:00:00Z',
    etaAt: '2027-01-14T10:03:00Z',
  };

  const texts = await listRenderedTexts(() => socketServer.replayEvents(['rider.location', location]));

  expect(texts).toEqual(['Karim is on the way', '3 min', expect.stringMatching(/^Arriving by/)]);
});
