import { STORAGE_KEYS } from '../constants/storageKeys';
import { createApiClient } from '../services/apiClient';
import { queryClient } from '../services/queryClient';
import { persistOptions } from '../services/queryPersistence';
import { closeDialog, hideToast } from '../state/overlayStore';
import { clearUserState } from '../state/persistedStore';
import { useSessionStore } from '../state/sessionStore';

/** Removes everything that the device holds about the signed-in user, except the token in secure storage. */
export async function clearUserData() {
  closeDialog(false);
  hideToast();
  clearUserState();
  queryClient.clear();
  await persistOptions.persister.removeClient();
}

export function createSessionActions({ apiUrl, secureStorage }) {
  async function listUnrevokedTokens() {
    return JSON.parse((await secureStorage.getItem(STORAGE_KEYS.unrevokedTokens)) ?? '[]');
  }

  async function updateUnrevokedTokens(updateTokens) {
    const tokens = updateTokens(await listUnrevokedTokens());
    await secureStorage.setItem(STORAGE_KEYS.unrevokedTokens, JSON.stringify(tokens));
  }

  async function startSession({ token, user }) {
    await secureStorage.setItem(STORAGE_KEYS.token, token);
    useSessionStore.setState({ token, user });
    queryClient.invalidateQueries();
  }

  async function endSession() {
    await Promise.all([clearUserData(), secureStorage.removeItem(STORAGE_KEYS.token)]);
  }

  /** Ends the session without the network, and keeps its token for revokeEndedSessions. */
  async function signOut() {
    const { token } = useSessionStore.getState();
    await updateUnrevokedTokens((tokens) => [...tokens, token]).finally(endSession);
  }

  /** Revokes each signed-out session on the server. Rejects if the server gives no definite answer. */
  async function revokeEndedSessions() {
    for (const token of await listUnrevokedTokens()) {
      const api = createApiClient({ apiUrl, getToken: () => token, onUnauthorized: () => {} });
      await api.delete('/auth/session').catch((error) => {
        if (error.code !== 'unauthorized') throw error;
      });
      await updateUnrevokedTokens((tokens) => tokens.filter((otherToken) => otherToken !== token));
    }
  }

  return { startSession, endSession, signOut, revokeEndedSessions };
}
