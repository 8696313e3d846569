import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import EmptyState from './EmptyState';

/** What a guest sees instead of content that needs an account. Sign-in returns to the same screen. */
export default function SignInPrompt({ illustration, message }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={illustration}
      title={t('common.signInToContinue')}
      message={message}
      action={{ label: t('common.signIn'), onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
