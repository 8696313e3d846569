import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { getServerTime } from '../../services/serverClock';
import { INLINE_ERROR } from '../core/useMutationErrorToast';

export function calculateDeadline(delaySeconds) {
  return new Date(getServerTime() + delaySeconds * 1000).toISOString();
}

/** Takes an identity, `{ phone }` or `{ email }`, and resolves to the challenge `{ identity, recipient, resendAt }`. */
export function useRequestCode(onSuccess) {
  const { api } = useServices();
  const { i18n } = useTranslation();

  async function requestCode(identity) {
    try {
      /** @type {import('../../services/generated/api').CodeRequestResponse} */
      const { recipient, resendAfterSeconds } = await api.post('/auth/request', {
        ...identity,
        language: i18n.language,
      });
      return { identity, recipient, resendAt: calculateDeadline(resendAfterSeconds) };
    } catch (error) {
      if (error.code !== 'resend_too_soon') throw error;
      // The code of the previous request is still valid.
      const resendAt = calculateDeadline(error.details.retryAfterSeconds);
      return { identity, recipient: identity.phone ?? identity.email, resendAt };
    }
  }

  return useMutation({ mutationFn: requestCode, onSuccess, ...INLINE_ERROR });
}

export function useVerifyCode(identity) {
  const { api, startSession } = useServices();
  return useMutation({
    /** @returns {Promise<import('../../services/generated/api').SessionResponse>} */
    mutationFn: (code) => api.post('/auth/verify', { ...identity, code }),
    onSuccess: startSession,
    ...INLINE_ERROR,
  });
}
