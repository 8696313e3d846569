import { useCartStore } from '../../src/state/cartStore';
import { buildCartLine } from '../../src/utils/cart';
import { buildFixture } from '../support/contract';
import { CAIRO } from '../support/fixtures';

export const STORE = {
  id: 'store-1',
  type: 'restaurant',
  nameEn: 'Bayt Al Sham',
  nameAr: 'بيت الشام',
  currency: 'EGP',
};
export const HOME = buildFixture('AddressResponse', {
  id: 'address-1',
  label: 'Home',
  line: '14 Brazil St',
  city: CAIRO,
});
export const CARD = { id: 'card-1', type: 'card', brand: 'Visa', lastDigits: '4242' };

export const buildLine = (nameEn = 'Shawarma') =>
  buildCartLine({ item: { id: `item-${nameEn}`, nameEn, nameAr: '', price: '100.00', photoUrl: null } });

export const fillCart = (lines = [buildLine()]) => useCartStore.getState().replaceCart(STORE, lines);

export const buildQuote = (fields) =>
  buildFixture('QuoteResponse', {
    currency: 'EGP',
    subtotal: '100.00',
    deliveryFee: '10.00',
    total: '110.00',
    timeZone: CAIRO.timeZone,
    distanceKm: 2,
    etaMinutes: 21,
    ...fields,
  });

export const buildPreviewLine = (priceFields) => ({
  itemId: 'item-Shawarma',
  photoUrl: null,
  problem: null,
  price: {
    unitPrice: '100.00',
    flashQty: 0,
    flashUnitPrice: null,
    regularTotal: '100.00',
    lineTotal: '100.00',
    ...priceFields,
  },
});

export const buildPreview = (fields) =>
  buildFixture('CartPreviewResponse', { quote: buildQuote(), lines: [buildPreviewLine()], ...fields });
