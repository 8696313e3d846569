import { useSessionStore } from '../../src/state/sessionStore';
import { buildFixture } from '../support/contract';
import { CAIRO } from '../support/fixtures';

export const KUWAIT_CITY = {
  ...CAIRO,
  id: 'city-kuwait',
  nameEn: 'Kuwait City',
  nameAr: 'مدينة الكويت',
  country: 'KW',
  center: { lat: 29.3759, lng: 47.9774 },
};

export function buildAddress({ city = CAIRO, ...fields } = {}) {
  return buildFixture('AddressResponse', {
    id: 'address-home',
    label: 'Home',
    line: '14 Brazil St',
    ...city.center,
    cityId: city.id,
    city,
    ...fields,
  });
}

export const applyAccountUpdate = ({ body }) => ({ ...useSessionStore.getState().user, ...body });
