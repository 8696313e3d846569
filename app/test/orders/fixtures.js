import { buildFixture } from '../support/contract';

export const RIDER = {
  name: 'Karim',
  ratingAvg: 4.9,
  ratingCount: 120,
  vehicleType: 'motorcycle',
  plateNumber: null,
};

export const buildEvent = (status, fields) => ({
  status,
  actor: 'system',
  reason: null,
  createdAt: '2027-01-14T10:00:00Z',
  ...fields,
});

export const buildOrderLine = (fields) =>
  buildFixture('OrderLineResponse', {
    id: 'line-1',
    itemId: 'item-1',
    nameEn: 'Chicken shawarma',
    nameAr: 'شاورما دجاج',
    qty: 2,
    unitPrice: '50.00',
    lineTotal: '100.00',
    ...fields,
  });

/** A cash order of 100 + 10 as its customer sees it, placed at the time that the tests start. */
export const buildOrder = (fields) =>
  buildFixture('OrderResponse', {
    id: 'order-1',
    number: 4821,
    version: 1,
    kind: 'goods',
    status: 'placed',
    events: [buildEvent('placed')],
    storeId: 'store-1',
    store: { id: 'store-1', type: 'restaurant', nameEn: 'Bayt Al Sham', nameAr: 'بيت الشام', photoUrl: null },
    lines: [buildOrderLine()],
    customerName: 'Mona',
    pickup: { label: null, line: '26 July St', notes: null, phone: null, lat: 30.0444, lng: 31.2357 },
    dropoff: {
      label: 'Home',
      line: '14 Brazil St, Zamalek',
      notes: null,
      phone: '+201001234567',
      lat: 30.0624,
      lng: 31.2357,
    },
    distanceKm: 2,
    currency: 'EGP',
    subtotal: '100.00',
    deliveryFee: '10.00',
    discount: '0.00',
    pointsUsed: 0,
    pointsAmount: '0.00',
    cashbackUsed: '0.00',
    total: '110.00',
    refundedAmount: '0.00',
    pointsEarned: 0,
    cashbackEarned: '0.00',
    payMethod: 'cash',
    paymentStatus: 'cash_due',
    missingItemPolicy: 'replace_item',
    timeZone: 'Africa/Cairo',
    prepMinutes: 15,
    createdAt: '2027-01-14T10:00:00Z',
    placedAt: '2027-01-14T10:00:00Z',
    answerBy: '2027-01-14T10:10:00Z',
    readyAt: '2027-01-14T10:15:00Z',
    promisedAt: '2027-01-14T10:21:00Z',
    etaAt: '2027-01-14T10:21:00Z',
    ...fields,
  });

export const buildParcelOrder = (fields) =>
  buildOrder({
    kind: 'parcel',
    storeId: null,
    store: null,
    lines: [],
    parcel: { size: 'small', description: 'Documents', recipientName: 'Omar' },
    ...fields,
  });

export const DELIVERED_FIELDS = {
  status: 'delivered',
  paymentStatus: 'cash_collected',
  etaAt: null,
  finishedAt: '2027-01-14T09:30:00Z',
};

export const buildOwnReview = (fields) =>
  buildFixture('OwnReviewResponse', {
    id: 'review-1',
    storeStars: 4,
    qualityStars: 5,
    deliveryStars: 3,
    text: 'Still hot',
    editableUntil: '2027-01-21T10:00:00Z',
    ...fields,
  });
