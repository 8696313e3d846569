import { screen, userEvent } from '@testing-library/react-native';

import { advanceTime, server } from '../support/render';

export async function pressByRole(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

export const pressButton = (name) => pressByRole('button', name);
export const fillField = (label, text) => userEvent.paste(screen.getByLabelText(label), text);
export const getLastRequest = (route) => server.listRequests(route).at(-1);
