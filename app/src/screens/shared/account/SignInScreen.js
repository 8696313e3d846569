import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import CodeStep from '../../../components/signIn/CodeStep';
import IdentityStep from '../../../components/signIn/IdentityStep';
import OnboardingStep from '../../../components/signIn/OnboardingStep';
import { useUser } from '../../../hooks/account/useAccount';
import { useSignOut } from '../../../hooks/account/useSignOut';

/** Sign-in and onboarding. They are steps of one route, so that finishing returns to the screen that opened it. */
export default function SignInScreen({ navigation }) {
  const user = useUser();
  const confirmSignOut = useSignOut();
  const [step, setStep] = useState(user ? 'onboarding' : 'identity');
  const [challenge, setChallenge] = useState(null);
  const isComplete = Boolean(user?.name);
  const leaveStep = () => (step === 'code' ? setStep('identity') : confirmSignOut());

  useEffect(() => {
    if (isComplete) navigation.goBack();
  }, [isComplete, navigation]);

  usePreventRemove(step !== 'identity' && !isComplete, leaveStep);

  function startChallenge(nextChallenge) {
    setChallenge(nextChallenge);
    setStep('code');
  }

  function handleSignIn(signedInUser) {
    if (!signedInUser.name) setStep('onboarding');
  }

  if (step === 'identity') {
    return <IdentityStep initialIdentity={challenge?.identity} onChallenge={startChallenge} />;
  }
  if (step === 'onboarding') return <OnboardingStep user={user} onBack={leaveStep} />;
  return (
    <CodeStep
      key={challenge.resendAt}
      challenge={challenge}
      onChallenge={startChallenge}
      onSignIn={handleSignIn}
      onBack={leaveStep}
    />
  );
}
