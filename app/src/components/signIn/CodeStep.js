import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { calculateDeadline, useRequestCode, useVerifyCode } from '../../hooks/account/useSignIn';
import { useErrorMessage } from '../../hooks/core/useErrorMessage';
import { useRemainingSeconds } from '../../hooks/core/useServerTime';
import inputRules from '../../services/generated/inputRules.json';
import { showToast } from '../../state/overlayStore';
import { formatCountdown } from '../../utils/format';
import { isolateLeftToRight } from '../../utils/text';
import BrandScreen from '../brand/BrandScreen';
import Button from '../controls/Button';
import CodeInput from '../forms/CodeInput';
import FieldError from '../forms/FieldError';
import RequestNotice from './RequestNotice';

const CODE_LENGTH = inputRules.CodeVerification.code.maxLength;

function ResendButton({ resendAt, ...buttonProps }) {
  const { t } = useTranslation();
  const remainingSeconds = useRemainingSeconds(resendAt);
  const isWaiting = remainingSeconds > 0;
  return (
    <Button
      icon={isWaiting ? 'time-outline' : 'refresh'}
      label={t(isWaiting ? 'signIn.code.resendIn' : 'signIn.code.resend', {
        time: formatCountdown(remainingSeconds),
      })}
      disabled={isWaiting}
      {...buttonProps}
    />
  );
}

/** Asks for the code of `challenge`. `onChallenge` receives the challenge of a resent code. */
export default function CodeStep({ challenge, onChallenge, onSignIn, onBack }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [code, setCode] = useState('');
  const [lockedUntil, setLockedUntil] = useState(null);
  const verifyCode = useVerifyCode(challenge.identity);
  const requestCode = useRequestCode((nextChallenge) => {
    showToast({ message: t('signIn.code.resent') });
    onChallenge(nextChallenge);
  });

  function handleRefusal(error) {
    if (!error.isTransient) setCode('');
    if (error.code === 'sign_in_locked') setLockedUntil(calculateDeadline(error.details.retryAfterSeconds));
  }

  function submitCode(completeCode) {
    requestCode.reset();
    verifyCode.mutate(completeCode, { onSuccess: ({ user }) => onSignIn(user), onError: handleRefusal });
  }

  function changeCode(nextCode) {
    if (verifyCode.isPending || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
    else verifyCode.reset();
  }

  function getCodeErrorMessage({ error }) {
    if (!error || error.isTransient) return null;
    return error.code === 'code_incorrect'
      ? t('signIn.code.incorrect', { count: error.details.remainingAttemptCount })
      : getErrorMessage(error);
  }

  const codeErrorMessage = getCodeErrorMessage(verifyCode);
  const requestError = verifyCode.error?.isTransient ? verifyCode.error : requestCode.error;
  const requestNotice = (
    <RequestNotice
      isPending={verifyCode.isPending || requestCode.isPending}
      errorMessage={requestError && getErrorMessage(requestError)}
    />
  );
  const resendProps = {
    loading: requestCode.isPending,
    onPress: () => requestCode.mutate(challenge.identity),
  };

  if (lockedUntil) {
    return (
      <BrandScreen
        art="lock"
        title={t('signIn.locked.title')}
        message={t('signIn.locked.message')}
        footer={
          <>
            {requestNotice}
            <Button label={t('signIn.locked.changeIdentity')} onPress={onBack} />
          </>
        }
        onBack={onBack}
      >
        <ResendButton variant="tinted" resendAt={lockedUntil} {...resendProps} />
      </BrandScreen>
    );
  }
  return (
    <BrandScreen
      art={challenge.identity.phone ? 'phone' : 'envelope'}
      title={t('signIn.code.title')}
      message={t('signIn.code.sentTo', { recipient: isolateLeftToRight(challenge.recipient) })}
      footer={
        <>
          {requestNotice}
          <Button
            label={t(verifyCode.error?.isTransient ? 'common.retry' : 'common.continue')}
            disabled={code.length < CODE_LENGTH}
            loading={verifyCode.isPending}
            onPress={() => submitCode(code)}
          />
        </>
      }
      onBack={onBack}
    >
      <CodeInput
        label={t('signIn.code.label')}
        length={CODE_LENGTH}
        value={code}
        isInvalid={codeErrorMessage !== null}
        onChange={changeCode}
      />
      <FieldError message={codeErrorMessage} />
      <ResendButton compact variant="text" resendAt={challenge.resendAt} {...resendProps} />
    </BrandScreen>
  );
}
