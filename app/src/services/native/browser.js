import { openAuthSessionAsync } from 'expo-web-browser';

const RETURN_URL = 'ataba://payment-setup';

export const browser = {
  returnUrl: RETURN_URL,

  /** Shows `url` and resolves to true once it redirects to `returnUrl`, or to false if the user closes it. */
  async openSession(url) {
    const result = await openAuthSessionAsync(url, RETURN_URL, { preferEphemeralSession: true });
    return result.type === 'success';
  },
};
