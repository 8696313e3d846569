import { screen, userEvent } from '@testing-library/react-native';

import { advanceTime } from './render';

/** Presses the last match, which is the one in the topmost sheet or dialog. */
export async function pressControl(role, name) {
  await userEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await advanceTime(0);
}

export const pressButton = (name) => pressControl('button', name);
export const pressRadio = (name) => pressControl('radio', name);
export const enterText = async (label, text) => userEvent.paste(await screen.findByLabelText(label), text);
