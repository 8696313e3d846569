import { buildFixture } from '../support/contract';
import { buildUser, CAIRO } from '../support/fixtures';
import { renderScreen } from '../support/render';

export const STORE = buildFixture('OwnStoreResponse', {
  city: CAIRO,
  currency: 'EGP',
  nameEn: 'Feteer Corner',
  nameAr: 'ركن الفطير',
  addressLine: 'Road 9, Maadi',
  ...CAIRO.center,
  deliveryRadiusKm: 7,
  prepMinutes: 20,
  status: 'approved',
  hours: [{ day: 1, open: '09:00', close: '17:00' }],
  isAcceptingOrders: true,
  open: true,
});

export const SAVORY = { id: 'section-savory', nameEn: 'Savory', nameAr: 'حادق', itemCount: 1 };
export const SWEET = { id: 'section-sweet', nameEn: 'Sweet', nameAr: 'حلو', itemCount: 0 };

export const ITEM = buildFixture('OwnItemResponse', {
  id: 'item-cheese',
  sectionId: SAVORY.id,
  nameEn: 'Cheese feteer',
  currency: 'EGP',
  price: '95.00',
  inStock: true,
});

export const PICKED_FILE = { name: 'upload', size: 1000, formPart: 'content' };

export function renderOperatorScreen(ScreenComponent, params, userFields) {
  return renderScreen(ScreenComponent, {
    params,
    user: buildUser({ role: 'store_operator', ...userFields }),
  });
}
