import { useEffect } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useSessionStore } from '../../state/sessionStore';
import { useIsOnline } from '../core/useIsOnline';

const RETRY_INTERVAL_MS = 30_000;

/** Revokes signed-out sessions after a sign-out, at launch and on reconnection, until it succeeds. Mount it once. */
export function useSessionRevocation() {
  const { revokeEndedSessions } = useServices();
  const token = useSessionStore((state) => state.token);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return undefined;
    const timer = setInterval(attemptRevocation, RETRY_INTERVAL_MS);

    async function attemptRevocation() {
      try {
        await revokeEndedSessions();
        clearInterval(timer);
      } catch {
        // The timer retries.
      }
    }

    attemptRevocation();
    return () => clearInterval(timer);
  }, [revokeEndedSessions, token, isOnline]);
}
