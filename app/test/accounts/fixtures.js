import { screen, userEvent } from '@testing-library/react-native';

import { useSessionStore } from '../../src/state/sessionStore';
import { buildFixture } from '../support/contract';
import { CAIRO } from '../support/fixtures';
import { server } from '../support/render';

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
export const listRequestBodies = (route) => server.listRequests(route).map(({ body }) => body);

export const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));
export const pressRadio = async (name) => userEvent.press(await screen.findByRole('radio', { name }));
export const enterText = async (label, text) => userEvent.paste(await screen.findByLabelText(label), text);
