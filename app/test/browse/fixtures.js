import { buildFixture } from '../support/contract';

export function buildStore(fields) {
  return buildFixture('StoreResponse', {
    id: 'store-sham',
    type: 'restaurant',
    nameEn: 'Bayt Al Sham',
    nameAr: 'بيت الشام',
    cuisines: ['shawarma'],
    currency: 'EGP',
    timeZone: 'Africa/Cairo',
    deliveryFee: '15.00',
    ratingAvg: 4.8,
    ratingCount: 1204,
    distanceKm: 1.2,
    etaMinutes: 21,
    open: true,
    deliversToPoint: true,
    ...fields,
  });
}

const buildSection = (id, nameEn) => buildFixture('StoreSection', { id, nameEn, itemCount: 1 });

export function buildStoreDetail(fields) {
  const sections = [buildSection('section-wraps', 'Wraps'), buildSection('section-plates', 'Plates')];
  return buildFixture('StoreDetailResponse', buildStore({ sections, itemCount: 2, ...fields }));
}

export function buildItem(fields) {
  return buildFixture('ItemResponse', {
    id: 'item-falafel',
    storeId: 'store-sham',
    sectionId: 'section-plates',
    nameEn: 'Falafel plate',
    nameAr: 'طبق فلافل',
    currency: 'EGP',
    price: '70.00',
    inStock: true,
    ...fields,
  });
}

/** `pricesByName` maps each option's English name, which is also its id, to its price. */
export function buildAddonGroup(nameEn, min, max, pricesByName) {
  const options = Object.entries(pricesByName).map(([name, price]) => ({
    id: name,
    nameEn: name,
    nameAr: '',
    price,
  }));
  return { id: nameEn, nameEn, nameAr: '', min, max, options };
}

export const FALAFEL = buildItem();
export const SHAWARMA = buildItem({
  id: 'item-shawarma',
  sectionId: 'section-wraps',
  nameEn: 'Chicken shawarma',
  nameAr: 'شاورما دجاج',
  price: '95.00',
  addonGroups: [
    buildAddonGroup('Size', 1, 1, { Regular: '0.00', Large: '20.00' }),
    buildAddonGroup('Extras', 0, 2, { Garlic: '8.00', Mozzarella: '15.00', Pickles: '0.00' }),
  ],
});
