import { buildFixture } from '../support/contract';
import { buildUser, CAIRO } from '../support/fixtures';

export const ADMIN = buildUser({ role: 'admin' });
export const OPERATOR = buildUser({ role: 'store_operator' });
export const ADMIN_CITY = buildFixture('AdminCityResponse', CAIRO);
export const STORE = {
  id: 'store-1',
  type: 'restaurant',
  nameEn: 'Bayt Al Sham',
  nameAr: 'بيت الشام',
  photoUrl: null,
};
export const OWN_STORE = buildFixture('OwnStoreResponse', { ...STORE, city: CAIRO, currency: 'EGP' });
export const ITEM = {
  id: 'item-1',
  nameEn: 'Falafel plate',
  nameAr: 'طبق فلافل',
  photoUrl: null,
  price: '60.00',
};

const LIVE_FIELDS = { status: 'live', currency: 'EGP', startsAt: '2027-01-14T08:00:00Z' };

export const buildCoupon = (fields) =>
  buildFixture('ManagedCouponResponse', {
    ...LIVE_FIELDS,
    id: 'coupon-1',
    code: 'AHLAN10',
    titleEn: 'Welcome gift',
    titleAr: 'هدية ترحيب',
    percent: 10,
    endsAt: '2027-01-20T10:00:00Z',
    ...fields,
  });

/** A sale that ends 30 seconds after the time at which the tests start. */
export const buildFlashSale = (fields) =>
  buildFixture('ManagedFlashSaleResponse', {
    ...LIVE_FIELDS,
    id: 'sale-1',
    store: STORE,
    item: ITEM,
    salePrice: '35.00',
    reimbursedPrice: '60.00',
    stockCap: 40,
    soldCount: 29,
    endsAt: '2027-01-14T10:00:30Z',
    ...fields,
  });

export const buildWallet = (fields) =>
  buildFixture('WalletResponse', {
    currency: 'EGP',
    points: 1240,
    pointsAmount: '12.40',
    cashback: '86.50',
    referralBonus: '50.00',
    referralCode: 'K7M2QX4P',
    referralStatus: 'closed',
    ...fields,
  });

export const buildSettlementEntry = (fields) =>
  buildFixture('SettlementEntryResponse', { currency: 'EGP', amount: '85.00', orderNumber: 4821, ...fields });
