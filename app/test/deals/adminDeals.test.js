import { screen } from '@testing-library/react-native';

import { adminDealScreens } from '../../src/screens/admin/deals';
import { buildFixture } from '../support/contract';
import { buildPage, buildRefusal } from '../support/inMemoryServer';
import { enterText, pressButton, pressRadio } from '../support/interactions';
import { renderStack, server } from '../support/render';
import { ADMIN, ADMIN_CITY, buildCoupon, buildFlashSale, ITEM, STORE } from './fixtures';

const CITY_PATH = '/admin/cities/{city_id}';
const REVOCATION_ROUTE = `POST ${CITY_PATH}/store-coupons/{coupon_id}/revoke`;
const RULE = {
  currency: 'EGP',
  pointsPerUnit: '1',
  pointValue: '0.01',
  cashbackPercent: '2',
  referralBonus: '50.00',
};

beforeEach(() => {
  server.setRoutes({
    'GET /admin/cities': buildPage([ADMIN_CITY]),
    'GET /stores': buildPage([buildFixture('StoreResponse', STORE)]),
    'GET /stores/{store_id}/items': buildPage([
      buildFixture('ItemResponse', { ...ITEM, currency: 'EGP', inStock: true }),
    ]),
    [`GET ${CITY_PATH}/coupons`]: buildPage([]),
    [`POST ${CITY_PATH}/coupons`]: buildCoupon(),
    [`GET ${CITY_PATH}/store-coupons`]: buildPage([buildCoupon({ store: STORE })]),
    [REVOCATION_ROUTE]: buildCoupon({ status: 'revoked' }),
    [`GET ${CITY_PATH}/flash-sales`]: buildPage([buildFlashSale()]),
    [`POST ${CITY_PATH}/flash-sales`]: buildFlashSale(),
    [`PUT ${CITY_PATH}/flash-sales/{sale_id}`]: buildFlashSale(),
    [`GET ${CITY_PATH}/reward-rule`]: RULE,
    [`PUT ${CITY_PATH}/reward-rule`]: RULE,
  });
  return renderStack(adminDealScreens, ADMIN);
});

async function pickStore() {
  await pressButton(/^Store/);
  await pressButton(/^Bayt Al Sham/);
}

async function fillNewFlashSale() {
  await pressRadio('Flash sales');
  await pressButton('New flash sale');
  await pickStore();
  await pressButton(/^Item/);
  await pressButton(/^Falafel plate/);
  await enterText('Sale price', '45');
}

async function openRewardRuleEditor() {
  await pressRadio('Rewards');
  await pressButton('Edit reward rules');
}

test('a platform coupon can be limited to one store', async () => {
  await pressButton('New deal');
  await enterText('Title in Arabic', 'عرض الغداء');
  await pickStore();

  await pressButton('Publish');

  expect(server.getLastRequest(`POST ${CITY_PATH}/coupons`).body.storeId).toBe(STORE.id);
});

test('a store coupon is revoked after confirmation', async () => {
  await pressRadio('By stores');
  await pressButton(/Welcome gift/);
  await pressButton('Stop this deal');

  await pressButton('Stop now');

  expect(await screen.findByText('Deal stopped')).toBeOnTheScreen();
  expect(server.listRequestBodies(REVOCATION_ROUTE)).toHaveLength(1);
});

test('a flash sale is created for the picked item', async () => {
  await fillNewFlashSale();

  await pressButton('Publish');

  expect(server.getLastRequest(`POST ${CITY_PATH}/flash-sales`).body).toMatchObject({
    itemId: ITEM.id,
    salePrice: '45',
    stockCap: 50,
  });
});

test('the flash sale editor shows what the sale can cost', async () => {
  await fillNewFlashSale();

  expect(screen.getByText('Ataba pays the difference: up to EGP 750.')).toBeOnTheScreen();
});

test('picking a store again clears the item', async () => {
  await fillNewFlashSale();

  await pickStore();

  expect(screen.getByText('Choose an item to see its card here.')).toBeOnTheScreen();
});

test('an overlapping flash sale is explained', async () => {
  server.setRoutes({ [`POST ${CITY_PATH}/flash-sales`]: buildRefusal('flash_sale_overlap') });
  await fillNewFlashSale();

  await pressButton('Publish');

  expect(await screen.findAllByText('This item already has a flash sale at that time.')).not.toHaveLength(0);
});

test('the stock of a flash sale cannot go below its sold count', async () => {
  await pressRadio('Flash sales');
  await pressButton(/Falafel plate/);
  await enterText('Units on sale', '20');

  await pressButton('Save');

  expect(await screen.findByText('Enter 29 or more')).toBeOnTheScreen();
});

test('the reward rule editor shows what the typed rule costs', async () => {
  await openRewardRuleEditor();

  await enterText('Cashback rate', '4.5');

  expect(screen.getByText('Rewards cost Ataba 5.5% of each order.')).toBeOnTheScreen();
});

test('a changed reward rule is saved', async () => {
  await openRewardRuleEditor();
  await enterText('Referral bonus', '75');

  await pressButton('Save');

  expect(await screen.findByRole('radio', { name: 'Rewards' })).toBeOnTheScreen();
  expect(server.getLastRequest(`PUT ${CITY_PATH}/reward-rule`).body).toMatchObject({
    referralBonus: '75',
    pointValue: '0.01',
  });
});
