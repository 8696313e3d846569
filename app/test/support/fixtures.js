import { buildFixture } from './contract';

export const CAIRO = buildFixture('CityResponse', {
  id: 'city-cairo',
  nameEn: 'Cairo',
  nameAr: 'القاهرة',
  country: 'EG',
  currency: 'EGP',
  timeZone: 'Africa/Cairo',
  active: true,
  center: { lat: 30.0444, lng: 31.2357 },
  radiusKm: 30,
});

export function buildUser(fields) {
  return buildFixture('UserResponse', {
    id: 'user-1',
    role: 'customer',
    name: 'Mona',
    email: 'mona@example.org',
    theme: 'system',
    approvalStatus: 'approved',
    ...fields,
  });
}

export function buildConfig(fields) {
  return {
    signInChannels: ['phone', 'email'],
    payMethods: ['cash', 'card', 'wallet'],
    serverTime: new Date().toISOString(),
    supportEmail: null,
    supportPhone: null,
    ...fields,
  };
}
